import { DeviceEventEmitter } from 'react-native';
import { createNativeConfigStore } from '../../src/api/configStore';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

function createStore(nativeMethods) {
  installNativeModule('RebuttonConfig', nativeMethods);
  return createNativeConfigStore();
}

test('a failed read differs from an empty store', async () => {
  expect(await createStore({ load: createRejectingMethod('failed') }).load()).toEqual({ ok: false });
});

test('a failed save is a return value', async () => {
  expect(await createStore({ save: createRejectingMethod('failed') }).save({ text: '{}' })).toEqual({ ok: false });
});

test('reports no change after the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createStore({}).subscribe(listener);

  DeviceEventEmitter.emit('rebutton.configChanged', null);
  unsubscribe();
  DeviceEventEmitter.emit('rebutton.configChanged', null);

  expect(listener).toHaveBeenCalledTimes(1);
});
