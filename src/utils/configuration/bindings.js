import { getMissingPermission, isActionSupported } from './actionCatalog';

export function createBinding(actionType) {
  return { actionType, label: '' };
}

export function createVolumeBinding(direction) {
  return { actionType: 'volume', label: '', param: direction };
}

/** Returns the binding of "open_link" or "send_broadcast". */
export function createTextBinding(actionType, param) {
  return { actionType, label: '', param };
}

export function createAppLaunchBinding({ packageName, label }) {
  return { actionType: 'launch_app', label, param: packageName };
}

export function createShortcutBinding(shortcut) {
  return { actionType: 'launch_shortcut', label: shortcut.label, shortcut };
}

/** Returns the package that `binding` launches, or null for other actions. */
export function getLaunchedPackage(binding) {
  if (binding.actionType === 'launch_app') return binding.param;
  if (binding.actionType === 'launch_shortcut') return binding.shortcut.packageName;
  return null;
}

/** `link` must be valid, so that it has no user information. */
export function getLinkHost(link) {
  return link.split(/[/?#]/)[2];
}

/** Returns why `binding` cannot run: "notInstalled", "unsupported", "permissionMissing", or null if it can. */
export function getBindingProblem(binding, status, missingPackages) {
  if (missingPackages.has(getLaunchedPackage(binding))) return 'notInstalled';
  if (!isActionSupported(binding.actionType, status)) return 'unsupported';
  if (getMissingPermission(binding.actionType, status)) return 'permissionMissing';
  return null;
}
