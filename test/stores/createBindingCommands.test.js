import { createAppLaunchBinding, createBinding, createShortcutBinding } from '../../src/utils/configuration/bindings';
import { MAPS, MUSIC, ROUTE_SHORTCUT } from '../support/sampleApps';
import { emitAppState, startStores, waitForPendingPromises } from '../support/startStores';

const TARGET = { buttonId: 'volume_up', gesture: 'long' };
const LOCKED_STATUS = { deviceAdmin: false, notifications: false };

async function closeDialog(stores, isConfirmed) {
  stores.feedback.getState().closeDialog(isConfirmed);
  await waitForPendingPromises();
}

test.each([createAppLaunchBinding(MAPS), createShortcutBinding(ROUTE_SHORTCUT)])(
  'telemetry gets no package name or label of a per-app $actionType',
  async (binding) => {
    const { commands, services } = await startStores();

    await commands.saveBinding({ ...TARGET, app: MUSIC }, binding);

    expect(services.telemetry.events).toEqual([
      { name: 'binding_saved', properties: { ...TARGET, actionType: binding.actionType } },
    ]);
  },
);

test('a second call during a save is ignored', async () => {
  const { commands, services } = await startStores();

  await Promise.all([
    commands.saveBinding(TARGET, createBinding('search')),
    commands.saveBinding(TARGET, createBinding('search')),
  ]);

  expect(services.configStore.savedTexts).toHaveLength(1);
});

describe('the notification prompt', () => {
  test.each([
    [createAppLaunchBinding(MAPS), 1],
    [createBinding('flashlight'), 0],
  ])('after saving %j, is shown %i times', async (binding, promptCount) => {
    const { commands, services } = await startStores({ status: { notifications: false } });

    await commands.saveBinding(TARGET, binding);

    expect(services.permissionService.notificationPromptCount).toBe(promptCount);
  });

  test('follows a declined permission prompt', async () => {
    const stores = await startStores({ status: LOCKED_STATUS });
    await stores.commands.saveBinding(TARGET, createBinding('screen_off'));

    await closeDialog(stores, false);

    expect(stores.services.permissionService.notificationPromptCount).toBe(1);
  });

  test('waits until the user is back from the system settings', async () => {
    const stores = await startStores({ status: LOCKED_STATUS });
    await stores.commands.saveBinding(TARGET, createBinding('screen_off'));
    await closeDialog(stores, true);
    emitAppState('background');
    expect(stores.services.permissionService.notificationPromptCount).toBe(0);

    emitAppState('active');
    await waitForPendingPromises();

    expect(stores.services.permissionService.notificationPromptCount).toBe(1);
  });

  test('is skipped once the missing permission is granted', async () => {
    const stores = await startStores({ status: LOCKED_STATUS });
    await stores.commands.saveBinding(TARGET, createBinding('screen_off'));
    await closeDialog(stores, true);
    emitAppState('background');

    stores.services.permissionService.setStatus({ deviceAdmin: true });
    emitAppState('active');
    await waitForPendingPromises();

    expect(stores.services.permissionService.notificationPromptCount).toBe(0);
  });

  test('is not repeated after a refusal', async () => {
    const { commands, services } = await startStores({ status: { notifications: false } });
    await commands.saveBinding(TARGET, createAppLaunchBinding(MAPS));

    await commands.saveBinding({ ...TARGET, gesture: 'double' }, createAppLaunchBinding(MAPS));

    expect(services.permissionService.notificationPromptCount).toBe(1);
  });

  test('does not wait for a settings screen that the phone lacks', async () => {
    const stores = await startStores({ status: LOCKED_STATUS });
    stores.services.permissionService.hasSettingsScreens = false;
    await stores.commands.saveBinding(TARGET, createBinding('screen_off'));

    await closeDialog(stores, true);

    expect(stores.services.permissionService.notificationPromptCount).toBe(1);
  });
});
