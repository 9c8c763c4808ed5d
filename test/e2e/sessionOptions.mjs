import { createConfigText } from '../../dev/browser/configText.mjs';

export const REBUTTON_PACKAGE = 'app.rebutton';
export const MAPS_PACKAGE = 'com.example.maps';
export const MUSIC_PACKAGE = 'com.example.music';

export const WITH_ANIMATIONS = { reducedMotion: 'no-preference' };

/**
 * Returns the session options of a user who has finished Onboarding, who has answered the offer of notifications, and
 * whose accessibility service runs.
 */
export function createOnboardedOptions({
  settings,
  buttons,
  chords,
  keyDetection,
  deviceState,
  ...sessionOptions
} = {}) {
  return {
    configText: createConfigText({
      settings: { notificationsOffered: true, ...settings },
      buttons,
      chords,
      keyDetection,
    }),
    deviceState: { accessibility: 'running', ...deviceState },
    reducedMotion: 'reduce',
    ...sessionOptions,
  };
}
