import { createConfigText } from '../../dev/browser/configText.mjs';

export const REBUTTON_PACKAGE = 'app.rebutton';
export const MAPS_PACKAGE = 'com.example.maps';
export const MUSIC_PACKAGE = 'com.example.music';

// The engine timestamps a key event on arrival. These durations keep a tap a tap when the machine is under load.
const TOLERANT_TIMING = { longPressMs: 1000, doubleTapMs: 1000 };

/** Returns the session options of a user who has finished Onboarding and whose accessibility service runs. */
export function createOnboardedOptions({ settings, buttons, keyDetection, deviceState, ...sessionOptions } = {}) {
  return {
    configText: createConfigText({ settings: { ...TOLERANT_TIMING, ...settings }, buttons, keyDetection }),
    deviceState: { accessibility: 'running', ...deviceState },
    reducedMotion: 'reduce',
    ...sessionOptions,
  };
}
