import { screen } from '@testing-library/react-native';

import { listChanges } from '../../src/utils/plans/configChanges';
import { createConfig } from '../support/createConfig';
import { renderApp } from '../support/renderApp';
import { getButton, getSwitch, press, pressButtons, queryButton } from '../support/userActions';

const FLASHLIGHT_CONFIG = createConfig({ volume_down: { long: 'flashlight' } });
const getStoredAction = ({ configStore }) => configStore.getStoredConfig().buttons.volume_down.long.actionType;

async function openPreset(name, config) {
  const services = await renderApp({ config });
  await pressButtons(name);
  return services;
}

test('Apply stores the previewed change', async () => {
  const services = await openPreset('Quick flashlight');
  expect(screen.getByLabelText('Volume Down · Long press: from Default to Flashlight')).toBeOnTheScreen();

  await pressButtons('Apply');

  expect(getStoredAction(services)).toBe('flashlight');
});

test('a binding of the user is kept', async () => {
  const services = await openPreset('Music controls', FLASHLIGHT_CONFIG);

  await pressButtons('Apply');

  expect(getStoredAction(services)).toBe('flashlight');
});

test('Undo brings back a binding that the user chose to replace', async () => {
  const services = await openPreset('Music controls', FLASHLIGHT_CONFIG);
  await press(getSwitch('Replace what I set up'));
  await pressButtons('Apply');
  expect(getStoredAction(services)).toBe('prev_track');

  await pressButtons('Undo');

  expect(listChanges(FLASHLIGHT_CONFIG, services.configStore.getStoredConfig())).toEqual([]);
});

test('a preset that is already set up has nothing to apply', async () => {
  await openPreset('Quick flashlight', FLASHLIGHT_CONFIG);

  expect(screen.getByText(/All set/)).toBeOnTheScreen();
  expect(queryButton('Apply')).toBeNull();
});

test('the flashlight preset is disabled without a flashlight', async () => {
  await renderApp({ status: { hasFlash: false } });

  expect(getButton('Quick flashlight')).toBeDisabled();
});

test('a preset is disabled when both volume keys are broken', async () => {
  await renderApp({ config: createConfig({ volume_up: { isBroken: true }, volume_down: { isBroken: true } }) });

  expect(getButton('Music controls')).toBeDisabled();
});

test('a gesture that was kept is still named after Apply', async () => {
  await openPreset('Music controls', FLASHLIGHT_CONFIG);

  await pressButtons('Apply');

  expect(screen.getByText('Kept as you set it up: Hold Volume Down')).toBeOnTheScreen();
});
