import { useEffect } from 'react';

import { useDeviceStore, useStatus } from './storeHooks';

/** Like useStatus, but re-reads the status on mount: no event reports the buttons that the service has seen since. */
export function useFreshStatus() {
  const refreshStatus = useDeviceStore((state) => state.refreshStatus);

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus]);

  return useStatus();
}
