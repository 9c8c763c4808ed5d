import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

/** Reads the installed apps and the shortcuts that they offer. */
export function createPackageService() {
  const { RebuttonPackages } = NativeModules;
  return {
    listApps: () => toResult(RebuttonPackages.listApps(), { valueKey: 'apps' }),
    findMissingPackages: (packageNames) =>
      toResult(RebuttonPackages.findMissingPackages(packageNames), { valueKey: 'packageNames' }),
    listShortcutProviders: () => toResult(RebuttonPackages.listShortcutProviders(), { valueKey: 'providers' }),
    createShortcut: (providerId) =>
      toResult(RebuttonPackages.createShortcut(providerId), {
        valueKey: 'shortcut',
        reasons: ['canceled', 'empty'],
        defaultReason: 'unsupported',
      }),
    subscribe: (listener) => subscribeToNativeEvent('rebutton.packagesChanged', () => listener()),
  };
}
