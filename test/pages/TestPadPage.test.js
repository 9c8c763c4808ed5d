import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { openRoute, pauseApp, renderApp, renderRoute, resumeApp, runAndSettle } from '../support/renderApp';
import { getHeading, openTab, pressButtons, queryButton } from '../support/userActions';

const LONG_PRESS = { buttonId: 'volume_down', gesture: 'long', durationMs: 612 };
const DOUBLE_TAP = { buttonId: 'volume_up', gesture: 'double', durationMs: 100 };

function openTestPad(options) {
  return renderRoute('TestPad', undefined, options);
}

function emitPresses({ remapService }, press, count = 1) {
  return runAndSettle(() => Array.from({ length: count }, () => remapService.emitPress(press)));
}

test('the page suspends actions and waits for a press', async () => {
  const { remapService } = await openTestPad();

  expect(screen.getByText('Press any button')).toBeOnTheScreen();
  expect(remapService.isTestPadOpen).toBe(true);
});

test('a press shows with its duration', async () => {
  await emitPresses(await openTestPad(), LONG_PRESS);

  expect(screen.getByLabelText('Volume Down · Long press · 612 ms')).toBeOnTheScreen();
});

test('1,000 presses mount ten rows', async () => {
  await emitPresses(await openTestPad(), LONG_PRESS, 1000);

  expect(screen.getAllByLabelText(/612 ms$/)).toHaveLength(10);
});

test('five double taps give a suggestion', async () => {
  await emitPresses(await openTestPad(), DOUBLE_TAP, 5);

  expect(screen.getByText(/from 300 ms to 150 ms/)).toBeOnTheScreen();
});

test('one press applies the suggested window', async () => {
  const services = await openTestPad();
  await emitPresses(services, DOUBLE_TAP, 5);

  await pressButtons('Use it');

  expect(services.configStore.getStoredConfig().settings.doubleTapMs).toBe(150);
});

test('a learned key appears under its name', async () => {
  const services = await openTestPad({ config: createConfig({ key_side: {} }) });

  await emitPresses(services, { ...LONG_PRESS, buttonId: 'key_side' });

  expect(screen.getByLabelText('Side key · Long press · 612 ms')).toBeOnTheScreen();
});

describe('contact bounce', () => {
  const BOUNCE = { ...DOUBLE_TAP, durationMs: 10 };

  test('is not called a double tap', async () => {
    await emitPresses(await openTestPad(), BOUNCE);

    expect(screen.getByLabelText('Volume Up · Extra click · 10 ms')).toBeOnTheScreen();
  });

  test('gives no window', async () => {
    await emitPresses(await openTestPad(), BOUNCE, 5);

    expect(queryButton('Use it')).toBeNull();
  });

  test('is filtered after one press on the offer', async () => {
    const services = await openTestPad();
    await emitPresses(services, BOUNCE);

    await pressButtons('Turn on');

    expect(services.configStore.getStoredConfig().buttons.volume_up.debounceMs).toBe(30);
  });
});

test('one press applies a longer hold time after slow taps', async () => {
  const services = await openTestPad();
  await emitPresses(services, { ...LONG_PRESS, durationMs: 650 }, 3);

  await pressButtons('Use it');

  expect(services.configStore.getStoredConfig().settings.longPressMs).toBe(800);
});

test('the on-screen exit lets actions run again', async () => {
  const { remapService } = await renderApp();
  await openRoute('TestPad');

  await pressButtons('Close Test Pad');

  expect(remapService.isTestPadOpen).toBe(false);
});

test('a second visit starts empty', async () => {
  const services = await renderApp();
  await openTab('Advanced');
  await pressButtons('Test Pad');
  await emitPresses(services, LONG_PRESS);

  await pressButtons('Close Test Pad', 'Test Pad');

  expect(screen.getByText('Press any button')).toBeOnTheScreen();
});

test('actions are suspended again on resume', async () => {
  const { remapService } = await openTestPad();
  await pauseApp();

  await resumeApp();

  expect(remapService.isTestPadOpen).toBe(true);
});

test('without the service, the page leads to the permissions', async () => {
  await openTestPad({ status: { accessibility: 'stalled' } });

  await pressButtons('Open permissions');

  expect(getHeading('Permissions')).toBeOnTheScreen();
});
