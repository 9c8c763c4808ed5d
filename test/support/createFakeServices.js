import { createConfig } from './createConfig';
import { FakeBackupService } from './fakes/FakeBackupService';
import { FakeConfigStore } from './fakes/FakeConfigStore';
import { FakeLocaleService } from './fakes/FakeLocaleService';
import { FakeNotificationService } from './fakes/FakeNotificationService';
import { FakePackageService } from './fakes/FakePackageService';
import { FakePermissionService } from './fakes/FakePermissionService';
import { FakeRemapService } from './fakes/FakeRemapService';
import { FakeTelemetry } from './fakes/FakeTelemetry';
import { APPS, ROUTE_PROVIDER } from './sampleApps';

/** By default, a phone that is past Onboarding and has every permission and capability. */
export function createFakeServices({
  config = createConfig(),
  storedText = JSON.stringify(config),
  status = {},
  languageTags = ['en-US'],
  apps = APPS,
  providers = [ROUTE_PROVIDER],
} = {}) {
  return {
    appInfo: { version: '1.2.3' },
    backupService: new FakeBackupService(),
    configStore: new FakeConfigStore(storedText),
    localeService: new FakeLocaleService(languageTags),
    notificationService: new FakeNotificationService(),
    packageService: new FakePackageService(apps, providers),
    permissionService: new FakePermissionService(status),
    remapService: new FakeRemapService(),
    telemetry: new FakeTelemetry(),
  };
}
