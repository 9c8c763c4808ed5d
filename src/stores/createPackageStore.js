import { createStore } from 'zustand';

import { hasSameMembers } from '../utils/hasSameMembers';
import { sortByLabel } from '../utils/text/sortByLabel';

const LOADING = { loadState: 'loading', items: [] };
const FAILED = { loadState: 'failed', items: [] };

/** Holds what is installed. `apps` and `shortcutProviders` are { loadState, items }, with the items sorted by label. */
export function createPackageStore(packageService) {
  let latestRequestId = 0;

  return createStore((set, get) => {
    // A loaded list stays on screen while it is refreshed, also if the refresh fails.
    async function loadList(listName, request, itemsKey) {
      if (get()[listName] === FAILED) set({ [listName]: LOADING });
      const result = await request;
      if (result.ok) set({ [listName]: { loadState: 'ready', items: sortByLabel(result[itemsKey]) } });
      else if (get()[listName] === LOADING) set({ [listName]: FAILED });
    }

    return {
      apps: LOADING,
      shortcutProviders: LOADING,
      missingPackages: new Set(),
      /** Increases whenever the installed packages may have changed. */
      revision: 0,

      invalidatePackages: () => set({ revision: get().revision + 1 }),
      loadApps: () => loadList('apps', packageService.listApps(), 'apps'),
      loadShortcutProviders: () => loadList('shortcutProviders', packageService.listShortcutProviders(), 'providers'),

      async checkPackages(packageNames) {
        const requestId = ++latestRequestId;
        const result = await packageService.findMissingPackages(packageNames);
        if (requestId !== latestRequestId || !result.ok) return;
        if (hasSameMembers(get().missingPackages, result.packageNames)) return;
        set({ missingPackages: new Set(result.packageNames) });
      },
    };
  });
}
