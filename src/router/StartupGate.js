import { Page } from '../components/layout/Page';
import { RecoveryPage } from '../pages/RecoveryPage';
import { useConfigStore, useDeviceStore } from '../stores/storeHooks';

/** Renders `children` once the configuration and the status are known, so that the first page is the right one. */
export function StartupGate({ children }) {
  const hasConfig = useConfigStore((state) => state.config !== null);
  const hasConfigFailed = useConfigStore((state) => state.hasLoadFailed);
  const loadConfig = useConfigStore((state) => state.loadConfig);
  const hasStatus = useDeviceStore((state) => state.status !== null);
  const hasStatusFailed = useDeviceStore((state) => state.hasLoadFailed);
  const refreshStatus = useDeviceStore((state) => state.refreshStatus);

  if (hasConfigFailed) return <RecoveryPage cause="load" onRetry={loadConfig} />;
  if (hasStatusFailed) return <RecoveryPage onRetry={refreshStatus} />;
  // The empty page continues the splash color.
  return hasConfig && hasStatus ? children : <Page />;
}
