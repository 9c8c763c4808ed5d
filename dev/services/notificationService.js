import { isPermissionGranted } from '../../src/utils/permissions';
import { cancelNotification, postNotification } from '../device/notifications';

export function createNotificationService({ store, events }) {
  return {
    subscribeToOpen: (listener) => events.subscribe('notificationOpen', listener),
    syncWithStatus(status, isAnythingRemapped) {
      for (const permissionId of store.getState().postedNotifications) {
        if (isPermissionGranted(status, permissionId)) cancelNotification(store, permissionId);
      }
      if (isAnythingRemapped && status.accessibility !== 'running') postNotification(store, 'accessibility');
    },
  };
}
