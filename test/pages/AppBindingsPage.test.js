import { screen } from '@testing-library/react-native';

import { createAppOverride, createConfig } from '../support/createConfig';
import { pressSystemBack, renderRoute } from '../support/renderApp';
import { MUSIC } from '../support/sampleApps';
import { getButton, getHeading, getRadio, pressButtons, pressElement, pressTwice } from '../support/userActions';

const CONFIG = createConfig({ volume_up: { overrides: [createAppOverride(MUSIC)] } });

async function openAppBindings(options) {
  await renderRoute('AppBindings', { buttonId: 'volume_up' }, options);
}

test('an empty list says what it is for', async () => {
  await openAppBindings();

  expect(getHeading('The same in every app')).toBeOnTheScreen();
});

test('an app shows with its bindings', async () => {
  await openAppBindings({ config: CONFIG });

  expect(getButton('Music')).toHaveTextContent(/Tap: Next track/);
});

test('an uninstalled app is marked', async () => {
  await openAppBindings({ config: CONFIG, apps: [] });

  expect(getButton('Music')).toHaveTextContent(/App not installed/);
});

test('a double press on an app to add opens one page', async () => {
  await openAppBindings();
  await pressButtons('Add an app');
  await pressTwice(getRadio('Music'));

  await pressSystemBack();

  expect(getHeading('The same in every app')).toBeOnTheScreen();
});

test('an excluded app is marked', async () => {
  await openAppBindings({
    config: { ...CONFIG, settings: { ...CONFIG.settings, excludedPackages: [MUSIC.packageName] } },
  });

  expect(getButton('Music')).toHaveTextContent(/Excluded, so these actions are paused/);
});

test('an uninstalled app can be removed from its row', async () => {
  await openAppBindings({ config: CONFIG, apps: [] });
  await pressButtons('Remove (App not installed)');

  await pressElement(screen.getByLabelText('Remove'));

  expect(getHeading('The same in every app')).toBeOnTheScreen();
});
