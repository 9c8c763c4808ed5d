import { CAMERA_PACKAGE, isAppActive, LAUNCHER_PACKAGE } from './deviceStore';

export const MAX_VOLUMES = { mediaVolume: 15, callVolume: 7 };

function changeVolume(state, direction) {
  const stream = state.callActive ? 'callVolume' : 'mediaVolume';
  const volume = state[stream] + (direction === 'up' ? 1 : -1);
  return { [stream]: Math.min(Math.max(volume, 0), MAX_VOLUMES[stream]) };
}

function openPackage(foregroundPackage) {
  return { foregroundPackage, systemScreen: null, systemOverlay: null };
}

function goBack(state) {
  if (state.systemOverlay) return { systemOverlay: null };
  return state.systemScreen ? { systemScreen: null } : openPackage(LAUNCHER_PACKAGE);
}

/** What the simulated system shows for each `run ACTION [PARAM]` line. The engine has already made every decision. */
const EFFECTS = {
  back: goBack,
  home: () => openPackage(LAUNCHER_PACKAGE),
  recents: () => ({ ...openPackage(LAUNCHER_PACKAGE), systemOverlay: 'Recents' }),
  volume: changeVolume,
  power_dialog: () => ({ systemOverlay: 'Power menu' }),
  quick_settings: () => ({ systemOverlay: 'Quick Settings' }),
  notifications: () => ({ systemOverlay: 'Notification shade' }),
  search: () => ({ systemOverlay: 'Search' }),
  assistant: () => ({ systemOverlay: 'Assistant' }),
  // The engine runs `home` first, and the killed package shows in the log.
  kill_foreground: () => ({}),
  screen_off: () => ({ isScreenOn: false }),
  screenshot: (state) => ({ screenshotCount: state.screenshotCount + 1 }),
  flashlight: (_state, param) => ({ torchOn: param === 'on' }),
  ringer_toggle: (_state, ringerMode) => ({ ringerMode }),
  mic_mute: (_state, param) => ({ isMicrophoneMuted: param === 'on' }),
  dnd_on: () => ({ isDndOn: true }),
  rotation_toggle: (_state, orientation) => ({ orientation }),
  play_pause: (state) => ({ isPlaying: !state.isPlaying }),
  headset_hook: (state) => (state.callActive ? { callActive: false } : { isPlaying: !state.isPlaying }),
  next_track: (state) => ({ trackNumber: state.trackNumber + 1 }),
  prev_track: (state) => ({ trackNumber: Math.max(state.trackNumber - 1, 1) }),
  launch_app: (_state, packageName) => openPackage(packageName),
  launch_shortcut: (_state, packageName) => openPackage(packageName),
  previous_app: (_state, packageName) => openPackage(packageName),
  open_camera: () => openPackage(CAMERA_PACKAGE),
};

/** What Android itself does with a key that nothing consumed, and at which event. */
const SYSTEM_KEY_ACTIONS = {
  key_down: { volume_up: ['volume', 'up'], volume_down: ['volume', 'down'] },
  key_up: { back: ['back'], home: ['home'], recents: ['recents'], headset: ['headset_hook'] },
};

export function applyAction({ store, events }, actionType, param) {
  const state = store.getState();
  if (state.keyDetectionButtonId && ['home', 'recents'].includes(actionType)) {
    events.emit('systemNavigation', actionType);
  }
  if (actionType === 'back' && isAppActive(state) && !state.systemOverlay) {
    events.emit('backPress');
  } else {
    store.setState(EFFECTS[actionType](state, param));
  }
}

export function applySystemKey(device, keyEvent, buttonId) {
  const action = SYSTEM_KEY_ACTIONS[keyEvent]?.[buttonId];
  if (action) applyAction(device, ...action);
}
