import { connectEngine } from './connectEngine';
import { createEventEmitter } from './createEventEmitter';
import { createDeviceStore, isAppActive } from './deviceStore';
import { cancelNotification, postNotification } from './notifications';
import { routeKeyEvent } from './routeKeyEvent';

const waitForTimeout = (timeoutMs) => new Promise((resolve) => setTimeout(resolve, timeoutMs));

/** The simulated phone: its state, its events for the app, and its keys. `channel` leads to the simulator. */
export function createDevice(channel) {
  const store = createDeviceStore();
  const events = createEventEmitter();
  const engine = connectEngine({ store, events }, channel);

  store.subscribe(isAppActive, (isActive) => {
    if (isActive) return;
    store.setState({ isTestPadOpen: false, keyDetectionButtonId: null });
    events.emit('keyLearningRequest', false);
  });
  store.subscribe(
    (state) => state.accessibility !== 'off',
    (isEnabled) => (isEnabled ? cancelNotification(store, 'accessibility') : postNotification(store, 'accessibility')),
  );
  store.subscribe(
    (state) => state.callRinging,
    () => store.setState({ isRingtoneSilenced: false }),
  );

  const sendKey = (keyEvent, keyName) => routeKeyEvent({ store, events, engine }, keyEvent, keyName);

  /** The engine sees exactly the given delays, because its clock moves only in steps until the sequence ends. */
  async function sendKeySequence(steps) {
    await engine.startEngine();
    try {
      for (const { delayMs = 0, keyEvent, buttonId } of steps) {
        await engine.stepClock(delayMs);
        await waitForTimeout(delayMs);
        sendKey(keyEvent, buttonId);
      }
    } finally {
      engine.resumeClock();
    }
  }

  if (store.getState().shouldStartEngine) engine.startEngine();
  return { store, events, sendKey, sendKeySequence, waitUntilIdle: engine.waitUntilIdle };
}
