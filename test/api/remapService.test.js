import { DeviceEventEmitter } from 'react-native';
import { createRemapService } from '../../src/api/remapService';
import { installNativeModule } from './nativeFakes';

let nativeModule;
let service;

beforeEach(() => {
  nativeModule = installNativeModule('RebuttonRemap', { setTestPadOpen: jest.fn(), setKeyDetectionButton: jest.fn() });
  service = createRemapService();
});

afterEach(() => DeviceEventEmitter.removeAllListeners());

test('opens the Test Pad in native code', () => {
  service.setTestPadOpen(true);

  expect(nativeModule.setTestPadOpen).toHaveBeenCalledWith(true);
});

test('null ends the key detection check', () => {
  service.setKeyDetectionButton(null);

  expect(nativeModule.setKeyDetectionButton).toHaveBeenCalledWith(null);
});

test('delivers a press event', () => {
  const press = { buttonId: 'volume_down', gesture: 'long', durationMs: 612, foregroundPackage: '', timestamp: 1000 };
  const listener = jest.fn();
  service.subscribeToPresses(listener);

  DeviceEventEmitter.emit('rebutton.pressReported', press);

  expect(listener).toHaveBeenCalledWith(press);
});

test('delivers the detected button', () => {
  const listener = jest.fn();
  service.subscribeToKeyDetection(listener);

  DeviceEventEmitter.emit('rebutton.keyDetected', 'back');

  expect(listener).toHaveBeenCalledWith('back');
});
