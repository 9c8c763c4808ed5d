import { screen } from '@testing-library/react-native';

import { KEY_DETECTION_TIMEOUT_MS } from '../../src/stores/useKeyDetectionCheck';
import { advanceTime, pauseApp, pressSystemBack, renderApp, resumeApp, runAndSettle } from '../support/renderApp';
import { getButton, getHeading, getSwitch, press, pressButtons, pressTwice } from '../support/userActions';

async function startCheck(name, options) {
  const services = await renderApp(options);
  await pressButtons(name, 'Long press');
  return services;
}

test('the first edit of an unknown button waits for a press', async () => {
  const { remapService } = await startCheck('Recents');

  expect(screen.getByText('Press it now')).toBeOnTheScreen();
  expect(remapService.keyDetectionButtonId).toBe('recents');
});

test('a detected press is stored and ends the check', async () => {
  const { remapService, configStore } = await startCheck('Recents');

  await runAndSettle(() => remapService.emitKeyDown('recents'));

  expect(configStore.getStoredConfig().keyDetection.recents).toBe('detected');
  expect(remapService.keyDetectionButtonId).toBeNull();
});

test('a double press on Continue opens one Action Picker', async () => {
  const { remapService } = await startCheck('Recents');
  await runAndSettle(() => remapService.emitKeyDown('recents'));

  await pressTwice(getButton('Continue'));
  expect(getHeading('Long press')).toBeOnTheScreen();

  await pressSystemBack();
  expect(getHeading('Recents')).toBeOnTheScreen();
});

test.each([
  ['the timeout', 'Recents', () => advanceTime(KEY_DETECTION_TIMEOUT_MS)],
  ['a Back that reaches the app', 'Back', pressSystemBack],
  ['a Home that leaves the app', 'Home', pauseApp],
])('%s stores undetectable', async (_, name, endCheck) => {
  const { configStore } = await startCheck(name);

  await endCheck();

  expect(screen.getByText(`No press of ${name} reached Rebutton.`)).toBeOnTheScreen();
  expect(configStore.getStoredConfig().keyDetection[name.toLowerCase()]).toBe('undetectable');
});

test('Check again listens again', async () => {
  const { remapService } = await startCheck('Back');
  await pressSystemBack();

  await pressButtons('Check again');

  expect(remapService.keyDetectionButtonId).toBe('back');
});

test('the check of Back resumes with the app', async () => {
  const { remapService } = await startCheck('Back');
  await pauseApp();

  await resumeApp();

  expect(remapService.keyDetectionButtonId).toBe('back');
});

test('Cancel stops listening and stores nothing', async () => {
  const { remapService, configStore } = await startCheck('Home');

  await pressButtons('Cancel');
  await advanceTime(KEY_DETECTION_TIMEOUT_MS);

  expect(remapService.keyDetectionButtonId).toBeNull();
  expect(configStore.savedTexts).toEqual([]);
});

test('there is no check while the service is not running', async () => {
  await startCheck('Home', { status: { accessibility: 'stalled' } });

  expect(getHeading('Long press')).toBeOnTheScreen();
});

test('turning on the worn button filter of an unknown button starts the check', async () => {
  await renderApp();
  await pressButtons('Recents');

  await press(getSwitch('Worn button filter'));

  expect(screen.getByText('Press it now')).toBeOnTheScreen();
});
