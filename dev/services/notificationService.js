import { cancelNotification } from '../device/notifications';

function isGranted(status, permissionId) {
  return permissionId === 'accessibility' ? status.accessibility !== 'off' : status[permissionId];
}

export function createNotificationService({ store, events }) {
  return {
    subscribeToOpen: (listener) => events.subscribe('notificationOpen', listener),
    syncWithStatus(status) {
      for (const permissionId of store.getState().postedNotifications) {
        if (isGranted(status, permissionId)) cancelNotification(store, permissionId);
      }
    },
  };
}
