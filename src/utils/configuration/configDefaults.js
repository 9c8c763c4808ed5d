import { createBinding } from './bindings';
import { BUTTON_IDS, GESTURES, NAVIGATION_BUTTON_IDS } from './buttons';
import { SCHEMA_VERSION } from './configSchema';

export const DEFAULT_SETTINGS = {
  schemaVersion: SCHEMA_VERSION,
  mappingEnabled: true,
  longPressMs: 500,
  doubleTapMs: 300,
  pauseInCamera: true,
  pauseOnCall: true,
  excludedPackages: [],
  vibrationEnabled: true,
  telemetryOptIn: false,
  onboardingDone: false,
  accessibilitySkipped: false,
  notificationsOffered: false,
};

export function createDefaultButton(buttonId) {
  const bindings = Object.fromEntries(GESTURES.map((gesture) => [gesture, createBinding('default')]));
  return { buttonId, ...bindings, updatedAt: 0, debounceMs: 0, isBroken: false, overrides: [] };
}

export function createDefaultConfig() {
  return {
    settings: { ...DEFAULT_SETTINGS },
    buttons: Object.fromEntries(BUTTON_IDS.map((buttonId) => [buttonId, createDefaultButton(buttonId)])),
    chords: [],
    keyDetection: Object.fromEntries(NAVIGATION_BUTTON_IDS.map((buttonId) => [buttonId, 'unknown'])),
  };
}
