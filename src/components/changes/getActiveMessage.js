import { isServiceRunning } from '../../utils/permissions';

/** Returns the hero's message for a plan that is in effect. */
export function getActiveMessage(t, status) {
  return t(isServiceRunning(status) ? 'guide.activeMessage' : 'guide.waitingMessage');
}
