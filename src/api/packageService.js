import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

/** Reads the installed apps and the shortcuts that they offer. */
export function createPackageService() {
  const { RebuttonPackages } = NativeModules;
  return {
    listApps: () => toResult(RebuttonPackages.listApps().then(JSON.parse), { valueKey: 'apps' }),
    findMissingPackages: (packageNames) =>
      toResult(RebuttonPackages.findMissingPackages(packageNames), { valueKey: 'packageNames' }),
    listShortcutProviders: () =>
      toResult(RebuttonPackages.listShortcutProviders().then(JSON.parse), { valueKey: 'providers' }),
    createShortcut: (providerId) =>
      toResult(RebuttonPackages.createShortcut(providerId).then(JSON.parse), {
        valueKey: 'shortcut',
        reasons: ['canceled', 'empty'],
        defaultReason: 'unsupported',
      }),
    subscribe: (listener) => subscribeToNativeEvent('rebutton.packagesChanged', listener),
  };
}
