import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { renderApp } from '../support/renderApp';
import { getButton, getRadio, getSwitch, press, pressButtons, pressTwice, queryButton } from '../support/userActions';

async function openReplacementOfBack(overrides) {
  const services = await renderApp({ config: createConfig(overrides) });
  await pressButtons('Fix a broken button', 'Back');
  return services;
}

const getStoredButtons = ({ configStore }) => configStore.getStoredConfig().buttons;

test('the proposal is shown before anything is stored', async () => {
  const { configStore } = await openReplacementOfBack();

  expect(screen.getByLabelText('Volume Down · Long press: from Default to Back')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('the third tap from Buttons stores the replacement', async () => {
  const services = await openReplacementOfBack();

  await pressButtons('Apply');

  expect(getStoredButtons(services).volume_down.long.actionType).toBe('back');
});

test('Undo removes the replacement', async () => {
  const services = await openReplacementOfBack();

  await pressButtons('Apply', 'Undo');

  expect(getStoredButtons(services).volume_down.long.actionType).toBe('default');
});

test('Done returns to Buttons, which shows the change', async () => {
  await openReplacementOfBack();

  await pressButtons('Apply', 'Done');

  expect(getButton('Volume Down')).toHaveTextContent(/Long: Back/);
});

test('another free gesture can be chosen', async () => {
  await openReplacementOfBack();

  await press(getRadio('Double-tap Volume Up'));

  expect(screen.getByText('Double-tap Volume Up to go back')).toBeOnTheScreen();
});

test('a button that presses itself is turned off', async () => {
  const services = await openReplacementOfBack();
  const none = { actionType: 'none' };

  await press(getSwitch('It presses itself'));
  await pressButtons('Apply');

  expect(getStoredButtons(services).back).toMatchObject({ single: none, double: none, long: none });
});

test('an undetectable button cannot be turned off', async () => {
  await openReplacementOfBack({ keyDetection: { back: 'undetectable' } });

  expect(getSwitch('It presses itself')).toBeDisabled();
});

test('with no free gesture there is nothing to apply', async () => {
  const fullButton = { double: 'search', long: 'search' };

  await openReplacementOfBack({ volume_up: fullButton, volume_down: fullButton });

  expect(screen.getByText('No gesture is free')).toBeOnTheScreen();
  expect(queryButton('Apply')).toBeNull();
});

test('a failed save offers Apply again', async () => {
  const { configStore } = await openReplacementOfBack();
  configStore.failingMethods.add('save');

  await pressButtons('Apply');

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getButton('Apply')).toBeEnabled();
});

test('a double press on Navigate up goes back one page', async () => {
  await openReplacementOfBack();

  await pressTwice(getButton('Navigate up'));

  expect(screen.getByText('Which button is broken?')).toBeOnTheScreen();
});
