import { createEmitter } from './createEmitter';
import { createGate } from './createGate';

export class FakePackageService {
  isFailing = false;
  listGate = createGate();
  shortcutResult = { ok: false, reason: 'canceled' };
  requestedProviderIds = [];
  #changes = createEmitter();

  constructor(apps, providers) {
    this.apps = apps;
    this.providers = providers;
  }

  async listApps() {
    await this.listGate.waitUntilOpen();
    return this.isFailing ? { ok: false } : { ok: true, apps: this.apps };
  }

  async listShortcutProviders() {
    await this.listGate.waitUntilOpen();
    return this.isFailing ? { ok: false } : { ok: true, providers: this.providers };
  }

  async findMissingPackages(packageNames) {
    if (this.isFailing) return { ok: false };
    const isMissing = (packageName) => !this.apps.some((app) => app.packageName === packageName);
    return { ok: true, packageNames: packageNames.filter(isMissing) };
  }

  async createShortcut(providerId) {
    this.requestedProviderIds.push(providerId);
    return this.shortcutResult;
  }

  subscribe(listener) {
    return this.#changes.subscribe(listener);
  }

  emitApps(apps) {
    this.apps = apps;
    this.#changes.emit();
  }
}
