import { createStore } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import { SAMPLE_APPS, SAMPLE_SHORTCUT_PROVIDERS } from './sampleApps';

export const APP_PACKAGE = 'app.rebutton';
export const LAUNCHER_PACKAGE = 'com.example.launcher';
export const CAMERA_PACKAGE = 'com.example.camera';
export const BROWSER_PACKAGE = 'com.example.browser';
const MAX_LOG_ENTRIES = 100;

/** A fresh install. These fields survive a reload. */
const PERSISTENT_STATE = {
  configText: null,
  mappingEnabled: null,
  rejectedConfigText: null,
  accessibility: 'off',
  deviceAdmin: false,
  notificationPolicy: false,
  notifications: false,
  writeSettings: false,
  apiLevel: 35,
  hasFlash: true,
  hasTelephony: true,
  hasAllAppsAction: true,
  isHeadsetConnected: false,
  isAdvancedProtectionOn: false,
  doNavigationKeysReachService: true,
  doSessionKeysArrive: true,
  isVolumeKeyDownDelayed: false,
  callActive: false,
  callRinging: false,
  alarmActive: false,
  cameraOpen: false,
  keyguardLocked: false,
  screenPinned: false,
  apps: SAMPLE_APPS,
  uninstalledPackages: [],
  shortcutProviders: SAMPLE_SHORTCUT_PROVIDERS,
  failingCalls: [],
  pendingCalls: [],
  phoneWidth: 390,
  phoneHeight: 844,
  fontScale: 1,
};

/** These fields start again with each page, as its engine does. */
const TRANSIENT_STATE = {
  shouldStartEngine: true,
  engineStatus: 'stopped',
  engineFailure: null,
  isTestPadOpen: false,
  keyDetectionButtonId: null,
  isSessionOn: false,
  screenOffCheck: { isArmed: false, hasScreenTurnedOff: false, hasMediaPlayed: false, buttonIds: [] },
  recentActivity: [],
  seenButtonIds: [],
  foregroundPackage: APP_PACKAGE,
  systemScreen: null,
  systemOverlay: null,
  isScreenOn: true,
  torchOn: false,
  mediaVolume: 7,
  callVolume: 3,
  trackNumber: 1,
  trackPositionSeconds: 30,
  isPlaying: true,
  isMediaMuted: false,
  isRingtoneSilenced: false,
  ringerMode: 'normal',
  isMicrophoneMuted: false,
  isDndOn: false,
  orientation: 'portrait',
  isAutoRotateOn: false,
  scrollPosition: 5,
  pageNumber: 5,
  openedLink: null,
  sentBroadcast: null,
  killedPackage: null,
  vibrationCount: 0,
  screenshotCount: 0,
  toast: null,
  postedNotifications: [],
  log: [],
};

export function createDeviceStore() {
  return createStore(
    subscribeWithSelector(
      persist(() => ({ ...PERSISTENT_STATE, ...TRANSIENT_STATE }), {
        name: 'rebutton.device',
        partialize: (state) => Object.fromEntries(Object.keys(PERSISTENT_STATE).map((key) => [key, state[key]])),
      }),
    ),
  );
}

/** Whether Rebutton's activity is resumed. */
export function isAppActive(state) {
  return state.foregroundPackage === APP_PACKAGE && !state.systemScreen && state.isScreenOn && !state.keyguardLocked;
}

export function getAppLabel(state, packageName) {
  if (packageName === APP_PACKAGE) return 'Rebutton';
  if (packageName === LAUNCHER_PACKAGE) return 'Home screen';
  return state.apps.find((app) => app.packageName === packageName)?.label ?? packageName;
}

export function appendLog(store, entry) {
  store.setState(({ log }) => ({ log: [...log, entry].slice(-MAX_LOG_ENTRIES) }));
}
