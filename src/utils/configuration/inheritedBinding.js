import { ESSENTIAL_JOB_IDS, isRepairOf } from '../plans/jobs';
import { createBinding } from './bindings';
import { VOLUME_BUTTON_IDS } from './buttons';

/** Returns what the gesture of an override's target does while it has no binding of its own. */
export function getInheritedBinding(config, { buttonId, gesture, condition }) {
  const binding = config.buttons[buttonId][gesture];
  const keepRepairOf = (jobIds) => (isRepairOf(config, binding, jobIds) ? binding : createBinding('default'));
  if (condition.type === 'screen_off') return keepRepairOf(VOLUME_BUTTON_IDS);
  if (condition.type === 'call' && config.settings.pauseOnCall) return keepRepairOf(ESSENTIAL_JOB_IDS);
  return binding;
}
