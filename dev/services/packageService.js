import { shallow } from 'zustand/shallow';

export function createPackageService({ store }) {
  const isInstalled = ({ packageName }) => !store.getState().uninstalledPackages.includes(packageName);
  const listInstalledApps = () => store.getState().apps.filter(isInstalled);

  return {
    listApps: async () => ({ ok: true, apps: listInstalledApps() }),
    async findMissingPackages(packageNames) {
      const installedPackages = new Set(listInstalledApps().map((app) => app.packageName));
      return { ok: true, packageNames: packageNames.filter((packageName) => !installedPackages.has(packageName)) };
    },
    listShortcutProviders: async () => ({
      ok: true,
      providers: store.getState().shortcutProviders.filter(isInstalled),
    }),
    async createShortcut(providerId) {
      const provider = store.getState().shortcutProviders.find((candidate) => candidate.providerId === providerId);
      if (provider.failureReason) return { ok: false, reason: provider.failureReason };
      const { packageName, shortcutLabel: label } = provider;
      const intentUri = `intent:#Intent;action=android.intent.action.VIEW;package=${packageName};end`;
      return { ok: true, shortcut: { packageName, shortcutId: providerId, label, intentUri } };
    },
    subscribe: (listener) =>
      store.subscribe(
        (state) => [state.apps, state.uninstalledPackages],
        () => listener(),
        { equalityFn: shallow },
      ),
  };
}
