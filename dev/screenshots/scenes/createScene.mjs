import { createBinding, createConfigText } from '../../browser/configText.mjs';

export const LAUNCH_MAPS = createBinding('launch_app', { label: 'Maps', param: 'com.example.maps' });

export const REMAPPED_CONFIG = {
  buttons: {
    volume_up: { double: createBinding('next_track') },
    volume_down: { long: createBinding('flashlight') },
    back: { double: createBinding('recents'), long: createBinding('none') },
  },
  keyDetection: { back: 'detected' },
};

export const SKIPPED_ACCESSIBILITY = {
  config: { ...REMAPPED_CONFIG, settings: { accessibilitySkipped: true } },
  device: { accessibility: 'off' },
};

/** Returns a scene of a user who has finished Onboarding, with the service running unless `device` says otherwise. */
export function createScene({ config = REMAPPED_CONFIG, device, ...sessionOptions } = {}, prepare) {
  return {
    configText: createConfigText(config),
    deviceState: { accessibility: 'running', notifications: true, ...device },
    prepare,
    ...sessionOptions,
  };
}
