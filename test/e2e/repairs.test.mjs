import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerDialog,
  clickButtons,
  clickSwitch,
  excludeApp,
  finishOnboarding,
  getResults,
  openTestPad,
  switchToApp,
  waitForForegroundSurface,
  waitForHeading,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { listPressSteps } from '../../dev/browser/buttonHelpers.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

// Past the hold time of 500 ms, and before the first volume repeat at 600 ms.
const HOLD_WITH_STRAY_PRESSES = [
  { keyEvent: 'key_down', buttonId: 'volume_up' },
  ...listPressSteps('volume_down', { delayMs: 170, durationMs: 30 }),
  ...listPressSteps('volume_down', { delayMs: 170, durationMs: 30 }),
  { delayMs: 150, keyEvent: 'key_up', buttonId: 'volume_up' },
];
const STRAY_PRESSES = [
  ...listPressSteps('volume_down'),
  ...listPressSteps('volume_down', { delayMs: 70 }),
  ...listPressSteps('volume_down', { delayMs: 70, durationMs: 700 }),
];

const INITIAL_STATE = {
  foregroundPackage: MUSIC_PACKAGE,
  callActive: false,
  cameraOpen: false,
  keyguardLocked: false,
  isVolumeKeyDownDelayed: false,
  mediaVolume: 7,
  callVolume: 3,
  log: [],
};
const SITUATIONS = {
  'in an ordinary app': {},
  'in an excluded app': { foregroundPackage: MAPS_PACKAGE },
  'in a call': { callActive: true },
  'in the camera': { foregroundPackage: 'com.example.camera', cameraOpen: true },
  'on the lock screen': { keyguardLocked: true },
  'with volume key-downs 150 ms late': { isVolumeKeyDownDelayed: true },
};

async function runKeySequence(session, steps) {
  await session.sendKeySequence(steps);
  await session.waitUntilIdle();
}

test('a Volume Down that presses itself stays repaired', async (t) => {
  const session = await openSession(t, { reducedMotion: 'reduce' });
  await finishOnboarding(session);
  await clickButtons(session, 'Fix a broken button', 'Volume Down');
  await clickSwitch(session, 'It presses itself');
  await clickButtons(session, 'Apply');
  await waitForText(session, 'Hold Volume Up to lower the volume');
  await clickButtons(session, 'Done');
  await answerDialog(session, 'Not now');
  await excludeApp(session, 'Maps');

  for (const [situation, deviceState] of Object.entries(SITUATIONS)) {
    await t.test(`stray presses do nothing ${situation}`, async () => {
      await session.setDeviceState({ ...INITIAL_STATE, ...deviceState });

      await runKeySequence(session, STRAY_PRESSES);

      assert.deepEqual((await session.getDeviceState()).log, []);
    });

    await t.test(`holding Volume Up lowers the volume despite stray presses ${situation}`, async () => {
      await session.setDeviceState({ ...INITIAL_STATE, ...deviceState });

      await runKeySequence(session, HOLD_WITH_STRAY_PRESSES);

      const { mediaVolume, callVolume } = await session.getDeviceState();
      const expectedVolumes = deviceState.callActive
        ? { mediaVolume: 7, callVolume: 2 }
        : { mediaVolume: 6, callVolume: 3 };
      assert.deepEqual({ mediaVolume, callVolume }, expectedVolumes);
    });
  }

  await t.test('Volume Up still snoozes an alarm', async () => {
    await session.setDeviceState({ ...INITIAL_STATE, alarmActive: true });

    await session.tapButton('volume_up');

    assert.equal((await session.getDeviceState()).alarmActive, false);
  });

  await t.test('Volume Up still silences a ringing call', async () => {
    await session.setDeviceState({ ...INITIAL_STATE, callRinging: true });

    await session.tapButton('volume_up');

    assert.equal(await session.getResult('Call'), 'silenced');
  });
});

test('three taps from the Buttons tab give a broken Back button a working replacement', async (t) => {
  const session = await openSession(t, createOnboardedOptions());

  await clickButtons(session, 'Fix a broken button', 'Back', 'Apply');

  await waitForText(session, 'Hold Volume Down to go back');
  await switchToApp(session, MAPS_PACKAGE);
  await session.holdButton('volume_down');
  await waitForForegroundSurface(session, 'Home screen');
  assert.equal(await session.getResult('Media volume'), '7 / 15');
});

test('the filter that the Test Pad offers makes a bouncing contact count as one press', async (t) => {
  const bouncingPress = [
    ...listPressSteps('volume_up', { delayMs: 400, durationMs: 60 }),
    ...listPressSteps('volume_up', { delayMs: 10, durationMs: 10 }),
  ];
  const session = await openSession(t, createOnboardedOptions());
  await openTestPad(session);
  await runKeySequence(session, [...bouncingPress, ...bouncingPress, ...bouncingPress]);

  await clickButtons(session, 'Turn on', 'Close Test Pad');

  await waitForHeading(session, 'Advanced');
  await runKeySequence(session, bouncingPress);
  assert.equal(await session.getResult('Media volume'), '8 / 15');
});

test('the window that the Test Pad suggests turns two slow taps into a double tap', async (t) => {
  const slowDoubleTap = [
    ...listPressSteps('volume_up', { delayMs: 1200 }),
    ...listPressSteps('volume_up', { delayMs: 350 }),
  ];
  const buttons = { volume_up: { double: createBinding('next_track') } };
  const session = await openSession(t, createOnboardedOptions({ buttons }));
  await openTestPad(session);
  await runKeySequence(session, Array(6).fill(slowDoubleTap).flat());

  await clickButtons(session, 'Use it', 'Close Test Pad');

  await waitForHeading(session, 'Advanced');
  await runKeySequence(session, slowDoubleTap);
  assert.equal(await session.getResult('Track'), '2');
});

test('the Test Pad reports a press and executes nothing', async (t) => {
  const buttons = { volume_down: { single: createBinding('flashlight') } };
  const session = await openSession(t, createOnboardedOptions({ buttons }));
  await openTestPad(session);

  await session.tapButton('volume_down');
  await session.doubleTapButton('back');

  await session.app
    .getByLabel(/^Volume Down · Single tap · \d+ ms$/)
    .first()
    .waitFor();
  await session.app
    .getByLabel(/^Back · Double tap · \d+ ms$/)
    .first()
    .waitFor();
  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'off', 'Media volume': '7 / 15' });
});
