import { useEffect } from 'react';

import { usePackageStore } from './storeHooks';

function usePackageList(selectList, selectLoader) {
  const list = usePackageStore(selectList);
  const loadList = usePackageStore(selectLoader);
  const revision = usePackageStore((state) => state.revision);

  useEffect(() => {
    loadList();
  }, [loadList, revision]);

  return { ...list, reloadList: loadList };
}

/** Returns { loadState, items, reloadList } for the launchable apps, and reloads them when packages change. */
export function useInstalledApps() {
  return usePackageList(
    (state) => state.apps,
    (state) => state.loadApps,
  );
}

export function useShortcutProviders() {
  return usePackageList(
    (state) => state.shortcutProviders,
    (state) => state.loadShortcutProviders,
  );
}
