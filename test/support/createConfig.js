import { createBinding } from '../../src/utils/configuration/bindings';
import { createAppCondition } from '../../src/utils/configuration/conditions';
import { createDefaultButton, createDefaultConfig } from '../../src/utils/configuration/configDefaults';
import { isLearnedKey } from '../../src/utils/configuration/learnedKeys';

const toBinding = (value) => (typeof value === 'string' ? createBinding(value) : value);
const toBindings = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, name === 'label' ? value : toBinding(value)]),
  );

/**
 * Returns the configuration of a user who finished Onboarding, with the given fields replaced. A button is named by
 * its ID, and a string stands for the binding of that action type: `createConfig({ back: { single: 'none' } })`.
 * A learned key is the side key unless it has its own `label` and `key`.
 */
export function createConfig({ settings, keyDetection, chords = [], ...buttons } = {}) {
  const config = { ...createDefaultConfig(), chords };
  Object.assign(config.settings, { onboardingDone: true }, settings);
  Object.assign(config.keyDetection, keyDetection);
  for (const [buttonId, fields] of Object.entries(buttons)) {
    const identity = isLearnedKey(buttonId) && { label: 'Side key', key: { keyCode: 1015 } };
    config.buttons[buttonId] = { ...createDefaultButton(buttonId), ...identity, ...toBindings(fields) };
  }
  return config;
}

export function createAppOverride(app, bindings = { single: 'next_track' }) {
  return { condition: createAppCondition(app), ...toBindings(bindings) };
}

export function createStateOverride(type, bindings) {
  return { condition: { type }, ...toBindings(bindings) };
}

export function createChord(buttonIds, binding) {
  return { buttonIds, binding: toBinding(binding) };
}
