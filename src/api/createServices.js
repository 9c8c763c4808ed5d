import { getVersion } from 'react-native-device-info';
import { createBackupService } from './backupService';
import { createNativeConfigStore } from './configStore';
import { createLocaleService } from './localeService';
import { createNotificationService } from './notificationService';
import { createPackageService } from './packageService';
import { createPermissionService } from './permissionService';
import { createRemapService } from './remapService';
import { createTelemetry } from './telemetry';

/** Builds the `services` prop of `<App>` from the phone's native modules. */
export function createServices() {
  const localeService = createLocaleService();
  const permissionService = createPermissionService();
  return {
    appInfo: { version: getVersion() },
    backupService: createBackupService(),
    configStore: createNativeConfigStore(),
    localeService,
    notificationService: createNotificationService(permissionService, localeService),
    packageService: createPackageService(),
    permissionService,
    remapService: createRemapService(),
    telemetry: createTelemetry(),
  };
}
