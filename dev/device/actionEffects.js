import { BROWSER_PACKAGE, CAMERA_PACKAGE, isAppActive, LAUNCHER_PACKAGE } from './deviceStore';

export const MAX_VOLUMES = { mediaVolume: 15, callVolume: 7 };
const SEEK_STEP_SECONDS = 10;

function changeVolume(state, direction) {
  const stream = state.callActive ? 'callVolume' : 'mediaVolume';
  const volume = state[stream] + (direction === 'up' ? 1 : -1);
  return { [stream]: Math.min(Math.max(volume, 0), MAX_VOLUMES[stream]) };
}

function pressHeadsetHook({ callRinging, callActive, isPlaying }) {
  if (callRinging) return { callRinging: false, callActive: true };
  return callActive ? { callActive: false } : { isPlaying: !isPlaying };
}

/** Returns an effect that adds `step` to a numeric `field`, down to `minimum`. */
function createCounterEffect(field, step, minimum = 0) {
  return (state) => ({ [field]: Math.max(state[field] + step, minimum) });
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
  volume_panel: () => ({ systemOverlay: 'Volume slider' }),
  all_apps: () => ({ ...openPackage(LAUNCHER_PACKAGE), systemOverlay: 'All apps' }),
  search: () => ({ systemOverlay: 'Search' }),
  assistant: () => ({ systemOverlay: 'Assistant' }),
  // The engine runs `home` first.
  kill_foreground: (_state, killedPackage) => ({ killedPackage }),
  screen_off: () => ({ isScreenOn: false }),
  screenshot: createCounterEffect('screenshotCount', 1),
  flashlight: (_state, param) => ({ torchOn: param === 'on' }),
  ringer_toggle: (_state, ringerMode) => ({ ringerMode }),
  mic_mute: (_state, param) => ({ isMicrophoneMuted: param === 'on' }),
  dnd_on: () => ({ isDndOn: true }),
  dnd_toggle: (_state, param) => ({ isDndOn: param === 'on' }),
  rotation_toggle: (_state, orientation) => ({ orientation, isAutoRotateOn: false }),
  auto_rotate_toggle: (_state, param) => ({ isAutoRotateOn: param === 'on' }),
  media_mute: (_state, param) => ({ isMediaMuted: param === 'on' }),
  play_pause: (state) => ({ isPlaying: !state.isPlaying }),
  headset_hook: pressHeadsetHook,
  answer_or_end_call: pressHeadsetHook,
  next_track: createCounterEffect('trackNumber', 1),
  prev_track: createCounterEffect('trackNumber', -1, 1),
  fast_forward: createCounterEffect('trackPositionSeconds', SEEK_STEP_SECONDS),
  rewind: createCounterEffect('trackPositionSeconds', -SEEK_STEP_SECONDS),
  scroll_down: createCounterEffect('scrollPosition', 1),
  scroll_up: createCounterEffect('scrollPosition', -1),
  next_page: createCounterEffect('pageNumber', 1),
  previous_page: createCounterEffect('pageNumber', -1, 1),
  open_link: (_state, openedLink) => ({ ...openPackage(BROWSER_PACKAGE), openedLink }),
  send_broadcast: (_state, sentBroadcast) => ({ sentBroadcast }),
  launch_app: (_state, packageName) => openPackage(packageName),
  launch_shortcut: (_state, packageName) => openPackage(packageName),
  previous_app: (_state, packageName) => openPackage(packageName),
  open_camera: () => openPackage(CAMERA_PACKAGE),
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
