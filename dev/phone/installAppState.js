import { isAppActive } from '../device/deviceStore';

/** Makes AppState follow the simulated device. react-native-web derives it from the document's visibility. */
export function installAppState({ store }) {
  Object.defineProperty(document, 'visibilityState', {
    get: () => (isAppActive(store.getState()) ? 'visible' : 'hidden'),
  });
  store.subscribe(isAppActive, () => document.dispatchEvent(new Event('visibilitychange')));
}
