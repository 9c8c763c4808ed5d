export const VOLUME_BUTTON_IDS = ['volume_up', 'volume_down'];
export const NAVIGATION_BUTTON_IDS = ['back', 'home', 'recents'];
export const BUTTON_GROUPS = [[...VOLUME_BUTTON_IDS, 'headset'], NAVIGATION_BUTTON_IDS];
export const BUTTON_IDS = BUTTON_GROUPS.flat();
export const GESTURES = ['single', 'double', 'long'];

export const BUTTON_ICONS = {
  volume_up: 'volume-plus',
  volume_down: 'volume-minus',
  headset: 'headset',
  back: 'arrow-left',
  home: 'circle-outline',
  recents: 'square-rounded-outline',
};

export function hasCustomBinding(button) {
  return GESTURES.some((gesture) => button[gesture].actionType !== 'default');
}

export function isButtonRemapped(button) {
  return hasCustomBinding(button) || button.appBindings.length > 0;
}

export function isButtonDisabled(button) {
  return GESTURES.every((gesture) => button[gesture].actionType === 'none');
}

/** Returns the bindings that a button, or one entry of its appBindings, holds for the three gestures. */
export function listGestureBindings(source) {
  return GESTURES.map((gesture) => source[gesture]).filter(Boolean);
}

/** Returns the general bindings of `button`, followed by its per-app bindings. */
export function listBindings(button) {
  return [button, ...button.appBindings].flatMap(listGestureBindings);
}

export function findAppBinding(button, packageName) {
  return button.appBindings.find((appBinding) => appBinding.packageName === packageName);
}

/** Returns "unknown", "detected" or "undetectable". Only navigation buttons can be withheld by the system. */
export function getKeyDetection(config, buttonId) {
  return config.keyDetection[buttonId] ?? 'detected';
}

/** Returns true if the user named `buttonId` as broken in the guide. */
export function isButtonBroken(config, buttonId) {
  return config.settings.brokenButtonIds.includes(buttonId);
}
