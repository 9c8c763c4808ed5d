import { NAVIGATION_BUTTON_IDS } from '../../src/utils/configuration/buttons';
import { applySystemKey } from './actionEffects';
import { connectEngine } from './connectEngine';
import { createEventEmitter } from './createEventEmitter';
import { appendLog, createDeviceStore, isAppActive } from './deviceStore';
import { cancelNotification, postNotification } from './notifications';

function doesKeyReachEngine(state, buttonId) {
  const isDelivered = state.doNavigationKeysReachService || !NAVIGATION_BUTTON_IDS.includes(buttonId);
  return isDelivered && state.isScreenOn && state.accessibility === 'running' && state.engineStatus === 'ready';
}

/** The simulated phone: its state, its events for the app, and its keys. */
export function createDevice() {
  const store = createDeviceStore();
  const events = createEventEmitter();
  const engine = connectEngine({ store, events });

  store.subscribe(isAppActive, (isActive) => {
    if (!isActive) store.setState({ isTestPadOpen: false, keyDetectionButtonId: null, isKeyLearning: false });
  });
  store.subscribe(
    (state) => state.accessibility !== 'off',
    (isEnabled) => (isEnabled ? cancelNotification(store, 'accessibility') : postNotification(store, 'accessibility')),
  );

  function sendKey(keyEvent, buttonId) {
    const state = store.getState();
    if (buttonId === 'headset' && !state.isHeadsetConnected) return;
    if (!doesKeyReachEngine(state, buttonId)) {
      appendLog(store, `system ${keyEvent} ${buttonId}`);
      applySystemKey({ store, events }, keyEvent, buttonId);
      return;
    }
    engine.sendLine(`${keyEvent} ${buttonId}`);
    if (!state.seenButtonIds.includes(buttonId)) store.setState({ seenButtonIds: [...state.seenButtonIds, buttonId] });
  }

  if (store.getState().shouldStartEngine) engine.startEngine();
  return { store, events, sendKey, startEngine: engine.startEngine, waitUntilIdle: engine.waitUntilIdle };
}
