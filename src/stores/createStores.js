import { i18n } from '../utils/text/i18n';
import { createBackupCommands } from './createBackupCommands';
import { createBindingCommands } from './createBindingCommands';
import { createConfigStore } from './createConfigStore';
import { createDeviceStore } from './createDeviceStore';
import { createFeedbackStore } from './createFeedbackStore';
import { createPackageStore } from './createPackageStore';
import { createPermissionCommands } from './createPermissionCommands';
import { createTestPadStore } from './createTestPadStore';
import { createUpdateCommands } from './createUpdateCommands';

export function createStores(services) {
  const feedback = createFeedbackStore();
  const showError = (messageKey) => feedback.getState().showToast(i18n.t(messageKey), { isError: true });

  const stores = {
    feedback,
    config: createConfigStore(services.configStore, {
      onSaveFailed: () => showError('errors.saveFailed'),
      onReset: () => {
        showError('errors.configReset');
        services.telemetry.recordEvent('config_reset');
      },
    }),
    device: createDeviceStore(services.permissionService, {
      onSettingsUnavailable: () => showError('errors.settingsUnavailable'),
      onDeactivationFailed: () => showError('errors.deactivationFailed'),
    }),
    packages: createPackageStore(services.packageService),
    testPad: createTestPadStore(services.remapService),
  };

  const baseCommands = { ...createUpdateCommands(stores), ...createPermissionCommands(stores) };

  return {
    ...stores,
    services,
    commands: {
      ...baseCommands,
      ...createBindingCommands(stores, baseCommands, services.telemetry),
      ...createBackupCommands(stores, services.backupService, services.telemetry),
    },
  };
}
