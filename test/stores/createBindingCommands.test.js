import { createAppLaunchBinding, createBinding, createShortcutBinding } from '../../src/utils/configuration/bindings';
import { createAppCondition } from '../../src/utils/configuration/conditions';
import { MAPS, MUSIC, ROUTE_SHORTCUT } from '../support/sampleApps';
import { startStores } from '../support/startStores';

const TARGET = { buttonId: 'volume_up', gesture: 'long' };

test.each([createAppLaunchBinding(MAPS), createShortcutBinding(ROUTE_SHORTCUT)])(
  'telemetry gets no package name or label of a per-app $actionType',
  async (binding) => {
    const { commands, services } = await startStores();

    await commands.saveBinding({ ...TARGET, condition: createAppCondition(MUSIC) }, binding);

    expect(services.telemetry.events).toEqual([
      { name: 'binding_saved', properties: { ...TARGET, actionType: binding.actionType } },
    ]);
  },
);

test('every binding that is chosen during a pending save is stored', async () => {
  const { commands, services } = await startStores();
  services.configStore.saveGate.close();

  const saves = [
    commands.saveBinding({ buttonId: 'headset', gesture: 'single' }, createBinding('search')),
    commands.saveBinding({ buttonId: 'headset', gesture: 'double' }, createBinding('flashlight')),
    commands.saveBinding({ buttonId: 'headset', gesture: 'long' }, createBinding('screenshot')),
  ];
  services.configStore.saveGate.open();
  await Promise.all(saves);

  expect(services.configStore.getStoredConfig().buttons.headset).toMatchObject({
    single: createBinding('search'),
    double: createBinding('flashlight'),
    long: createBinding('screenshot'),
  });
});

test('the toast of a state binding names its condition', async () => {
  const { commands, feedback } = await startStores();

  await commands.saveBinding({ ...TARGET, condition: { type: 'call' } }, createBinding('mic_mute'));

  expect(feedback.getState().toast.message).toBe('Long press saved: Mute microphone (During calls)');
});
