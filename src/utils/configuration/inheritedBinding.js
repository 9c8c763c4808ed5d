import { createBinding } from './bindings';
import { NAVIGATION_BUTTON_IDS } from './buttons';

function isRepair(config, { actionType, param }) {
  if (actionType === 'volume') return config.buttons[`volume_${param}`].isBroken;
  return NAVIGATION_BUTTON_IDS.includes(actionType) && config.buttons[actionType].isBroken;
}

/** Returns what the gesture of an override's target does while it has no binding of its own. */
export function getInheritedBinding(config, { buttonId, gesture, condition }) {
  const binding = config.buttons[buttonId][gesture];
  if (condition.type === 'screen_off') {
    return binding.actionType === 'volume' && isRepair(config, binding) ? binding : createBinding('default');
  }
  if (condition.type === 'call' && config.settings.pauseOnCall) {
    return isRepair(config, binding) ? binding : createBinding('default');
  }
  return binding;
}
