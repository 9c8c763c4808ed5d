import { BackHandler } from 'react-native';
import { LAUNCHER_PACKAGE } from '../device/deviceStore';

/** Replaces react-native-web's BackHandler, which only logs an error. As on Android, the newest handler runs first. */
export function installBackHandler({ store, events }) {
  let handlers = [];

  BackHandler.exitApp = () => store.setState({ foregroundPackage: LAUNCHER_PACKAGE });
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers = [handler, ...handlers];
    return {
      remove() {
        handlers = handlers.filter((candidate) => candidate !== handler);
      },
    };
  };

  events.subscribe('backPress', () => {
    if (!handlers.some((handler) => handler())) BackHandler.exitApp();
  });
}
