import { screen } from '@testing-library/react-native';

import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createAppOverride, createConfig } from '../support/createConfig';
import { renderApp } from '../support/renderApp';
import { MUSIC, SYNTAX_LABELS } from '../support/sampleApps';
import { getButton, getHeading, getRadio, press, pressButtons } from '../support/userActions';

async function openAppBinding(appBinding = createAppOverride(MUSIC), settings) {
  const config = createConfig({ settings, volume_up: { long: 'flashlight', overrides: [appBinding] } });
  const services = await renderApp({ config });
  await pressButtons('Volume Up', 'Different in some apps', appBinding.label);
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

  await press(getRadio('Play or pause'));

  expect(getStoredButton(services)).toMatchObject({
    long: { actionType: 'flashlight' },
    overrides: [{ condition: { packageName: MUSIC.packageName }, long: { actionType: 'play_pause' } }],
  });
});

test('clearing the last gesture removes the app', async () => {
  const services = await openAppBinding();
  await pressButtons('Single tap');

  await press(getRadio('Same as other apps'));

  expect(getStoredButton(services).overrides).toEqual([]);
});

test('a confirmed removal returns to the list', async () => {
  await openAppBinding();

  await pressButtons('Remove this app', 'Remove');

  expect(getHeading('The same in every app')).toBeOnTheScreen();
});

test('an excluded app gets a warning', async () => {
  await openAppBinding(createAppOverride(MUSIC), { excludedPackages: [MUSIC.packageName] });

  expect(getButton('This app is excluded')).toBeOnTheScreen();
});

test('a label with template syntax appears verbatim in nested sentences', async () => {
  const app = { ...MUSIC, label: SYNTAX_LABELS.join(' ') };
  await openAppBinding(createAppOverride(app, { single: createAppLaunchBinding(app) }));

  await pressButtons('Single tap');

  expect(screen.getByText(`Volume Up in ${app.label} · Now: ${app.label}`)).toBeOnTheScreen();
});
