import notifee from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createServices } from '../../src/api/createServices';
import { createNotificationService, PERMISSION_NOTIFICATION_TASK } from '../../src/api/notificationService';
import { ACTION_TYPES, ACTIONS } from '../../src/utils/configuration/actionCatalog';
import { createNativePhone } from './phones/createNativePhone';
import { defineServiceContract, METHOD_NAMES_BY_SERVICE } from './defineServiceContract';
import { startBridgeSimulator } from './phones/startBridgeSimulator';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0', hasSystemFeature: async () => true }));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

let simulator;

beforeAll(() => {
  simulator = startBridgeSimulator();
});

afterAll(() => simulator.stop());

async function readJson(methodName) {
  return JSON.parse(await simulator.callMethod(methodName));
}

defineServiceContract(() => createNativePhone(simulator));

test.each([
  ['homekey', 'home', [['home']]],
  ['recentapps', 'recents', [['recents']]],
  ['globalactions', 'home', []],
])('the broadcast reason %s after the pause of a check of %s reports %j', async (reason, buttonId, calls) => {
  const { services, pauseActivity } = await createNativePhone(simulator);
  const listener = jest.fn();
  services.remapService.subscribeToSystemNavigation(listener);
  services.remapService.setKeyDetectionButton(buttonId);

  await pauseActivity();
  await simulator.callMethod('phone.closeSystemDialogs', reason);

  expect(listener.mock.calls).toEqual(calls);
});

test('src/api has no method outside the contract, except the two that index.js registers', () => {
  const unlistedNames = Object.entries(createServices()).flatMap(([serviceName, service]) =>
    Object.keys(service).filter((name) => !METHOD_NAMES_BY_SERVICE[serviceName].includes(name)),
  );

  expect(unlistedNames).toEqual(['version', 'receiveEvent', 'updateNotification']);
});

test('the engine has the action types of the catalog, with the same permissions', async () => {
  const permissionIds = ACTION_TYPES.map((actionType) => [actionType, ACTIONS[actionType].permissionId ?? null]);

  expect(await readJson('engine.listActions')).toEqual(Object.fromEntries(permissionIds));
});

test('src/api subscribes to exactly the events of the engine', async () => {
  const addListener = jest.spyOn(DeviceEventEmitter, 'addListener');
  const { configStore, packageService, permissionService, remapService } = createServices();

  for (const service of [configStore, packageService, permissionService, remapService]) {
    for (const name of Object.keys(service).filter((key) => key.startsWith('subscribe'))) service[name](() => {});
  }

  const eventNames = addListener.mock.calls.map(([eventName]) => eventName);
  expect(eventNames.sort()).toEqual((await readJson('engine.listEventNames')).sort());
});

test('native code starts the Headless JS task that src/api names', async () => {
  expect(await simulator.callMethod('engine.getTaskKey')).toBe(PERMISSION_NOTIFICATION_TASK);
});

test('the Headless JS task posts the notification that its native argument names', async () => {
  const service = createNotificationService(
    { getStatus: async () => ({ accessibility: 'off' }) },
    { getLanguageTags: () => [] },
  );

  await service.updateNotification(await readJson('engine.getTaskData'));

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'accessibility' }));
});
