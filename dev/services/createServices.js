import { version } from '../../package.json';
import { backupService } from './backupService';
import { createPreviewConfigStore } from './configStore';
import { injectFaults } from './injectFaults';
import { localeService } from './localeService';
import { createNotificationService } from './notificationService';
import { createPackageService } from './packageService';
import { createPermissionService } from './permissionService';
import { createRemapService } from './remapService';
import { telemetry } from './telemetry';

export function createServices(device) {
  const services = {
    configStore: createPreviewConfigStore(device),
    remapService: createRemapService(device),
    permissionService: createPermissionService(device),
    packageService: createPackageService(device),
    notificationService: createNotificationService(device),
    backupService: { ...backupService },
    localeService,
    telemetry,
    appInfo: { version },
  };
  injectFaults(services, device);
  return services;
}
