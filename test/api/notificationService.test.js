import notifee, { EventType } from '@notifee/react-native';
import { createNotificationService } from '../../src/api/notificationService';
import de from '../../src/utils/text/locales/de.json';
import en from '../../src/utils/text/locales/en.json';
import { FakeLocaleService } from '../support/fakes/FakeLocaleService';
import { waitForPendingPromises } from './nativeFakes';

// notifee's own mock has the library's constants and spies in place of its methods.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTHING_GRANTED = { accessibility: 'off', deviceAdmin: false, notificationPolicy: false, writeSettings: false };

function createService(status = NOTHING_GRANTED, languageTags = ['en-US']) {
  return createNotificationService({ getStatus: async () => status }, new FakeLocaleService(languageTags));
}

function createEvent(type, notificationId) {
  return { type, detail: { notification: { id: notificationId } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('the Headless JS task', () => {
  test.each(Object.keys(NOTHING_GRANTED))('posts the translated notification for missing %s', async (permissionId) => {
    await createService().updateNotification({ permissionId });

    const { title, body } = en.notifications[permissionId];
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: permissionId, title, body }),
    );
  });

  test('posts in the language that the user prefers now', async () => {
    await createService(NOTHING_GRANTED, ['de-DE']).updateNotification({ permissionId: 'deviceAdmin' });

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(de.notifications.deviceAdmin));
  });

  test.each([
    ['accessibility', { ongoing: true, autoCancel: false, onlyAlertOnce: true }],
    ['deviceAdmin', { ongoing: false, autoCancel: true }],
  ])('posts the %s notification with %j', async (permissionId, expectedOptions) => {
    await createService().updateNotification({ permissionId });

    expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject(expectedOptions);
  });

  test('cancels the notification when the permission has returned', async () => {
    const service = createService({ ...NOTHING_GRANTED, accessibility: 'running' });

    await service.updateNotification({ permissionId: 'accessibility' });

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('accessibility');
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('a status read cancels only the notifications of granted permissions', async () => {
  await createService().syncWithStatus({ ...NOTHING_GRANTED, deviceAdmin: true });

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['deviceAdmin']]);
});

describe('a status read', () => {
  test.each(['off', 'stalled'])('posts a notification if the service is %s and a button is remapped', async (state) => {
    const status = { ...NOTHING_GRANTED, accessibility: state };

    await createService(status).syncWithStatus(status, true);

    expect(notifee.displayNotification.mock.calls).toEqual([[expect.objectContaining({ id: 'accessibility' })]]);
  });

  test.each([
    ['nothing is remapped', 'off', false],
    ['the service runs', 'running', true],
  ])('posts nothing if %s', async (_, accessibility, isAnythingRemapped) => {
    const status = { ...NOTHING_GRANTED, accessibility };

    await createService(status).syncWithStatus(status, isAnythingRemapped);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('leaves no notification if the service binds while it is posted', async () => {
    const status = { ...NOTHING_GRANTED, accessibility: 'stalled' };
    notifee.displayNotification.mockImplementationOnce(async () => {
      status.accessibility = 'running';
    });

    await createService(status).syncWithStatus(status, true);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['accessibility']]);
  });
});

describe('a tap', () => {
  test('is reported while the app is in the foreground', () => {
    const listener = jest.fn();
    createService().subscribeToOpen(listener);

    const [receiveForegroundEvent] = notifee.onForegroundEvent.mock.calls[0];
    receiveForegroundEvent(createEvent(EventType.PRESS, 'deviceAdmin'));

    expect(listener.mock.calls).toEqual([['deviceAdmin']]);
  });

  test('is kept for the first subscriber only', async () => {
    const service = createService();
    const listener = jest.fn();
    await service.receiveEvent(createEvent(EventType.PRESS, 'writeSettings'));

    const unsubscribe = service.subscribeToOpen(listener);
    unsubscribe();
    service.subscribeToOpen(listener);

    expect(listener.mock.calls).toEqual([['writeSettings']]);
  });

  test('that launched the app is reported once', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'accessibility' } });
    const service = createService();
    const listener = jest.fn();

    const unsubscribe = service.subscribeToOpen(listener);
    await waitForPendingPromises();
    unsubscribe();
    service.subscribeToOpen(listener);
    await waitForPendingPromises();

    expect(listener.mock.calls).toEqual([['accessibility']]);
  });
});

test('a dismissed notification opens nothing', async () => {
  const service = createService();
  const listener = jest.fn();
  service.subscribeToOpen(listener);

  await service.receiveEvent(createEvent(EventType.DISMISSED, 'deviceAdmin'));

  expect(listener).not.toHaveBeenCalled();
});
