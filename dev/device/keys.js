const BUILT_IN_DEVICE_ID = 1;

export const SHUTTER_DEVICE = { deviceId: 2, descriptor: '5e1f1e5b077e25c0de', name: 'Selfie Shutter' };

function createKey(keyCode, scanCode, fields) {
  return { keyCode, scanCode, deviceId: BUILT_IN_DEVICE_ID, systemButtonId: null, ...fields };
}

/** The physical keys. `systemButtonId` is the button that Android takes a key for, by its key code. */
export const KEYS = {
  volume_up: createKey(24, 115, { systemButtonId: 'volume_up' }),
  volume_down: createKey(25, 114, { systemButtonId: 'volume_down' }),
  headset: createKey(79, 226, { systemButtonId: 'headset' }),
  back: createKey(4, 158, { systemButtonId: 'back' }),
  home: createKey(3, 172, { systemButtonId: 'home' }),
  recents: createKey(187, 580, { systemButtonId: 'recents' }),
  side_key: createKey(1015, 252),
  extra_key: createKey(0, 250),
  digit_key: createKey(8, 2),
  shutter: createKey(24, 115, { systemButtonId: 'volume_up', deviceId: SHUTTER_DEVICE.deviceId }),
};

/** Returns "up" or "down" for a key that Android takes for a volume key, and otherwise undefined. */
export function getVolumeDirection(keyName) {
  return { volume_up: 'up', volume_down: 'down' }[KEYS[keyName].systemButtonId];
}
