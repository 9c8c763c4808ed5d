import { DeviceEventEmitter } from 'react-native';
import { createPackageService } from '../../src/api/packageService';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

const MAPS = { packageName: 'com.example.maps', label: 'Maps', iconUri: 'file:///cache/maps.png' };

function createService(nativeMethods) {
  installNativeModule('RebuttonPackages', nativeMethods);
  return createPackageService();
}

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
