import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';

/** `status` holds the permissions and capabilities of the phone. It is null until the first successful read. */
export function createDeviceStore(permissionService, { onSettingsResult, onDeactivationResult }) {
  let latestRequestId = 0;

  async function awaitScreenRequest(request) {
    const { ok } = await request;
    onSettingsResult(ok);
    return ok;
  }

  return createStore((set, get) => ({
    status: null,
    hasLoadFailed: false,
    isAppActive: true,

    async refreshStatus() {
      const requestId = ++latestRequestId;
      const status = await permissionService.getStatus().catch(() => null);
      if (requestId !== latestRequestId) return;
      if (status === null) set({ hasLoadFailed: get().status === null });
      else if (!isEqual(status, get().status)) set({ status, hasLoadFailed: false });
    },

    /** Resolves to whether the system screen opened. */
    async requestPermission(permissionId) {
      const isOpened = await awaitScreenRequest(permissionService.requestPermission(permissionId));
      await get().refreshStatus();
      return isOpened;
    },

    openSettings: (screenId) => awaitScreenRequest(permissionService.openSettings(screenId)),

    async deactivateDeviceAdmin() {
      const { ok } = await permissionService.deactivateDeviceAdmin();
      onDeactivationResult(ok);
      await get().refreshStatus();
    },
  }));
}
