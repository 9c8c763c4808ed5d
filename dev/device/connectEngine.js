import { INITIAL_ENGINE_STATE, listChangeLines } from './engineInput';
import { handleOutputLine } from './engineOutput';

/** Links the device to a simulator on the dev server, and keeps that informed of the device's state. */
export function connectEngine({ store, events }) {
  const channel = import.meta.hot;
  const { promise: startResult, resolve: finishStart } = Promise.withResolvers();
  const queuedLines = [];
  let engineState = INITIAL_ENGINE_STATE;

  function flushLines() {
    if (store.getState().engineStatus !== 'ready') return;
    for (const line of queuedLines.splice(0)) channel.send('simulator:input', { line });
  }

  function sendLine(line) {
    queuedLines.push(line);
    flushLines();
  }

  store.subscribe(() => {
    // Another subscriber may have changed the state again, so the listener's arguments can be outdated.
    const state = store.getState();
    queuedLines.push(...listChangeLines(state, engineState));
    engineState = state;
    flushLines();
  });

  channel.on('simulator:output', ({ line }) => {
    if (line !== 'ready') return handleOutputLine({ store, events }, line);
    store.setState({ engineStatus: 'ready' });
    finishStart();
  });
  channel.on('simulator:failure', ({ message }) => {
    store.setState({ engineStatus: 'failed', engineFailure: message });
    finishStart();
  });

  /** Resolves once the simulator is ready or has failed. Only the first call starts it. */
  function startEngine() {
    if (store.getState().engineStatus === 'stopped') {
      store.setState({ engineStatus: 'starting' });
      channel.send('simulator:start');
    }
    return startResult;
  }

  /** Resolves once the engine has processed all earlier input and has no pending deadline. */
  async function waitUntilIdle() {
    await startEngine();
    const { engineFailure } = store.getState();
    if (engineFailure) throw new Error(`The engine is not available: ${engineFailure}`);
    const token = crypto.randomUUID();
    return new Promise((resolve) => {
      const unsubscribe = events.subscribe(`idle ${token}`, () => {
        unsubscribe();
        resolve();
      });
      sendLine(`sync ${token}`);
    });
  }

  return { startEngine, sendLine, waitUntilIdle };
}
