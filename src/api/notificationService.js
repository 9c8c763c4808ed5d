import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { isPermissionGranted, isServiceRunning } from '../utils/permissions';
import { applyPreferredLanguage, i18n } from '../utils/text/i18n';
import { toResult } from './toResult';

/** The key of the Headless JS task that PermissionNotificationService.kt starts. */
export const PERMISSION_NOTIFICATION_TASK = 'RebuttonPermissionNotification';

// Each permission has at most one notification, whose ID is the permission ID.
const PERMISSION_IDS = ['accessibility', 'deviceAdmin', 'notificationPolicy', 'writeSettings'];

async function displayNotification(permissionId) {
  const channelId = await notifee.createChannel({
    id: 'permissions',
    name: i18n.t('notifications.channelName'),
    // A heads-up notification is the only response that the user gets to the failed button press.
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  const isPersistent = permissionId === 'accessibility';
  await notifee.displayNotification({
    id: permissionId,
    title: i18n.t(`notifications.${permissionId}.title`),
    body: i18n.t(`notifications.${permissionId}.body`),
    android: {
      channelId,
      smallIcon: 'ic_mark',
      importance: AndroidImportance.HIGH,
      ongoing: isPersistent,
      autoCancel: !isPersistent,
      // Each status read posts the persistent notification again.
      onlyAlertOnce: isPersistent,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

/** Posts and cancels the notifications about missing permissions, and reports taps on them. */
export function createNotificationService(permissionService, localeService) {
  const openListeners = new Set();
  // A tap can start JavaScript before the app has subscribed.
  let pendingPermissionId = null;
  let hasReadInitialNotification = false;

  function reportOpen(notification) {
    if (!PERMISSION_IDS.includes(notification?.id)) return;
    pendingPermissionId = openListeners.size === 0 ? notification.id : null;
    openListeners.forEach((listener) => listener(notification.id));
  }

  async function receiveEvent({ type, detail }) {
    if (type === EventType.PRESS) reportOpen(detail.notification);
  }

  // The activity keeps its launch intent, so a second read would report the same tap again.
  async function readInitialNotificationOnce() {
    if (hasReadInitialNotification) return;
    hasReadInitialNotification = true;
    const { initial } = await toResult(notifee.getInitialNotification(), { valueKey: 'initial' });
    reportOpen(initial?.notification);
  }

  function subscribeToOpen(listener) {
    openListeners.add(listener);
    reportOpen({ id: pendingPermissionId });
    readInitialNotificationOnce();
    return () => {
      openListeners.delete(listener);
    };
  }

  async function isGrantedNow(permissionId) {
    return isPermissionGranted(await permissionService.getStatus(), permissionId);
  }

  /**
   * The Headless JS task. The service can bind while JavaScript starts and while the notification is posted, when it
   * finds nothing to cancel, so the status is read before and after.
   */
  async function updateNotification({ permissionId }) {
    applyPreferredLanguage(localeService);
    if (!(await isGrantedNow(permissionId))) await displayNotification(permissionId);
    if (await isGrantedNow(permissionId)) await notifee.cancelDisplayedNotification(permissionId);
  }

  /** Cancels the obsolete notifications, and posts the accessibility one if a remapped button cannot work. */
  async function syncWithStatus(status, isAnythingRemapped) {
    const grantedIds = PERMISSION_IDS.filter((permissionId) => isPermissionGranted(status, permissionId));
    await Promise.all(grantedIds.map((permissionId) => toResult(notifee.cancelDisplayedNotification(permissionId))));
    if (isAnythingRemapped && !isServiceRunning(status)) {
      await toResult(updateNotification({ permissionId: 'accessibility' }));
    }
  }

  notifee.onForegroundEvent(receiveEvent);
  return { subscribeToOpen, syncWithStatus, receiveEvent, updateNotification };
}
