/** Every action that a binding can hold, in the order of the Action Picker. */
export const ACTIONS = {
  default: { group: 'basic', icon: 'restore' },
  none: { group: 'basic', icon: 'cancel' },

  back: { group: 'navigation', icon: 'arrow-left' },
  home: { group: 'navigation', icon: 'circle-outline' },
  recents: { group: 'navigation', icon: 'square-rounded-outline' },
  previous_app: { group: 'navigation', icon: 'swap-horizontal' },
  notifications: { group: 'navigation', icon: 'message-badge-outline' },
  quick_settings: { group: 'navigation', icon: 'tune-variant' },

  flashlight: { group: 'system', icon: 'flashlight', isSupported: (status) => status.hasFlash },
  screenshot: { group: 'system', icon: 'cellphone-screenshot', isSupported: (status) => status.apiLevel >= 28 },
  screen_off: { group: 'system', icon: 'cellphone-off', permissionId: 'deviceAdmin' },
  // From API 34, killBackgroundProcesses affects only the caller's own processes.
  kill_foreground: { group: 'system', icon: 'close-box-outline', isSupported: (status) => status.apiLevel < 34 },
  power_dialog: { group: 'system', icon: 'power' },
  mic_mute: { group: 'system', icon: 'microphone-off' },
  ringer_toggle: { group: 'system', icon: 'vibrate', permissionId: 'notificationPolicy' },
  dnd_on: { group: 'system', icon: 'minus-circle-outline', permissionId: 'notificationPolicy' },
  rotation_toggle: { group: 'system', icon: 'screen-rotation', permissionId: 'writeSettings' },

  play_pause: { group: 'media', icon: 'play-pause' },
  next_track: { group: 'media', icon: 'skip-next' },
  prev_track: { group: 'media', icon: 'skip-previous' },
  volume: { group: 'media', icon: 'volume-high' },

  launch_app: { group: 'launch', icon: 'apps' },
  launch_shortcut: { group: 'launch', icon: 'arrow-top-right-bold-box-outline' },
  open_camera: { group: 'launch', icon: 'camera-outline' },
  assistant: { group: 'launch', icon: 'assistant' },
  search: { group: 'launch', icon: 'magnify' },
};

export const ACTION_TYPES = Object.keys(ACTIONS);
export const ACTION_GROUPS = ['basic', 'navigation', 'system', 'media', 'launch'];
export const VOLUME_DIRECTIONS = ['up', 'down'];

export function isActionSupported(actionType, status) {
  return ACTIONS[actionType].isSupported?.(status) ?? true;
}

/** Returns the ID of the permission that `actionType` needs and `status` lacks, or null. */
export function getMissingPermission(actionType, status) {
  const { permissionId } = ACTIONS[actionType];
  return permissionId && !status[permissionId] ? permissionId : null;
}
