import { defineConfigStoreTests } from './services/configStoreTests';
import { definePackageTests } from './services/packageTests';
import { definePermissionTests } from './services/permissionTests';
import { defineActivityTests, defineCaptureTests, defineScreenOffCheckTests } from './services/remapTests';

/** The methods that `<App>` may call. */
export const METHOD_NAMES_BY_SERVICE = {
  appInfo: [],
  backupService: ['openFile', 'saveFile'],
  configStore: ['load', 'save', 'subscribe'],
  localeService: ['getLanguageTags'],
  notificationService: ['subscribeToOpen', 'syncWithStatus'],
  packageService: ['createShortcut', 'findMissingPackages', 'listApps', 'listShortcutProviders', 'subscribe'],
  permissionService: ['deactivateDeviceAdmin', 'getStatus', 'openSettings', 'requestPermission', 'subscribe'],
  remapService: [
    'getScreenOffCheck',
    'listRecentActivity',
    'setKeyDetectionButton',
    'setKeyLearning',
    'setScreenOffCheck',
    'setTestPadOpen',
    'subscribeToActivity',
    'subscribeToKeyDetection',
    'subscribeToKeyLearning',
    'subscribeToPresses',
    'subscribeToScreenOffCheck',
    'subscribeToSystemNavigation',
  ],
  telemetry: ['recordCrash', 'recordEvent', 'setEnabled'],
};

/**
 * Defines the tests that every implementation of the `services` prop must pass. `createPhone` resolves to the services
 * of a phone with every permission, a headset and no stored configuration, and to the operations on that phone.
 */
export function defineServiceContract(createPhone) {
  const context = {};

  beforeEach(async () => {
    const phone = await createPhone();
    Object.assign(context, phone.services, { phone });
  });

  afterEach(() => context.phone.close());

  test('has every service with its methods', () => {
    const { services } = context.phone;
    const listMethodNames = (serviceName) =>
      METHOD_NAMES_BY_SERVICE[serviceName]?.filter((name) => typeof services[serviceName][name] === 'function');

    expect(Object.fromEntries(Object.keys(services).map((name) => [name, listMethodNames(name)]))).toStrictEqual(
      METHOD_NAMES_BY_SERVICE,
    );
  });

  test('the preferred languages are BCP 47 tags', () => {
    expect(context.localeService.getLanguageTags()).toContain('en-US');
  });

  describe('configStore', () => defineConfigStoreTests(context));
  describe('permissionService', () => definePermissionTests(context));
  describe('packageService', () => definePackageTests(context));
  describe('key captures', () => defineCaptureTests(context));
  describe('the screen-off check', () => defineScreenOffCheckTests(context));
  describe('recent activity', () => defineActivityTests(context));
}
