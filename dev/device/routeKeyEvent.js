import { NAVIGATION_BUTTON_IDS } from '../../src/utils/configuration/buttons';
import { appendLog } from './deviceStore';
import { getVolumeDirection, KEYS } from './keys';
import { applySystemKey } from './systemKeys';

// Android holds a volume key-down for this long while it waits for a key combination.
const VOLUME_KEY_DOWN_DELAY_MS = 150;

function doesKeyReachService(state, keyName) {
  return state.isScreenOn && (state.doNavigationKeysReachService || !NAVIGATION_BUTTON_IDS.includes(keyName));
}

function doesKeyReachSession(state, keyName) {
  return !state.isScreenOn && state.isSessionOn && state.doSessionKeysArrive && Boolean(getVolumeDirection(keyName));
}

function sendToService({ store, engine }, keyEvent, keyName) {
  const { isVolumeKeyDownDelayed, seenButtonIds } = store.getState();
  const { keyCode, scanCode, deviceId, systemButtonId } = KEYS[keyName];
  const isDelayed = isVolumeKeyDownDelayed && keyEvent === 'key_down' && getVolumeDirection(keyName);
  const maxDelayMs = isDelayed ? VOLUME_KEY_DOWN_DELAY_MS : 0;
  engine.sendLine(`send_key ${keyEvent} ${keyName} ${keyCode} ${scanCode} ${deviceId} ${maxDelayMs}`);
  if (systemButtonId && !seenButtonIds.includes(systemButtonId)) {
    store.setState({ seenButtonIds: [...seenButtonIds, systemButtonId] });
  }
}

/** Gives a key event to the accessibility service, to its media session or to the system, as Android does. */
export function routeKeyEvent({ store, events, engine }, keyEvent, keyName) {
  if (!KEYS[keyName]) throw new Error(`Unknown keyName "${keyName}" (expected ${Object.keys(KEYS).join(', ')})`);
  const state = store.getState();
  if (keyName === 'headset' && !state.isHeadsetConnected) return;

  const isServiceRunning = state.accessibility === 'running' && state.engineStatus === 'ready';
  if (isServiceRunning && doesKeyReachService(state, keyName)) {
    sendToService({ store, engine }, keyEvent, keyName);
  } else if (isServiceRunning && doesKeyReachSession(state, keyName)) {
    engine.sendLine(`session_key ${keyEvent === 'key_down' ? getVolumeDirection(keyName) : 'release'}`);
  } else {
    appendLog(store, `system ${keyEvent} ${keyName}`);
    applySystemKey({ store, events }, keyEvent, keyName);
  }
}
