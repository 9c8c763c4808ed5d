export const OPTIONAL_PERMISSION_IDS = ['notifications', 'deviceAdmin', 'notificationPolicy', 'writeSettings'];

export const PERMISSION_ICONS = {
  accessibility: 'human',
  notifications: 'bell-outline',
  deviceAdmin: 'shield-lock-outline',
  notificationPolicy: 'minus-circle-outline',
  writeSettings: 'screen-rotation',
};

export function isServiceRunning(status) {
  return status.accessibility === 'running';
}

/** Returns the IDs of the help topics that explain why the accessibility service is not running. */
export function listAccessibilityHelpTopics({ accessibility, apiLevel, isAdvancedProtectionOn }) {
  if (accessibility === 'running') return [];
  const topics = [];
  if (isAdvancedProtectionOn && apiLevel >= 37) topics.push('advancedProtection');
  if (accessibility === 'off' && apiLevel >= 33) topics.push('restrictedSettings');
  if (accessibility === 'stalled') topics.push('battery');
  return topics;
}

export function isPermissionGranted(status, permissionId) {
  return permissionId === 'accessibility' ? isServiceRunning(status) : status[permissionId];
}
