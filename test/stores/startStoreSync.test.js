import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { MAPS } from '../support/sampleApps';
import { emitAppState, startStores, startStoresWith, waitForPendingPromises } from '../support/startStores';

test('the change event of the tile reloads the configuration', async () => {
  const { config, services } = await startStores();
  services.configStore.writeFromTile(false);

  services.configStore.emitChange();
  await waitForPendingPromises();

  expect(config.getState().config.settings.mappingEnabled).toBe(false);
});

test('starting writes nothing', async () => {
  const { services } = await startStores();

  expect(services.configStore.savedTexts).toEqual([]);
});

test.each([true, false])('telemetry follows a stored opt-in of %p, and its change', async (telemetryOptIn) => {
  const { config, services } = await startStores({ config: createConfig({ settings: { telemetryOptIn } }) });
  expect(services.telemetry.isEnabled).toBe(telemetryOptIn);

  await config.getState().updateSettings({ telemetryOptIn: !telemetryOptIn });

  expect(services.telemetry.isEnabled).toBe(!telemetryOptIn);
});

test('a reset at start-up is recorded after telemetry has been enabled', async () => {
  const config = createConfig({ settings: { telemetryOptIn: true, longPressMs: -1 } });
  const services = createFakeServices({ config });
  const enabledStates = [];
  services.telemetry.recordEvent = (name) => enabledStates.push([name, services.telemetry.isEnabled]);

  await startStoresWith(services);

  expect(enabledStates).toEqual([['config_reset', true]]);
});

test('a button that the service has seen is stored as detected', async () => {
  const { services } = await startStores({ status: { seenButtonIds: ['volume_up', 'recents'] } });

  expect(services.configStore.getStoredConfig().keyDetection).toEqual({
    back: 'unknown',
    home: 'unknown',
    recents: 'detected',
  });
});

test('notifications are synchronized with the status that is read on resume', async () => {
  const { services } = await startStores({ status: { deviceAdmin: false } });
  services.permissionService.setStatus({ deviceAdmin: true });

  emitAppState('active');
  await waitForPendingPromises();

  expect(services.notificationService.syncedStatus.deviceAdmin).toBe(true);
});

test('a failed package check marks no app as missing', async () => {
  const { packages, services } = await startStores({
    config: createConfig({ back: { long: createAppLaunchBinding(MAPS) } }),
  });
  services.packageService.isFailing = true;

  services.packageService.emitApps([]);
  await waitForPendingPromises();

  expect(packages.getState().missingPackages).toEqual(new Set());
});

test('the notification service learns of the first binding', async () => {
  const { config, services } = await startStores({ status: { accessibility: 'off' } });
  const syncWithStatus = jest.spyOn(services.notificationService, 'syncWithStatus');

  await config.getState().updateConfig(() => createConfig({ back: { long: 'search' } }));

  expect(syncWithStatus).toHaveBeenLastCalledWith(expect.objectContaining({ accessibility: 'off' }), true);
});

test('the notification service learns that nothing is remapped', async () => {
  const { services } = await startStores({ status: { accessibility: 'off' } });
  const syncWithStatus = jest.spyOn(services.notificationService, 'syncWithStatus');

  emitAppState('active');
  await waitForPendingPromises();

  expect(syncWithStatus).toHaveBeenLastCalledWith(expect.anything(), false);
});
