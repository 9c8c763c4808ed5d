import { getMissingPermission } from './actionCatalog';
import { getLaunchedPackage } from './bindings';

export function getBindingLabel(t, binding) {
  if (binding.actionType === 'volume') return t(`volumeDirections.${binding.param}`);
  const launchedPackage = getLaunchedPackage(binding);
  if (launchedPackage) return binding.label || launchedPackage;
  return t(`actions.${binding.actionType}.name`);
}

export function getProblemMessage(t, binding, problem, status) {
  if (problem === 'unsupported') return t(`actions.${binding.actionType}.unsupported`);
  if (problem === 'permissionMissing') {
    return t(`permissions.${getMissingPermission(binding.actionType, status)}.needed`);
  }
  return t('problems.notInstalled');
}
