import { isPermissionGranted } from '../../src/utils/permissions';
import { cancelNotification } from '../device/notifications';

export function createNotificationService({ store, events }) {
  return {
    subscribeToOpen: (listener) => events.subscribe('notificationOpen', listener),
    syncWithStatus(status) {
      for (const permissionId of store.getState().postedNotifications) {
        if (isPermissionGranted(status, permissionId)) cancelNotification(store, permissionId);
      }
    },
  };
}
