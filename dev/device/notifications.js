import { ACTIONS } from '../../src/utils/configuration/actionCatalog';
import { appendLog, isAppActive } from './deviceStore';

const TOAST_DURATION_MS = 3500;

let toastTimer;

export function postNotification(store, permissionId) {
  const { notifications, postedNotifications } = store.getState();
  if (!notifications) {
    appendLog(store, `notification ${permissionId} hidden: notifications are not allowed`);
  } else if (!postedNotifications.includes(permissionId)) {
    store.setState({ postedNotifications: [...postedNotifications, permissionId] });
  }
}

export function cancelNotification(store, permissionId) {
  store.setState(({ postedNotifications }) => ({
    postedNotifications: postedNotifications.filter((postedId) => postedId !== permissionId),
  }));
}

function showToast(store, toast) {
  const state = store.getState();
  // Android suppresses the toast of a background app that may not post notifications.
  if (!state.notifications && !isAppActive(state)) {
    appendLog(store, `toast "${toast}" hidden: notifications are not allowed`);
    return;
  }
  store.setState({ toast });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
}

export function showActionFailure(store, actionType, reason) {
  if (reason === 'not_installed') showToast(store, 'App not installed');
  if (reason === 'permission_missing') postNotification(store, ACTIONS[actionType].permissionId);
}
