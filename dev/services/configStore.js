/** The field of the device state that holds each storage key. */
const STATE_FIELDS = { text: 'configText', mappingEnabled: 'mappingEnabled', rejectedText: 'rejectedConfigText' };

export function createPreviewConfigStore({ store, events }) {
  return {
    async load() {
      const { configText, mappingEnabled, rejectedConfigText } = store.getState();
      return { ok: true, text: configText, mappingEnabled, rejectedText: rejectedConfigText };
    },
    async save(changes) {
      const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
      store.setState(Object.fromEntries(definedEntries.map(([key, value]) => [STATE_FIELDS[key], value])));
      return { ok: true };
    },
    subscribe: (listener) => events.subscribe('configChange', () => listener()),
  };
}
