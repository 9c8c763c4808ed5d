export class FakeNotificationService {
  syncedStatus = null;
  #listener = null;
  #pendingPermissionId = null;

  subscribeToOpen(listener) {
    this.#listener = listener;
    this.deliverTap();
    return () => {
      this.#listener = null;
    };
  }

  syncWithStatus(status) {
    this.syncedStatus = status;
  }

  /** A tap before the subscription, such as the one that launched the app, is delivered on subscription. */
  tapNotification(permissionId) {
    this.#pendingPermissionId = permissionId;
    this.deliverTap();
  }

  deliverTap() {
    const permissionId = this.#pendingPermissionId;
    if (!permissionId || !this.#listener) return;
    this.#pendingPermissionId = null;
    this.#listener(permissionId);
  }
}
