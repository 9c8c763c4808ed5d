import { getBindingProblem } from '../utils/configuration/bindings';
import { isServiceRunning } from '../utils/permissions';
import { useConfig, useMissingPackages, useStatus } from './storeHooks';

/** Returns why `assignments`, each { binding, target }, could not run now if they were saved, or null. */
export function useInactiveReason(assignments) {
  const { settings } = useConfig();
  const status = useStatus();
  const missingPackages = useMissingPackages();
  if (!isServiceRunning(status)) return 'serviceOff';
  if (!settings.mappingEnabled) return 'remappingOff';
  if (assignments.some(({ binding }) => getBindingProblem(binding, status, missingPackages))) return 'problem';
  if (!status.isHeadsetConnected && assignments.some(({ target }) => target.buttonId === 'headset')) return 'noHeadset';
  return null;
}
