const BUTTON_IDS = ['volume_up', 'volume_down', 'headset', 'back', 'home', 'recents'];
const GESTURES_BY_VERSION = { 1: ['single', 'double', 'long'], 2: ['single', 'double', 'triple', 'long'] };

export const createBinding = (actionType, fields) => ({ actionType, label: '', ...fields });

function createButton(buttonId, schemaVersion, fields) {
  const bindings = GESTURES_BY_VERSION[schemaVersion].map((gesture) => [gesture, createBinding('default')]);
  const format2Fields = schemaVersion === 2 && { debounceMs: 0, isBroken: false, overrides: [] };
  return { buttonId, ...Object.fromEntries(bindings), updatedAt: 0, ...format2Fields, ...fields };
}

/**
 * Returns the stored text of a user who has finished Onboarding. The arguments override its defaults, and
 * `settings.schemaVersion` selects the format. An entry of `buttons` whose ID starts with "key_" is a learned key.
 */
export function createConfigText({ settings, buttons = {}, chords = [], keyDetection } = {}) {
  const schemaVersion = settings?.schemaVersion ?? 2;
  const buttonIds = [...new Set([...BUTTON_IDS, ...Object.keys(buttons)])];

  return JSON.stringify({
    settings: {
      schemaVersion,
      ...(schemaVersion === 1 && { mappingEnabled: true }),
      longPressMs: 500,
      doubleTapMs: 300,
      pauseInCamera: true,
      pauseOnCall: true,
      excludedPackages: [],
      telemetryOptIn: false,
      onboardingDone: true,
      ...settings,
    },
    buttons: Object.fromEntries(buttonIds.map((id) => [id, createButton(id, schemaVersion, buttons[id])])),
    ...(schemaVersion === 2 && { chords }),
    keyDetection,
  });
}

export function createBackupText(overrides) {
  const { settings, buttons, chords } = JSON.parse(createConfigText(overrides));
  const { schemaVersion } = settings;
  return JSON.stringify({ format: 'rebutton-backup', schemaVersion, settings, buttons, chords }, null, 2);
}
