import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import Dialog from 'react-native-dialog';
import { PERMISSION_NOTIFICATION_TASK } from '../../src/api/notificationService';
import App from '../../src/App';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
require('../../index');

function createRootElement() {
  const [, getRoot] = registerComponent.mock.calls[0];
  return getRoot()();
}

test('the root component is the app with the native dialog', () => {
  const { type, props } = createRootElement();

  expect(type).toBe(App);
  expect(props.DialogContainer).toBe(Dialog.Container);
});

test('the app receives every service', () => {
  expect(Object.keys(createRootElement().props.services)).toEqual([
    'appInfo',
    'backupService',
    'configStore',
    'localeService',
    'notificationService',
    'packageService',
    'permissionService',
    'remapService',
    'telemetry',
  ]);
});

test('the Headless JS task updates the notification', () => {
  const [, getTask] = registerHeadlessTask.mock.calls.find(([taskKey]) => taskKey === PERMISSION_NOTIFICATION_TASK);

  expect(getTask()).toBe(createRootElement().props.services.notificationService.updateNotification);
});

test('background notification events reach the service that the app subscribes to', () => {
  const { notificationService } = createRootElement().props.services;

  expect(notifee.onBackgroundEvent).toHaveBeenCalledWith(notificationService.receiveEvent);
});
