import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { KEY_DETECTION_TIMEOUT_MS } from '../../src/stores/useKeyDetectionCheck';
import {
  advanceTime,
  openRoute,
  pauseApp,
  pressSystemBack,
  renderApp,
  resumeApp,
  runAndSettle,
} from '../support/renderApp';
import { getButton, getHeading, getSwitch, pressElement, pressButtons, pressTwice } from '../support/userActions';

async function startCheck(name, options) {
  const services = await renderApp(options);
  await pressButtons(name, 'Long press');
  return services;
}

async function openCheck(buttonId) {
  const services = await renderApp();
  await openRoute('KeyDetection', { buttonId });
  return services;
}

function emitSystemHome({ remapService }) {
  return runAndSettle(() => remapService.emitSystemNavigation('home'));
}

async function emitSystemHomeAfterPause(services) {
  await pauseApp();
  await emitSystemHome(services);
}

/** Both events arrive before the next render. */
function pressKeyBoundToBack({ remapService }) {
  return runAndSettle(() => {
    remapService.emitKeyDown('volume_down');
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}

test('the first edit of an unknown button waits for a press', async () => {
  const { remapService } = await startCheck('Recents');

  expect(screen.getByText('Press it now')).toBeOnTheScreen();
  expect(remapService.keyDetectionButtonId).toBe('recents');
});

test('a detected press is stored', async () => {
  const { remapService, configStore } = await startCheck('Recents');

  await runAndSettle(() => remapService.emitKeyDown('recents'));

  expect(configStore.getStoredConfig().keyDetection.recents).toBe('detected');
});

test('the button stays consumed while "Got it" shows', async () => {
  const { remapService } = await startCheck('Back');

  await runAndSettle(() => remapService.emitKeyDown('back'));
  await advanceTime(KEY_DETECTION_TIMEOUT_MS);

  expect(screen.getByText('Got it')).toBeOnTheScreen();
  expect(remapService.keyDetectionButtonId).toBe('back');
});

test('Continue ends the check', async () => {
  const { remapService } = await startCheck('Back');
  await runAndSettle(() => remapService.emitKeyDown('back'));

  await pressButtons('Continue');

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
  ['a Back that reaches the app', 'back', pressSystemBack],
  ['a Home that the system handles', 'home', emitSystemHome],
  ['a report of Home that follows the pause', 'home', emitSystemHomeAfterPause],
])('%s stores undetectable', async (_, buttonId, endCheck) => {
  const services = await openCheck(buttonId);

  await endCheck(services);

  expect(services.configStore.getStoredConfig().keyDetection[buttonId]).toBe('undetectable');
});

describe.each([
  ['the timeout', 'recents', 'No press arrived', () => advanceTime(KEY_DETECTION_TIMEOUT_MS)],
  ['the screen turning off', 'home', 'The check was interrupted', () => pauseApp().then(resumeApp)],
  ['another on-screen button', 'recents', 'That was another button', emitSystemHome],
  ['another key that is bound to Back', 'back', 'That was another button', pressKeyBoundToBack],
])('%s', (_, buttonId, title, endCheck) => {
  test('stores nothing', async () => {
    const services = await openCheck(buttonId);

    await endCheck(services);

    expect(services.configStore.savedTexts).toEqual([]);
  });

  test('offers another try', async () => {
    await endCheck(await openCheck(buttonId));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton('Check again')).toBeOnTheScreen();
  });
});

test('a stray press of another key does not hide the arrival of the checked one', async () => {
  const { remapService } = await startCheck('Home');
  await runAndSettle(() => remapService.emitKeyDown('volume_down'));

  await runAndSettle(() => remapService.emitKeyDown('home'));

  expect(screen.getByText('Got it')).toBeOnTheScreen();
});

test('"Not detectable" names the usual cause', async () => {
  await startCheck('Back');

  await pressSystemBack();

  expect(screen.getByText(/The usual cause is on-screen navigation/)).toBeOnTheScreen();
});

test('"Not detectable" links to the guide', async () => {
  await startCheck('Back');
  await pressSystemBack();

  await pressButtons(/Let another button do the job of Back/);

  expect(screen.getByText('Which button is broken?')).toBeOnTheScreen();
});

test('Check again listens again', async () => {
  const { remapService } = await startCheck('Back');
  await pressSystemBack();

  await pressButtons('Check again');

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

  await pressElement(getSwitch('Worn button filter'));

  expect(screen.getByText('Press it now')).toBeOnTheScreen();
});
