const BUTTON_IDS = ['volume_up', 'volume_down', 'headset', 'back', 'home', 'recents'];

export const createBinding = (actionType, fields) => ({ actionType, label: '', ...fields });

/** Returns the stored text of a user who has finished Onboarding. The arguments override its defaults. */
export function createConfigText({ settings, buttons = {}, keyDetection } = {}) {
  const binding = createBinding('default');
  const createButton = (buttonId) => ({
    buttonId,
    single: binding,
    double: binding,
    long: binding,
    updatedAt: 0,
    ...buttons[buttonId],
  });

  return JSON.stringify({
    settings: {
      schemaVersion: 1,
      mappingEnabled: true,
      longPressMs: 500,
      doubleTapMs: 300,
      pauseInCamera: true,
      pauseOnCall: true,
      excludedPackages: [],
      telemetryOptIn: false,
      onboardingDone: true,
      ...settings,
    },
    buttons: Object.fromEntries(BUTTON_IDS.map((buttonId) => [buttonId, createButton(buttonId)])),
    keyDetection,
  });
}

export function createBackupText(overrides) {
  const { settings, buttons } = JSON.parse(createConfigText(overrides));
  return JSON.stringify({ format: 'rebutton-backup', schemaVersion: 1, settings, buttons }, null, 2);
}
