import { INITIAL_ENGINE_STATE, listChangeLines, START_LINES } from './engineInput';
import { handleOutputLine } from './engineOutput';

/** Links the device to a simulator behind `channel`, and keeps that informed of the device's state. */
export function connectEngine({ store, events }, channel) {
  const queuedLines = [...START_LINES];
  let engineState = INITIAL_ENGINE_STATE;
  let requestCount = 0;

  function sendLines(lines) {
    queuedLines.push(...lines);
    if (store.getState().engineStatus !== 'ready') return;
    for (const line of queuedLines.splice(0)) channel.send('simulator:input', { line });
  }

  const sendLine = (line) => sendLines([line]);

  function sendStateChanges() {
    // Another subscriber may have changed the state again, so a listener's arguments can be outdated.
    const state = store.getState();
    sendLines(listChangeLines(state, engineState));
    engineState = state;
  }

  sendStateChanges();
  store.subscribe(sendStateChanges);
  events.subscribe('keyLearningRequest', (isOn) => sendLine(isOn ? 'start_key_learning' : 'stop_key_learning'));
  events.subscribe('screenOffCheckRequest', (isOn) =>
    sendLine(isOn ? 'start_screen_off_check' : 'stop_screen_off_check'),
  );

  const startResult = new Promise((resolve) => {
    channel.on('simulator:output', ({ line }) => {
      if (line === 'ready') resolve(store.setState({ engineStatus: 'ready' }));
      else handleOutputLine({ store, events }, line);
    });
    channel.on('simulator:failure', ({ message }) => {
      resolve(store.setState({ engineStatus: 'failed', engineFailure: message }));
    });
  });

  /** Resolves once the simulator is ready or has failed. Only the first call starts it. */
  function startEngine() {
    if (store.getState().engineStatus === 'stopped') {
      store.setState({ engineStatus: 'starting' });
      channel.send('simulator:start');
    }
    return startResult;
  }

  /** Sends `command` with a token, and resolves when the simulator returns that token. */
  async function sendRequest(command) {
    await startEngine();
    const { engineFailure } = store.getState();
    if (engineFailure) throw new Error(`The engine is not available: ${engineFailure}`);
    const token = ++requestCount;
    return new Promise((resolve) => {
      const unsubscribe = events.subscribe(`response ${token}`, () => {
        unsubscribe();
        resolve();
      });
      sendLine(`${command} ${token}`);
    });
  }

  return {
    startEngine,
    sendLine,
    waitUntilIdle: () => sendRequest('sync'),
    stepClock: (durationMs) => sendRequest(`step_clock ${Math.round(durationMs)}`),
    resumeClock: () => sendLine('resume_clock'),
  };
}
