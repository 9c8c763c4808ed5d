import { AppState } from 'react-native';

import { getLaunchedPackage } from '../utils/configuration/bindings';
import { listRemappedButtonIds } from '../utils/configuration/buttons';
import { listTargetBindings } from '../utils/configuration/targets';
import { applyPreferredLanguage } from '../utils/text/i18n';
import { updateConfigFromStatus } from './updateConfigFromStatus';

const isAnythingRemapped = (config) => listRemappedButtonIds(config).length > 0;

function listReferencedPackages(config) {
  const packageNames = listTargetBindings(config).flatMap(({ target, binding }) => [
    getLaunchedPackage(binding),
    target.condition?.packageName,
  ]);
  return [...new Set(packageNames.filter(Boolean))];
}

/** Loads the stores and keeps them synchronized with the phone and each other, until the returned function is called. */
export function startStoreSync(stores) {
  const { configStore, localeService, permissionService, packageService, notificationService, telemetry } =
    stores.services;
  const { loadConfig } = stores.config.getState();
  const { refreshStatus } = stores.device.getState();
  const { checkPackages, invalidatePackages } = stores.packages.getState();

  function refreshMissingPackages() {
    const { config } = stores.config.getState();
    if (config) checkPackages(listReferencedPackages(config));
  }

  function applyStatus() {
    const { config } = stores.config.getState();
    const { status } = stores.device.getState();
    if (!config || !status) return;

    notificationService.syncWithStatus(status, isAnythingRemapped(config));
    updateConfigFromStatus(stores.config, status);
  }

  function applyConfig({ config }, { config: previousConfig }) {
    if (!config) return;
    const { telemetryOptIn } = config.settings;
    if (telemetryOptIn !== previousConfig?.settings.telemetryOptIn) telemetry.setEnabled(telemetryOptIn);
    if (config.buttons !== previousConfig?.buttons || config.chords !== previousConfig?.chords) {
      refreshMissingPackages();
    }
    if (!previousConfig || isAnythingRemapped(config) !== isAnythingRemapped(previousConfig)) applyStatus();
  }

  function refreshStores() {
    applyPreferredLanguage(localeService);
    loadConfig();
    // An unchanged status notifies no subscriber, but a notification may have become obsolete in the meantime.
    refreshStatus().then(applyStatus);
    invalidatePackages();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    stores.device.setState({ isAppActive: appState === 'active' });
    if (appState === 'active') refreshStores();
  });
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    configStore.subscribe(loadConfig),
    permissionService.subscribe(refreshStatus),
    packageService.subscribe(invalidatePackages),
    stores.config.subscribe(applyConfig),
    stores.device.subscribe((state, previousState) => state.status !== previousState.status && applyStatus()),
    stores.packages.subscribe((state, previous) => state.revision !== previous.revision && refreshMissingPackages()),
  ];
  refreshStores();

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
