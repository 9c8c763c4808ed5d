import { getMissingPermission } from '../configuration/actionCatalog';
import { getLaunchedPackage } from '../configuration/bindings';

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

/** Returns an instruction such as "Hold Volume Down". */
export function formatTarget(t, { buttonId, gesture }) {
  return t(`gestures.${gesture}.instruction`, { button: t(`buttons.${buttonId}.name`) });
}

export function formatAppCount(t, appCount) {
  return appCount > 0 ? t('common.appCount', { count: appCount }) : t('common.none');
}
