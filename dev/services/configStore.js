export function createConfigStore({ store, events }) {
  return {
    load: async () => ({ ok: true, text: store.getState().configText }),
    async save(configText) {
      store.setState({ configText });
      return { ok: true };
    },
    async reset(rejectedConfigText) {
      store.setState({ configText: null, rejectedConfigText });
      return { ok: true };
    },
    subscribe: (listener) => events.subscribe('configChange', () => listener()),
  };
}
