import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { createPermissionService } from '../../src/api/permissionService';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

jest.mock('react-native-device-info', () => ({
  hasSystemFeature: async (feature) => feature === 'android.hardware.camera.flash',
}));

function setUpService({ apiLevel = 36, promptResult = 'granted', nativeStatus = {}, nativeMethods } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const showPrompt = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(promptResult);
  const { openSettings } = installNativeModule('RebuttonPermissions', {
    getStatus: async () => JSON.stringify({ notifications: false, ...nativeStatus }),
    openSettings: jest.fn(async () => null),
    ...nativeMethods,
  });
  return { service: createPermissionService(), showPrompt, openSettings };
}

afterEach(() => jest.restoreAllMocks());

test('the status combines the grants, the hardware features and the API level', async () => {
  const { service } = setUpService({ apiLevel: 34, nativeStatus: { accessibility: 'running' } });

  expect(await service.getStatus()).toEqual({
    accessibility: 'running',
    notifications: false,
    hasFlash: true,
    hasTelephony: false,
    apiLevel: 34,
  });
});

test.each(['accessibility', 'deviceAdmin', 'notificationPolicy', 'writeSettings'])(
  'requesting %s opens its settings screen',
  async (permissionId) => {
    const { service, openSettings } = setUpService();

    expect(await service.requestPermission(permissionId)).toEqual({ ok: true });
    expect(openSettings).toHaveBeenCalledWith(permissionId);
  },
);

test('a missing settings screen is a return value', async () => {
  const { service } = setUpService({ nativeMethods: { openSettings: createRejectingMethod('failed') } });

  expect(await service.openSettings('battery')).toEqual({ ok: false });
});

test('requesting notifications shows the prompt of Android', async () => {
  const { service, showPrompt } = setUpService();

  await service.requestPermission('notifications');

  expect(showPrompt).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
});

test.each(['granted', 'denied'])('a notification prompt that ends as %s opens no settings', async (promptResult) => {
  const { service, openSettings } = setUpService({ promptResult });

  expect(await service.requestPermission('notifications')).toEqual({ ok: true });
  expect(openSettings).not.toHaveBeenCalled();
});

test.each([
  ['the prompt can no longer be shown', { promptResult: 'never_ask_again' }],
  ['Android has no prompt', { apiLevel: 32 }],
  ['they are already allowed', { nativeStatus: { notifications: true } }],
])('requesting notifications opens settings when %s', async (_, options) => {
  const { service, openSettings } = setUpService(options);

  await service.requestPermission('notifications');

  expect(openSettings).toHaveBeenCalledWith('notifications');
});

test('a failed device admin deactivation is a return value', async () => {
  const { service } = setUpService({ nativeMethods: { deactivateDeviceAdmin: createRejectingMethod('failed') } });

  expect(await service.deactivateDeviceAdmin()).toEqual({ ok: false });
});

test('reports a status change', () => {
  const listener = jest.fn();
  setUpService().service.subscribe(listener);

  DeviceEventEmitter.emit('rebutton.statusChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
