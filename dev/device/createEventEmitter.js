export function createEventEmitter() {
  const target = new EventTarget();
  return {
    emit: (eventName, detail) => target.dispatchEvent(new CustomEvent(eventName, { detail })),
    subscribe(eventName, listener) {
      const forwardEvent = (event) => listener(event.detail);
      target.addEventListener(eventName, forwardEvent);
      return () => target.removeEventListener(eventName, forwardEvent);
    },
  };
}
