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

  /** Shows the error of a failed operation, and hides it as soon as the same operation succeeds. */
  function reportResult(messageKey, isSuccess) {
    const { toast, hideToast } = feedback.getState();
    if (!isSuccess) showError(messageKey);
    else if (toast?.message === i18n.t(messageKey)) hideToast();
  }

  const stores = {
    feedback,
    config: createConfigStore(services.configStore, {
      onSaveSucceeded: () => reportResult('errors.saveFailed', true),
      onSaveFailed: () => reportResult('errors.saveFailed', false),
      onReset: (damage) => {
        showError(`damagedSettings.reset.${damage}`);
        services.telemetry.recordEvent('config_reset');
      },
    }),
    device: createDeviceStore(services.permissionService, {
      onSettingsResult: (isSuccess) => reportResult('errors.settingsUnavailable', isSuccess),
      onDeactivationResult: (isSuccess) => reportResult('errors.deactivationFailed', isSuccess),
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
      ...createBackupCommands(stores, services),
    },
  };
}
