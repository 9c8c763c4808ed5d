import { DeviceEventEmitter } from 'react-native';
import { createPackageService } from '../../src/api/packageService';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

const MAPS = { packageName: 'com.example.maps', label: 'Maps', iconUri: 'file:///cache/maps.png' };

function createService(nativeMethods) {
  installNativeModule('RebuttonPackages', nativeMethods);
  return createPackageService();
}

test('lists the apps', async () => {
  expect(await createService({ listApps: async () => [MAPS] }).listApps()).toEqual({ ok: true, apps: [MAPS] });
});

test('a failed app query is a return value', async () => {
  expect(await createService({ listApps: createRejectingMethod('failed') }).listApps()).toEqual({ ok: false });
});

test('finds the missing packages', async () => {
  const service = createService({
    findMissingPackages: async (packageNames) => packageNames.filter((name) => name !== MAPS.packageName),
  });

  const result = await service.findMissingPackages([MAPS.packageName, 'com.example.game']);

  expect(result).toEqual({ ok: true, packageNames: ['com.example.game'] });
});

test('lists the shortcut providers', async () => {
  const providers = [{ ...MAPS, providerId: 'com.example.maps/.Route', appLabel: 'Maps' }];
  const service = createService({ listShortcutProviders: async () => providers });

  expect(await service.listShortcutProviders()).toEqual({ ok: true, providers });
});

test('returns the shortcut that the provider created', async () => {
  const service = createService({ createShortcut: async (providerId) => ({ shortcutId: providerId }) });

  const result = await service.createShortcut('com.example.maps/.Route');

  expect(result).toEqual({ ok: true, shortcut: { shortcutId: 'com.example.maps/.Route' } });
});

test.each([
  ['canceled', 'canceled'],
  ['empty', 'empty'],
  ['unsupported', 'unsupported'],
  ['failed', 'unsupported'],
])('a shortcut rejected with code %s has the reason %s', async (code, reason) => {
  const service = createService({ createShortcut: createRejectingMethod(code) });

  expect(await service.createShortcut('com.example.maps/.Route')).toEqual({ ok: false, reason });
});

test('reports a package change', () => {
  const listener = jest.fn();
  createService({}).subscribe(listener);

  DeviceEventEmitter.emit('rebutton.packagesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
