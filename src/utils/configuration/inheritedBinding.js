import { ESSENTIAL_JOB_IDS, findJobId, isRepair } from '../plans/jobs';
import { createBinding } from './bindings';

/** Returns what the gesture of an override's target does while it has no binding of its own. */
export function getInheritedBinding(config, { buttonId, gesture, condition }) {
  const binding = config.buttons[buttonId][gesture];
  const isEssentialRepair = isRepair(config, binding) && ESSENTIAL_JOB_IDS.includes(findJobId(binding));
  if (condition.type === 'screen_off') {
    return isEssentialRepair && binding.actionType === 'volume' ? binding : createBinding('default');
  }
  if (condition.type === 'call' && config.settings.pauseOnCall) {
    return isEssentialRepair ? binding : createBinding('default');
  }
  return binding;
}
