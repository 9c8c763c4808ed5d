import { screen } from '@testing-library/react-native';

import { createConfig, createStateOverride } from '../support/createConfig';
import { renderRoute } from '../support/renderApp';
import { getButton, pressButtons, pressElement, queryButton } from '../support/userActions';

function openStateBindings(buttonId, options) {
  return renderRoute('StateBindings', { buttonId }, options);
}

test('a state shows with its bindings', async () => {
  const overrides = [createStateOverride('media_playing', { triple: 'prev_track', long: 'next_track' })];

  await openStateBindings('volume_up', { config: createConfig({ volume_up: { overrides } }) });

  expect(getButton('While music plays')).toHaveTextContent(/Triple: Previous track · Long: Next track/);
});

test('only a volume key has the Screen off row', async () => {
  await openStateBindings('headset');

  expect(getButton('Lock screen')).toBeOnTheScreen();
  expect(queryButton('Screen off')).toBeNull();
});

test('below API 26 the Screen off row is disabled, with the reason', async () => {
  await openStateBindings('volume_up', { status: { apiLevel: 25 } });

  expect(getButton('Screen off')).toBeDisabled();
  expect(getButton('Screen off')).toHaveTextContent(/Needs Android 8 or later/);
});

test('below API 26 a restored screen-off binding can be removed', async () => {
  const overrides = [createStateOverride('screen_off', { long: 'next_track' })];
  const options = { config: createConfig({ volume_up: { overrides } }), status: { apiLevel: 25 } };
  const { configStore } = await openStateBindings('volume_up', options);

  await pressButtons('Remove (Screen off: Needs Android 8 or later)');
  await pressElement(screen.getAllByRole('button', { name: 'Remove' }).at(-1));

  expect(configStore.getStoredConfig().buttons.volume_up.overrides).toEqual([]);
});

test('for a typing key the Lock screen row is disabled, with the reason', async () => {
  const config = createConfig({ key_side: { key: { keyCode: 66, deviceDescriptor: 'keyboard' } } });

  await openStateBindings('key_side', { config });

  expect(getButton('Lock screen')).toBeDisabled();
  expect(getButton('Lock screen')).toHaveTextContent(/has to type your PIN/);
});

test('a row with a problem requests the missing permission', async () => {
  const config = createConfig({ volume_up: { overrides: [createStateOverride('call', { long: 'screen_off' })] } });
  const { permissionService } = await openStateBindings('volume_up', { config, status: { deviceAdmin: false } });

  await pressButtons('Allow (Turn screen off: Needs device admin)');

  expect(permissionService.openedScreenIds).toEqual(['deviceAdmin']);
});
