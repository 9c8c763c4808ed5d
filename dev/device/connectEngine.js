import { INITIAL_ENGINE_STATE, listChangeLines } from './engineInput';
import { handleOutputLine } from './engineOutput';

/** Asks the dev server for a simulator, and keeps it informed of the device's state. */
export function connectEngine({ store, events }) {
  const channel = import.meta.hot;
  const sendLine = (line) => channel.send('simulator:input', { line });
  let engineState = INITIAL_ENGINE_STATE;

  store.subscribe(() => {
    // Another subscriber may have changed the state again, so the listener's arguments can be outdated.
    const state = store.getState();
    if (state.engineStatus !== 'ready') return;
    listChangeLines(state, engineState).forEach(sendLine);
    engineState = state;
  });

  channel.on('simulator:output', ({ line }) => {
    if (line === 'ready') store.setState({ engineStatus: 'ready' });
    else handleOutputLine({ store, events }, line);
  });
  channel.on('simulator:failure', ({ message }) => store.setState({ engineStatus: 'failed', engineFailure: message }));
  channel.send('simulator:start');

  /** Resolves once the engine has processed all earlier input and has no pending deadline. */
  async function waitUntilIdle() {
    const { engineStatus } = store.getState();
    if (engineStatus !== 'ready') throw new Error(`Expected engineStatus "ready", but it is "${engineStatus}"`);
    const token = crypto.randomUUID();
    return new Promise((resolve) => {
      const unsubscribe = events.subscribe(`idle ${token}`, () => {
        unsubscribe();
        resolve();
      });
      sendLine(`sync ${token}`);
    });
  }

  return { sendLine, waitUntilIdle };
}
