import { DeviceEventEmitter } from 'react-native';
import { createConfigStore } from '../../src/api/configStore';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

function createStore(nativeMethods) {
  installNativeModule('RebuttonConfig', nativeMethods);
  return createConfigStore();
}

test('loads the stored text', async () => {
  expect(await createStore({ load: async () => '{}' }).load()).toEqual({ ok: true, text: '{}' });
});

test('loads null when nothing is stored', async () => {
  expect(await createStore({ load: async () => null }).load()).toEqual({ ok: true, text: null });
});

test('a failed read differs from an empty store', async () => {
  expect(await createStore({ load: createRejectingMethod('failed') }).load()).toEqual({ ok: false });
});

test('saves the text unchanged', async () => {
  const save = jest.fn(async () => null);

  expect(await createStore({ save }).save('{"label":"Café"}', true)).toEqual({ ok: true });
  expect(save).toHaveBeenCalledWith('{"label":"Café"}', true);
});

test('a failed save is a return value', async () => {
  expect(await createStore({ save: createRejectingMethod('failed') }).save('{}')).toEqual({ ok: false });
});

test('a reset passes on the rejected text', async () => {
  const reset = jest.fn(async () => null);

  expect(await createStore({ reset }).reset('corrupt')).toEqual({ ok: true });
  expect(reset).toHaveBeenCalledWith('corrupt');
});

test('reports changes, without arguments, until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createStore({}).subscribe(listener);

  DeviceEventEmitter.emit('rebutton.configChanged', null);
  unsubscribe();
  DeviceEventEmitter.emit('rebutton.configChanged', null);

  expect(listener.mock.calls).toEqual([[]]);
});
