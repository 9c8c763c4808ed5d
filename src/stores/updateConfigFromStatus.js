import { getKeyDetection } from '../utils/configuration/buttons';
import { setKeyDetection } from '../utils/configuration/configUpdates';
import { isServiceRunning } from '../utils/permissions';

/** Stores what the live `status` shows and the configuration must remember across restarts. */
export function updateConfigFromStatus(configStateStore, status) {
  const { config, updateConfig, updateSettings } = configStateStore.getState();

  // Once the service has run, losing it brings Onboarding back even for a user who skipped it before.
  if (isServiceRunning(status) && config.settings.accessibilitySkipped) updateSettings({ accessibilitySkipped: false });

  for (const buttonId of status.seenButtonIds.filter((id) => getKeyDetection(config, id) !== 'detected')) {
    updateConfig((latestConfig) => setKeyDetection(latestConfig, buttonId, 'detected'));
  }
}
