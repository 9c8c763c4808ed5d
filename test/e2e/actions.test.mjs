import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bindButton,
  chooseApp,
  clickButtons,
  clickChoice,
  findPickerCloseButton,
  switchToApp,
  waitForForegroundSurface,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MUSIC_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

// API 33 is the last level that offers every action.
const CAPABLE_DEVICE = {
  apiLevel: 33,
  deviceAdmin: true,
  notificationPolicy: true,
  notifications: true,
  writeSettings: true,
};
const INITIAL_RESULTS = {
  foregroundPackage: REBUTTON_PACKAGE,
  systemOverlay: null,
  isScreenOn: true,
  mediaVolume: 7,
  trackNumber: 5,
  log: [],
};

const expectResult = (label, expected) => async (session) => assert.equal(await session.getResult(label), expected);
const expectForegroundSurface = (name) => (session) => waitForForegroundSurface(session, name);
const expectLogEntry = (entry) => (session) => session.panel.getByRole('log').getByText(entry).waitFor();

/** Each action is bound to a tap of Volume Down, which is pressed in Music after a visit to Reader. */
const ACTION_CASES = [
  { label: 'No action', verifyResult: expectResult('Media volume', '7 / 15') },
  { label: 'Default', verifyResult: expectResult('Media volume', '6 / 15') },
  { label: 'Back', verifyResult: expectForegroundSurface('Home screen') },
  { label: 'Home', verifyResult: expectForegroundSurface('Home screen') },
  { label: 'Recents', verifyResult: expectForegroundSurface('Recents') },
  { label: 'Previous app', verifyResult: expectForegroundSurface('Reader') },
  { label: 'Notifications', verifyResult: expectForegroundSurface('Notification shade') },
  { label: 'Quick Settings', verifyResult: expectForegroundSurface('Quick Settings') },
  { label: 'Flashlight', verifyResult: expectResult('Torch', 'on') },
  { label: 'Screenshot', verifyResult: expectResult('Screenshots', '1') },
  { label: 'Turn screen off', verifyResult: expectResult('Screen', 'off') },
  { label: 'Close current app', verifyResult: expectLogEntry(`run kill_foreground ${MUSIC_PACKAGE}`) },
  { label: 'Power menu', verifyResult: expectForegroundSurface('Power menu') },
  { label: 'Mute microphone', verifyResult: expectResult('Microphone', 'muted') },
  { label: 'Silent or vibrate', verifyResult: expectResult('Ringer', 'vibrate') },
  { label: 'Turn on Do Not Disturb', verifyResult: expectResult('Do Not Disturb', 'on') },
  { label: 'Rotate screen', verifyResult: expectResult('Orientation', 'landscape') },
  { label: 'Play or pause', verifyResult: expectResult('Playback', 'paused') },
  { label: 'Next track', verifyResult: expectResult('Track', '6') },
  { label: 'Previous track', verifyResult: expectResult('Track', '4') },
  {
    label: 'Change volume',
    chooseParameter: (session) => clickChoice(session, 'Up'),
    verifyResult: expectResult('Media volume', '8 / 15'),
  },
  {
    label: 'Launch app',
    chooseParameter: (session) => chooseApp(session, 'Calendar'),
    verifyResult: expectForegroundSurface('Calendar'),
  },
  {
    label: 'Launch shortcut',
    chooseParameter: (session) => clickButtons(session, 'Directions'),
    verifyResult: expectForegroundSurface('Maps'),
  },
  { label: 'Open camera', verifyResult: expectForegroundSurface('Camera') },
  { label: 'Assistant', verifyResult: expectForegroundSurface('Assistant') },
  { label: 'Search', verifyResult: expectForegroundSurface('Search') },
];

// The cases share one session, because opening it takes longer than a case does.
test('every action of the Action Picker has a visible result', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ deviceState: CAPABLE_DEVICE }));
  await clickButtons(session, 'Volume Down');

  await t.test('the cases cover the whole Action Picker', async () => {
    await clickButtons(session, 'Single tap');
    await findPickerCloseButton(session).waitFor();
    assert.equal(await session.app.getByRole('radio').count(), ACTION_CASES.length);
    await findPickerCloseButton(session).click();
    await waitUntilPickerClosed(session);
  });

  for (const { label, chooseParameter, verifyResult } of ACTION_CASES) {
    await t.test(label, async () => {
      await session.setDeviceState(INITIAL_RESULTS);
      await clickButtons(session, 'Single tap');
      await clickChoice(session, label);
      await chooseParameter?.(session);
      await waitUntilPickerClosed(session);
      await switchToApp(session, 'com.example.reader');
      await switchToApp(session, MUSIC_PACKAGE);

      await session.tapButton('volume_down');

      await verifyResult(session);
    });
  }
});

test('a Default tap of a remapped headset button still pauses playback', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ deviceState: { isHeadsetConnected: true } }));
  await bindButton(session, 'Headset', 'Long press', 'Next track');

  await session.tapButton('headset');

  assert.deepEqual((await session.getDeviceState()).log, ['run headset_hook']);
  assert.equal(await session.getResult('Playback'), 'paused');
});
