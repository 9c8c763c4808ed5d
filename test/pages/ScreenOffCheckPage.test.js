import { screen } from '@testing-library/react-native';

import { openRoute, pauseApp, pressSystemBack, renderApp, resumeApp, runAndSettle } from '../support/renderApp';
import { getButton, pressButtons } from '../support/userActions';

const SCREEN_OFF_WITH_MUSIC = { hasScreenTurnedOff: true, hasMediaPlayed: true };

async function openCheck(checkFields, options) {
  const { remapService } = await renderApp(options);
  remapService.emitScreenOffCheck(checkFields);
  await openRoute('ScreenOffCheck');
  return remapService;
}

async function startCheck() {
  const remapService = await openCheck({ isMediaPlaying: true });
  await pressButtons('Start check');
  return remapService;
}

async function reportInBackground(remapService, checkFields) {
  await pauseApp();
  await runAndSettle(() => remapService.emitScreenOffCheck(checkFields));
  await resumeApp();
}

test('the check can start only once music plays', async () => {
  const remapService = await openCheck({ isMediaPlaying: false });
  expect(getButton('Start check')).toBeDisabled();

  await runAndSettle(() => remapService.emitScreenOffCheck({ isMediaPlaying: true }));

  expect(getButton('Start check')).toBeEnabled();
});

test('music that already plays is noticed once the service runs', async () => {
  const { permissionService, remapService } = await renderApp({ status: { accessibility: 'stalled' } });
  await openRoute('ScreenOffCheck');
  remapService.screenOffCheck = { ...remapService.screenOffCheck, isMediaPlaying: true };

  await runAndSettle(() => permissionService.emitStatus({ accessibility: 'running' }));

  expect(screen.getByText('Ready to check')).toBeOnTheScreen();
});

test('the result of an earlier check is not shown', async () => {
  await openCheck({ ...SCREEN_OFF_WITH_MUSIC, isMediaPlaying: true, buttonIds: ['volume_up'] });

  expect(screen.getByText('Ready to check')).toBeOnTheScreen();
});

test.each([
  ['Arrived with the screen off: Volume Down', { ...SCREEN_OFF_WITH_MUSIC, buttonIds: ['volume_down'] }],
  ['No press arrived', SCREEN_OFF_WITH_MUSIC],
  ['No music was playing', { hasScreenTurnedOff: true }],
  ['The screen stayed on', { isArmed: false }],
])('the result is "%s" after %j', async (text, checkFields) => {
  const remapService = await startCheck();

  await reportInBackground(remapService, checkFields);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a retry without music waits for music', async () => {
  const remapService = await startCheck();
  await reportInBackground(remapService, { hasScreenTurnedOff: true, isMediaPlaying: false });

  await pressButtons('Check again');

  expect(screen.getByText('No music is playing')).toBeOnTheScreen();
});

test('the check stays armed through a visit to another app', async () => {
  const remapService = await startCheck();

  await reportInBackground(remapService, {});

  expect(remapService.screenOffCheck.isArmed).toBe(true);
});

test('a resume after the screen was off disarms the check', async () => {
  const remapService = await startCheck();

  await reportInBackground(remapService, SCREEN_OFF_WITH_MUSIC);

  expect(remapService.screenOffCheck.isArmed).toBe(false);
});

test('leaving the page disarms the check', async () => {
  const remapService = await startCheck();

  await pressSystemBack();

  expect(remapService.screenOffCheck.isArmed).toBe(false);
});

test('without the service, the page says that the check needs it', async () => {
  await openCheck({ isMediaPlaying: true }, { status: { accessibility: 'stalled' } });

  expect(screen.getByText('The check needs accessibility.')).toBeOnTheScreen();
});
