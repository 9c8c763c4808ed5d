import { screen } from '@testing-library/react-native';

import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createAppOverride, createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp } from '../support/renderApp';
import { MAPS, MUSIC } from '../support/sampleApps';
import { getButton, getHeading, getSwitch, press, pressButtons, queryHeading } from '../support/userActions';

const CUSTOM_CONFIG = createConfig({
  volume_up: { double: 'next_track', debounceMs: 40, overrides: [createAppOverride(MUSIC)] },
});

async function openVolumeUp(options) {
  const services = await renderApp(options);
  await pressButtons('Volume Up');
  return services;
}

test('a button that is not remapped has three Default rows', async () => {
  await openVolumeUp();

  expect(screen.getAllByRole('button', { name: 'Default' })).toHaveLength(3);
});

test('a double-tap binding shows with the wait that it causes', async () => {
  await openVolumeUp({ config: CUSTOM_CONFIG });

  expect(getButton('Double tap')).toHaveTextContent(/Next track/);
  expect(screen.getByText(/A single tap waits 300 ms/)).toBeOnTheScreen();
});

test('a binding to an uninstalled app is marked', async () => {
  await openVolumeUp({ config: createConfig({ volume_up: { long: createAppLaunchBinding(MAPS) } }), apps: [] });

  expect(getButton('Long press')).toHaveTextContent(/Maps.*App not installed/);
});

test('the worn button filter stores a debounce of 40 ms', async () => {
  const { configStore } = await openVolumeUp();

  await press(getSwitch('Worn button filter'));

  expect(configStore.getStoredConfig().buttons.volume_up.debounceMs).toBe(40);
});

test('a confirmed reset clears the gestures, the filter and the apps', async () => {
  const { configStore } = await openVolumeUp({ config: CUSTOM_CONFIG });

  await pressButtons('Reset to default', 'Reset');

  expect(configStore.getStoredConfig().buttons.volume_up).toEqual({
    ...createConfig().buttons.volume_up,
    updatedAt: expect.any(Number),
  });
});

test('system Back closes the reset dialog, and keeps the page and its bindings', async () => {
  const { configStore } = await openVolumeUp({ config: CUSTOM_CONFIG });
  await pressButtons('Reset to default');
  expect(getHeading('Reset Volume Up?')).toBeOnTheScreen();

  await pressSystemBack();

  expect(queryHeading('Reset Volume Up?')).toBeNull();
  expect(getHeading('Volume Up')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('an undetectable button cannot be edited, but can be checked again and reset', async () => {
  await renderApp({ config: createConfig({ keyDetection: { home: 'undetectable' } }) });

  await pressButtons('Home');

  expect(getButton('Single tap')).toBeDisabled();
  expect(getButton('Check again')).toBeEnabled();
  expect(getButton('Reset to default')).toBeEnabled();
});

test('the headset page states the limit to wired headsets', async () => {
  await renderApp();

  await pressButtons('Headset');

  expect(screen.getByText(/Wired and USB headsets only/)).toBeOnTheScreen();
});
