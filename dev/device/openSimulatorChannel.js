import { createEventEmitter } from './createEventEmitter';

/** Opens the page's WebSocket to dev/server/simulatorPlugin.mjs. Each message is `{ eventName, payload }`. */
export function openSimulatorChannel() {
  const socket = new WebSocket(`ws://${window.location.host}/simulator`);
  const opening = new Promise((resolve) => socket.addEventListener('open', resolve));
  const events = createEventEmitter();

  socket.addEventListener('message', ({ data }) => {
    const { eventName, payload } = JSON.parse(data);
    events.emit(eventName, payload);
  });
  socket.addEventListener('close', () => events.emit('simulator:failure', { message: 'The server has disconnected.' }));

  return {
    send: (eventName, payload) => opening.then(() => socket.send(JSON.stringify({ eventName, payload }))),
    on: events.subscribe,
  };
}
