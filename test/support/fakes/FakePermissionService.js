import { createEmitter } from './createEmitter';
import { createGate } from './createGate';

const DEFAULT_STATUS = {
  accessibility: 'running',
  deviceAdmin: true,
  notificationPolicy: true,
  notifications: true,
  writeSettings: true,
  hasFlash: true,
  hasTelephony: true,
  hasAllAppsAction: true,
  isHeadsetConnected: true,
  isAdvancedProtectionOn: false,
  apiLevel: 33,
  seenButtonIds: [],
};

export class FakePermissionService {
  openedScreenIds = [];
  hasSettingsScreens = true;
  shouldFailStatus = false;
  canDeactivateAdmin = true;
  statusGate = createGate();
  #status;
  #changes = createEmitter();

  constructor(status) {
    this.#status = { ...DEFAULT_STATUS, ...status };
  }

  async getStatus() {
    if (this.shouldFailStatus) throw new Error('getStatus failed because shouldFailStatus is set');
    const status = this.#status;
    await this.statusGate.waitUntilOpen();
    return status;
  }

  subscribe(listener) {
    return this.#changes.subscribe(listener);
  }

  requestPermission(permissionId) {
    return this.openSettings(permissionId);
  }

  async openSettings(screenId) {
    if (this.hasSettingsScreens) this.openedScreenIds.push(screenId);
    return { ok: this.hasSettingsScreens };
  }

  async deactivateDeviceAdmin() {
    if (this.canDeactivateAdmin) this.emitStatus({ deviceAdmin: false });
    return { ok: this.canDeactivateAdmin };
  }

  /** Changes the status with no event, as most system settings do. */
  setStatus(status) {
    this.#status = { ...this.#status, ...status };
  }

  emitStatus(status) {
    this.setStatus(status);
    this.#changes.emit();
  }
}
