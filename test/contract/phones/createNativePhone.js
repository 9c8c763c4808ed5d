import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createServices } from '../../../src/api/createServices';

const MODULE_NAMES = ['RebuttonConfig', 'RebuttonPackages', 'RebuttonPermissions', 'RebuttonRemap'];
const KEY_CODES = { back: 4, volume_up: 24 };

/** src/api over the engine's bridge package, which `simulator` runs in place of android/app. */
export async function createNativePhone({ callMethod }) {
  await callMethod('reset');
  for (const moduleName of MODULE_NAMES) {
    const createMethod = (_, methodName) => callMethod.bind(null, `${moduleName}.${methodName}`);
    NativeModules[moduleName] = new Proxy({}, { get: createMethod });
  }
  return {
    services: createServices(),
    tapButton: (buttonId) => callMethod('phone.tapKey', KEY_CODES[buttonId], 0),
    tapUnnamedKey: () => callMethod('phone.tapKey', 0, 250),
    tapShutter: () => callMethod('phone.tapExternalKey', KEY_CODES.volume_up, 'a3f1', 'Shutter'),
    tapOnScreenHome: () => callMethod('phone.closeSystemDialogs', 'homekey'),
    tapVolumeUpScreenOff: () => callMethod('phone.tapVolumeUpScreenOff'),
    tapTile: () => callMethod('phone.tapTile'),
    pauseActivity: () => callMethod('phone.pauseActivity'),
    revokePermission: (permissionId) => callMethod('phone.revokePermission', permissionId),
    close: () => DeviceEventEmitter.removeAllListeners(),
  };
}
