import { createBinding } from '../../src/utils/configuration/bindings';
import { createDefaultConfig } from '../../src/utils/configuration/configSchema';

/**
 * Returns the configuration of a user who finished Onboarding, with overrides. A button is overridden by its ID, and
 * a string stands for the binding of that action type: `createConfig({ back: { single: 'none' } })`.
 */
export function createConfig({ settings, keyDetection, ...buttons } = {}) {
  const config = createDefaultConfig();
  Object.assign(config.settings, { onboardingDone: true }, settings);
  Object.assign(config.keyDetection, keyDetection);
  for (const [buttonId, fields] of Object.entries(buttons)) {
    for (const [field, value] of Object.entries(fields)) {
      config.buttons[buttonId][field] = typeof value === 'string' ? createBinding(value) : value;
    }
  }
  return config;
}

export function createAppBinding({ packageName, label }, bindings = { single: createBinding('next_track') }) {
  return { packageName, label, ...bindings };
}
