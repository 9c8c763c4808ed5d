/**
 * Every action that a binding can hold, in the order of the Action Picker.
 * `hasParameter` marks an action for which the picker has a second step.
 * `isAllowedScreenOff` admits an action under the screen_off condition, and `conditionType` limits it to that one.
 */
export const ACTIONS = {
  default: { group: 'basic', icon: 'restore', isAllowedScreenOff: true },
  none: { group: 'basic', icon: 'cancel', isAllowedScreenOff: true },

  back: { group: 'navigation', icon: 'arrow-left' },
  home: { group: 'navigation', icon: 'circle-outline' },
  recents: { group: 'navigation', icon: 'square-rounded-outline' },
  previous_app: { group: 'navigation', icon: 'swap-horizontal' },
  notifications: { group: 'navigation', icon: 'message-badge-outline' },
  quick_settings: { group: 'navigation', icon: 'tune-variant' },
  all_apps: { group: 'navigation', icon: 'dots-grid', isSupported: (status) => status.hasAllAppsAction },
  scroll_up: { group: 'navigation', icon: 'chevron-double-up' },
  scroll_down: { group: 'navigation', icon: 'chevron-double-down' },
  next_page: { group: 'navigation', icon: 'page-next-outline' },
  previous_page: { group: 'navigation', icon: 'page-previous-outline' },

  flashlight: {
    group: 'system',
    icon: 'flashlight',
    isAllowedScreenOff: true,
    isSupported: (status) => status.hasFlash,
  },
  screenshot: { group: 'system', icon: 'cellphone-screenshot', isSupported: (status) => status.apiLevel >= 28 },
  screen_off: { group: 'system', icon: 'cellphone-off', permissionId: 'deviceAdmin' },
  // From API 34, killBackgroundProcesses affects only the caller's own processes.
  kill_foreground: { group: 'system', icon: 'close-box-outline', isSupported: (status) => status.apiLevel < 34 },
  power_dialog: { group: 'system', icon: 'power' },
  mic_mute: { group: 'system', icon: 'microphone-off' },
  answer_or_end_call: {
    group: 'system',
    icon: 'phone-hangup-outline',
    conditionType: 'call',
    isSupported: (status) => status.apiLevel >= 31,
  },
  ringer_toggle: { group: 'system', icon: 'vibrate', isAllowedScreenOff: true, permissionId: 'notificationPolicy' },
  dnd_on: {
    group: 'system',
    icon: 'minus-circle-outline',
    isAllowedScreenOff: true,
    permissionId: 'notificationPolicy',
  },
  dnd_toggle: {
    group: 'system',
    icon: 'minus-circle-off-outline',
    isAllowedScreenOff: true,
    permissionId: 'notificationPolicy',
  },
  rotation_toggle: { group: 'system', icon: 'screen-rotation', permissionId: 'writeSettings' },
  auto_rotate_toggle: { group: 'system', icon: 'autorenew', permissionId: 'writeSettings' },

  play_pause: { group: 'media', icon: 'play-pause', isAllowedScreenOff: true },
  next_track: { group: 'media', icon: 'skip-next', isAllowedScreenOff: true },
  prev_track: { group: 'media', icon: 'skip-previous', isAllowedScreenOff: true },
  fast_forward: { group: 'media', icon: 'fast-forward', isAllowedScreenOff: true },
  rewind: { group: 'media', icon: 'rewind', isAllowedScreenOff: true },
  volume: { group: 'media', icon: 'volume-high', isAllowedScreenOff: true, hasParameter: true },
  volume_panel: { group: 'media', icon: 'tune-vertical-variant' },
  media_mute: { group: 'media', icon: 'volume-off', isAllowedScreenOff: true },

  launch_app: { group: 'launch', icon: 'apps', hasParameter: true },
  launch_shortcut: { group: 'launch', icon: 'arrow-top-right-bold-box-outline', hasParameter: true },
  open_camera: { group: 'launch', icon: 'camera-outline' },
  assistant: { group: 'launch', icon: 'assistant' },
  search: { group: 'launch', icon: 'magnify' },
  open_link: { group: 'launch', icon: 'link-variant', hasParameter: true },
  send_broadcast: { group: 'launch', icon: 'broadcast', hasParameter: true },
};

export const ACTION_TYPES = Object.keys(ACTIONS);
export const ACTION_GROUPS = ['basic', 'navigation', 'system', 'media', 'launch'];
export const VOLUME_DIRECTIONS = ['up', 'down'];

/** `conditionType` is undefined for a general binding and for a chord. */
export function isActionAllowed(actionType, conditionType) {
  const action = ACTIONS[actionType];
  if (conditionType === 'screen_off') return action.isAllowedScreenOff === true;
  return action.conditionType === undefined || action.conditionType === conditionType;
}

export function isActionSupported(actionType, status) {
  return ACTIONS[actionType].isSupported?.(status) ?? true;
}

/** Returns the ID of the permission that `actionType` needs and `status` lacks, or null. */
export function getMissingPermission(actionType, status) {
  const { permissionId } = ACTIONS[actionType];
  return permissionId && !status[permissionId] ? permissionId : null;
}
