import { screen } from '@testing-library/react-native';

import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createAppOverride, createConfig, createStateOverride } from '../support/createConfig';
import { renderApp, renderRoute } from '../support/renderApp';
import { MUSIC, SYNTAX_LABELS } from '../support/sampleApps';
import { getButton, getHeading, getRadio, pressButtons, pressElement, queryButton } from '../support/userActions';

function openAppBinding(override = createAppOverride(MUSIC), settings) {
  const config = createConfig({ settings, volume_up: { long: 'flashlight', overrides: [override] } });
  return renderRoute('Override', { buttonId: 'volume_up', condition: override.condition }, { config });
}

async function openStateBinding(conditionName, buttons) {
  const services = await renderRoute('StateBindings', { buttonId: 'volume_up' }, { config: createConfig(buttons) });
  await pressButtons(conditionName);
  return services;
}

const getStoredButton = ({ configStore }) => configStore.getStoredConfig().buttons.volume_up;

test('a gesture without a binding of its own shows the general one', async () => {
  await openAppBinding();

  expect(getButton('Long press')).toHaveTextContent(/Same as other apps: Flashlight/);
});

test('an action is stored for this app only', async () => {
  const services = await openAppBinding();
  await pressButtons('Long press');

  await pressElement(getRadio('Play or pause'));

  expect(getStoredButton(services)).toMatchObject({
    long: { actionType: 'flashlight' },
    overrides: [{ condition: { packageName: MUSIC.packageName }, long: { actionType: 'play_pause' } }],
  });
});

test('clearing the last gesture removes the app', async () => {
  const services = await openAppBinding();
  await pressButtons('Single tap');

  await pressElement(getRadio('Same as other apps'));

  expect(getStoredButton(services).overrides).toEqual([]);
});

test('a confirmed removal returns to the list', async () => {
  await renderApp({ config: createConfig({ volume_up: { overrides: [createAppOverride(MUSIC)] } }) });
  await pressButtons('Volume Up', 'Different in some apps', MUSIC.label);

  await pressButtons('Remove this app', 'Remove');

  expect(getHeading('The same in every app')).toBeOnTheScreen();
});

test('an excluded app gets a warning', async () => {
  await openAppBinding(createAppOverride(MUSIC), { excludedPackages: [MUSIC.packageName] });

  expect(getButton('This app is excluded')).toBeOnTheScreen();
});

test('the bindings of an app are not said to work on the lock screen', async () => {
  await openAppBinding();

  expect(screen.queryByText(/lock screen included/)).toBeNull();
});

test('a label with template syntax appears verbatim in nested sentences', async () => {
  const app = { ...MUSIC, label: SYNTAX_LABELS[1] };
  await openAppBinding(createAppOverride(app, { single: createAppLaunchBinding(app) }));

  await pressButtons('Single tap');

  expect(screen.getByText(`Volume Up · In ${app.label} · Now: ${app.label}`)).toBeOnTheScreen();
});

test('the headline says so while remapping is off', async () => {
  await openAppBinding(createAppOverride(MUSIC), { mappingEnabled: false });

  expect(screen.getByText('Remapping is off, so your actions don’t work.')).toBeOnTheScreen();
});

test.each([
  ['Screen off', 'screen_off'],
  ['Lock screen', 'lock_screen'],
  ['While music plays', 'media_playing'],
  ['During calls', 'call'],
])('an action for "%s" is stored under %s', async (conditionName, type) => {
  const services = await openStateBinding(conditionName);
  await pressButtons('Triple tap');

  await pressElement(getRadio('Flashlight'));

  expect(getStoredButton(services).overrides).toEqual([createStateOverride(type, { triple: 'flashlight' })]);
});

test('a state binding can be removed', async () => {
  const overrides = [createStateOverride('call', { long: 'mic_mute' })];
  const services = await openStateBinding('During calls', { volume_up: { overrides } });

  await pressButtons('Remove these actions', 'Remove');

  expect(getStoredButton(services).overrides).toEqual([]);
});

describe('the screen-off check', () => {
  async function bindNextTrack() {
    await pressButtons('Long press');
    await pressElement(getRadio('Next track'));
  }

  test('is offered after the first screen-off binding', async () => {
    await openStateBinding('Screen off');
    await bindNextTrack();

    await pressButtons('Check now');

    expect(getHeading('Screen-off check')).toBeOnTheScreen();
  });

  test('is not offered after a later one', async () => {
    const overrides = [createStateOverride('screen_off', { long: 'prev_track' })];
    await openStateBinding('Screen off', { volume_down: { overrides } });

    await bindNextTrack();

    expect(queryButton('Check now')).toBeNull();
  });
});
