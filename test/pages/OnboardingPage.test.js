import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import {
  changeStatusInBackground,
  pressSystemBack,
  renderApp,
  renderAppWith,
  runAndSettle,
  setWindow,
} from '../support/renderApp';
import { getButton, getHeading, pressButtons, pressTwice, queryButton } from '../support/userActions';

const OFF = { accessibility: 'off' };
const RUNNING = { accessibility: 'running' };
const SKIPPED_CONFIG = createConfig({ settings: { accessibilitySkipped: true } });
const launchFirstTime = (status) => renderApp({ storedText: null, status });

describe('on the first launch', () => {
  test('Continue is disabled until accessibility is found running on resume', async () => {
    await launchFirstTime(OFF);
    expect(getButton('Continue')).toBeDisabled();

    await changeStatusInBackground(RUNNING);

    expect(getButton('Continue')).toBeEnabled();
  });

  test('Continue leads to Buttons and is remembered', async () => {
    const { configStore } = await launchFirstTime(RUNNING);

    await pressButtons('Continue');

    expect(getHeading('Buttons')).toBeOnTheScreen();
    expect(configStore.getStoredConfig().settings.onboardingDone).toBe(true);
  });

  test('Skip leads to Buttons with the banner', async () => {
    await launchFirstTime(OFF);

    await pressButtons('Skip');

    expect(getButton('Rebutton isn’t running')).toBeOnTheScreen();
  });

  test('agreeing to the disclosure opens the accessibility settings', async () => {
    const { permissionService } = await launchFirstTime(OFF);
    expect(screen.getByText(/never reads what you type/)).toBeOnTheScreen();

    await pressButtons('Agree and open settings');

    expect(permissionService.openedScreenIds).toEqual(['accessibility']);
  });

  test('the headline is one sentence', async () => {
    await launchFirstTime(OFF);

    expect(getHeading('Give your buttons new jobs')).toBeOnTheScreen();
  });

  test.each([
    ['at 200% text', { width: 360, height: 800, fontScale: 2 }],
    ['in landscape', { width: 800, height: 360, fontScale: 1 }],
  ])('the request stays outside the scrolling content %s', async (_, window) => {
    setWindow(window);

    await launchFirstTime(OFF);

    const scrollingButtons = within(screen.UNSAFE_getByType(ScrollView)).getAllByRole('button');
    expect(scrollingButtons.includes(getButton('Agree and open settings'))).toBe(false);
  });

  test('a missing settings screen is reported', async () => {
    const { permissionService } = await launchFirstTime(OFF);
    permissionService.hasSettingsScreens = false;

    await pressButtons('Agree and open settings');

    expect(screen.getByText(/no such settings page/)).toBeOnTheScreen();
  });

  test.each([
    ['off', 'Is the switch greyed out?', 'Open App info', 'appInfo'],
    ['stalled', 'Does it keep stopping?', 'Open battery settings', 'battery'],
  ])('the help for the state %s opens its settings', async (accessibility, question, action, screenId) => {
    const { permissionService } = await launchFirstTime({ accessibility });

    await pressButtons(question, action);

    expect(permissionService.openedScreenIds).toEqual([screenId]);
  });

  test('Advanced Protection is explained', async () => {
    await launchFirstTime({ ...OFF, apiLevel: 37, isAdvancedProtectionOn: true });

    expect(screen.getByText(/it blocks apps like Rebutton/)).toBeOnTheScreen();
  });

  test.each([
    ['notifications', 'Allow Notifications'],
    ['deviceAdmin', 'Allow Device admin'],
    ['notificationPolicy', 'Allow Do Not Disturb'],
    ['writeSettings', 'Allow System settings'],
  ])('%s can be requested until it is granted', async (permissionId, name) => {
    const { permissionService } = await launchFirstTime({ [permissionId]: false });

    await pressButtons(name);
    await changeStatusInBackground({ [permissionId]: true });

    expect(permissionService.openedScreenIds).toEqual([permissionId]);
    expect(queryButton(name)).toBeNull();
  });
});

describe('when accessibility is lost', () => {
  test('the page returns on resume', async () => {
    await renderApp();

    await changeStatusInBackground(OFF);

    expect(getHeading('Permissions')).toBeOnTheScreen();
  });

  test('the app starts on the page, and one Back leads to Buttons', async () => {
    await renderApp({ status: OFF });
    expect(getHeading('Permissions')).toBeOnTheScreen();

    await pressSystemBack();

    expect(getHeading('Buttons')).toBeOnTheScreen();
  });

  test('the page does not return after Skip', async () => {
    await renderApp({ status: OFF });
    await pressButtons('Skip');

    await changeStatusInBackground(OFF);

    expect(getHeading('Buttons')).toBeOnTheScreen();
  });

  test('a user who skipped starts on Buttons', async () => {
    await renderApp({ config: SKIPPED_CONFIG, status: OFF });

    expect(getHeading('Buttons')).toBeOnTheScreen();
  });

  test('the page returns for a user who skipped once the service has run', async () => {
    await renderApp({ config: SKIPPED_CONFIG, status: OFF });
    await changeStatusInBackground(RUNNING);

    await changeStatusInBackground(OFF);

    expect(getHeading('Permissions')).toBeOnTheScreen();
  });

  test('a double press on Skip closes only this page', async () => {
    await renderApp();
    await pressButtons('Volume Up');
    await changeStatusInBackground(OFF);

    await pressTwice(getButton('Skip'));

    expect(getHeading('Volume Up')).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  test('opens the page while the app runs', async () => {
    const { notificationService } = await renderApp({ status: { deviceAdmin: false } });

    await runAndSettle(() => notificationService.tapNotification('deviceAdmin'));

    expect(getButton('Allow Device admin')).toBeOnTheScreen();
  });

  test('opens the page when it launched the app', async () => {
    const services = createFakeServices({ status: { deviceAdmin: false } });
    services.notificationService.tapNotification('deviceAdmin');

    await renderAppWith(services);

    expect(getButton('Allow Device admin')).toBeOnTheScreen();
  });

  test('does not stack a second copy of the page', async () => {
    const { notificationService } = await renderApp({ status: OFF });
    await runAndSettle(() => notificationService.tapNotification('accessibility'));

    await pressSystemBack();

    expect(getHeading('Buttons')).toBeOnTheScreen();
  });
});
