import { BUTTON_IDS, GESTURES, getKeyDetection } from './buttons';

// The gestures on which Default performs the button's own navigation. A Default long press on Home opens the assistant.
const NATIVE_GESTURES = { back: ['single', 'long'], home: ['single'] };

function isActionReachable(config, actionType) {
  // The system handles an undetectable button itself, whatever its bindings.
  if (getKeyDetection(config, actionType) === 'undetectable') return true;
  if (NATIVE_GESTURES[actionType].some((gesture) => config.buttons[actionType][gesture].actionType === 'default')) {
    return true;
  }
  return BUTTON_IDS.filter((buttonId) => buttonId !== 'headset' && getKeyDetection(config, buttonId) !== 'undetectable')
    .flatMap((buttonId) => GESTURES.map((gesture) => config.buttons[buttonId][gesture]))
    .some((binding) => binding.actionType === actionType);
}

/** Returns which of "back" and "home" a button on the phone performs in `config` and none does in `nextConfig`. */
export function listLostNavigation(config, nextConfig) {
  return Object.keys(NATIVE_GESTURES).filter(
    (actionType) => isActionReachable(config, actionType) && !isActionReachable(nextConfig, actionType),
  );
}
