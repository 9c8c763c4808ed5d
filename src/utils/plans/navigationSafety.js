import { BUTTON_IDS, getKeyDetection, listGestureBindings } from '../configuration/buttons';

// The gestures on which Default performs the button's own navigation. A Default long press on Home opens the assistant.
const NATIVE_GESTURES = { back: ['single', 'long'], home: ['single'] };

function isNativeActionAvailable(config, buttonId) {
  if (config.buttons[buttonId].isBroken) return false;
  // The system handles an undetectable button itself, whatever its bindings.
  if (getKeyDetection(config, buttonId) === 'undetectable') return true;
  return NATIVE_GESTURES[buttonId].some((gesture) => config.buttons[buttonId][gesture].actionType === 'default');
}

function isActionBound(config, actionType) {
  const isUsable = (buttonId) =>
    buttonId !== 'headset' &&
    !config.buttons[buttonId].isBroken &&
    getKeyDetection(config, buttonId) !== 'undetectable';
  return BUTTON_IDS.filter(isUsable)
    .flatMap((buttonId) => listGestureBindings(config.buttons[buttonId]))
    .some((binding) => binding.actionType === actionType);
}

function isActionReachable(config, actionType) {
  return isNativeActionAvailable(config, actionType) || isActionBound(config, actionType);
}

/** Returns which of "back" and "home" a button on the phone performs in `config` and none does in `nextConfig`. */
export function listLostNavigation(config, nextConfig) {
  return Object.keys(NATIVE_GESTURES).filter(
    (actionType) => isActionReachable(config, actionType) && !isActionReachable(nextConfig, actionType),
  );
}
