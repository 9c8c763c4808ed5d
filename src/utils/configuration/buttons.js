export const VOLUME_BUTTON_IDS = ['volume_up', 'volume_down'];
export const NAVIGATION_BUTTON_IDS = ['back', 'home', 'recents'];
export const BUTTON_GROUPS = [[...VOLUME_BUTTON_IDS, 'headset'], NAVIGATION_BUTTON_IDS];
/** The built-in buttons. `config.buttons` has these and the learned keys. */
export const BUTTON_IDS = BUTTON_GROUPS.flat();
export const GESTURES = ['single', 'double', 'triple', 'long'];
/** The gestures that a card and the first group of Button Detail show. */
export const PRIMARY_GESTURES = ['single', 'double', 'long'];

const BUTTON_ICONS = {
  volume_up: 'volume-plus',
  volume_down: 'volume-minus',
  headset: 'headset',
  back: 'arrow-left',
  home: 'circle-outline',
  recents: 'square-rounded-outline',
};

export function getButtonIcon(buttonId) {
  return BUTTON_ICONS[buttonId] ?? 'radiobox-marked';
}

/** Returns the bindings that a button, or one of its overrides, holds. */
export function listGestureBindings(source) {
  return GESTURES.map((gesture) => source[gesture]).filter(Boolean);
}

/** Returns the general bindings of `button`, followed by those of its overrides. */
export function listBindings(button) {
  return [button, ...button.overrides].flatMap(listGestureBindings);
}

/** Returns true if a button, or one of its overrides, holds a binding other than Default. */
export function hasCustomBinding(source) {
  return listGestureBindings(source).some(({ actionType }) => actionType !== 'default');
}

/** Returns true if no gesture runs anything. A Default double or triple tap repeats the single tap. */
export function isButtonDisabled({ single, double, triple, long }) {
  return (
    [single, long].every(({ actionType }) => actionType === 'none') &&
    [double, triple].every(({ actionType }) => actionType === 'none' || actionType === 'default')
  );
}

/** Returns true if the engine ignores every press of `button`, whatever its overrides and chords. */
export function isButtonSuppressed(button) {
  return button.isBroken && isButtonDisabled(button);
}

/** Returns "unknown", "detected" or "undetectable". Only navigation buttons can be withheld by the system. */
export function getKeyDetection(config, buttonId) {
  return config.keyDetection[buttonId] ?? 'detected';
}

/** Returns false if no press of `buttonId` can start a gesture or a chord. */
export function isButtonUsable(config, buttonId) {
  return getKeyDetection(config, buttonId) !== 'undetectable' && !isButtonSuppressed(config.buttons[buttonId]);
}

/** Returns true if the configuration changes what `buttonId` does, and a press of it can reach the service. */
export function isButtonRemapped(config, buttonId) {
  if (getKeyDetection(config, buttonId) === 'undetectable') return false;
  const button = config.buttons[buttonId];
  const isNotSuppressed = (id) => !isButtonSuppressed(config.buttons[id]);
  return (
    button.debounceMs > 0 ||
    hasCustomBinding(button) ||
    button.overrides.some(hasCustomBinding) ||
    config.chords.some(({ buttonIds }) => buttonIds.includes(buttonId) && buttonIds.every(isNotSuppressed))
  );
}

/** Returns true for a remapped Back, Home or Recents that may be on-screen. A broken one could never pass the check. */
export function isButtonUnchecked(config, buttonId) {
  return (
    getKeyDetection(config, buttonId) === 'unknown' &&
    !config.buttons[buttonId].isBroken &&
    isButtonRemapped(config, buttonId)
  );
}

export function listRemappedButtonIds(config) {
  return Object.keys(config.buttons).filter((buttonId) => isButtonRemapped(config, buttonId));
}
