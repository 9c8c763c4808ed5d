import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bindGesture,
  chooseApp,
  clickButtons,
  clickChoice,
  findControl,
  findPickerCloseButton,
  openTab,
  switchToApp,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

// API 33 is the last level that offers every action.
const CAPABLE_DEVICE = {
  apiLevel: 33,
  deviceAdmin: true,
  notificationPolicy: true,
  notifications: true,
  writeSettings: true,
};
const LINK = 'https://example.com/menu';
const BROADCAST = 'com.example.LIGHTS_ON';
const LAUNCHER = { foregroundPackage: 'com.example.launcher' };

/** All that an action can change, as it is before each press. */
const INITIAL_RESULTS = {
  foregroundPackage: MUSIC_PACKAGE,
  systemOverlay: null,
  isScreenOn: true,
  torchOn: false,
  mediaVolume: 7,
  isMediaMuted: false,
  isPlaying: true,
  trackNumber: 5,
  trackPositionSeconds: 30,
  ringerMode: 'normal',
  isMicrophoneMuted: false,
  isDndOn: false,
  orientation: 'portrait',
  isAutoRotateOn: false,
  screenshotCount: 0,
  scrollPosition: 5,
  pageNumber: 5,
  openedLink: null,
  sentBroadcast: null,
  killedPackage: null,
};

async function saveText(session, fieldLabel, text) {
  await findControl(session, 'textbox', fieldLabel).fill(text);
  await clickButtons(session, 'Save');
}

/** Each action is bound to a tap of Volume Down, which is pressed in Music after a visit to Reader. */
const ACTION_CASES = [
  { label: 'No action', expectedChanges: {} },
  { label: 'Default', expectedChanges: { mediaVolume: 6 } },
  { label: 'Back', expectedChanges: LAUNCHER },
  { label: 'Home', expectedChanges: LAUNCHER },
  { label: 'Recents', expectedChanges: { ...LAUNCHER, systemOverlay: 'Recents' } },
  { label: 'Previous app', expectedChanges: { foregroundPackage: 'com.example.reader' } },
  { label: 'Notifications', expectedChanges: { systemOverlay: 'Notification shade' } },
  { label: 'Quick Settings', expectedChanges: { systemOverlay: 'Quick Settings' } },
  { label: 'All apps', expectedChanges: { ...LAUNCHER, systemOverlay: 'All apps' } },
  { label: 'Scroll up', expectedChanges: { scrollPosition: 4 } },
  { label: 'Scroll down', expectedChanges: { scrollPosition: 6 } },
  { label: 'Next page', expectedChanges: { pageNumber: 6 } },
  { label: 'Previous page', expectedChanges: { pageNumber: 4 } },
  { label: 'Flashlight', expectedChanges: { torchOn: true } },
  { label: 'Screenshot', expectedChanges: { screenshotCount: 1 } },
  { label: 'Turn screen off', expectedChanges: { isScreenOn: false } },
  { label: 'Close current app', expectedChanges: { ...LAUNCHER, killedPackage: MUSIC_PACKAGE } },
  { label: 'Power menu', expectedChanges: { systemOverlay: 'Power menu' } },
  { label: 'Mute microphone', expectedChanges: { isMicrophoneMuted: true } },
  { label: 'Silent or vibrate', expectedChanges: { ringerMode: 'vibrate' } },
  // The engine's own device keeps its state between cases, so the toggle runs while Do Not Disturb is still off.
  { label: 'Do Not Disturb on or off', expectedChanges: { isDndOn: true } },
  { label: 'Turn on Do Not Disturb', expectedChanges: { isDndOn: true } },
  { label: 'Rotate screen', expectedChanges: { orientation: 'landscape' } },
  { label: 'Auto-rotate on or off', expectedChanges: { isAutoRotateOn: true } },
  { label: 'Play or pause', expectedChanges: { isPlaying: false } },
  { label: 'Next track', expectedChanges: { trackNumber: 6 } },
  { label: 'Previous track', expectedChanges: { trackNumber: 4 } },
  { label: 'Fast-forward', expectedChanges: { trackPositionSeconds: 40 } },
  { label: 'Rewind', expectedChanges: { trackPositionSeconds: 20 } },
  {
    label: 'Change volume',
    chooseParameter: (session) => clickChoice(session, 'Up'),
    expectedChanges: { mediaVolume: 8 },
  },
  { label: 'Show volume slider', expectedChanges: { systemOverlay: 'Volume slider' } },
  { label: 'Mute or unmute media', expectedChanges: { isMediaMuted: true } },
  {
    label: 'Launch app',
    chooseParameter: (session) => chooseApp(session, 'Calendar'),
    expectedChanges: { foregroundPackage: 'com.example.calendar' },
  },
  {
    label: 'Launch shortcut',
    chooseParameter: (session) => clickButtons(session, 'Directions'),
    expectedChanges: { foregroundPackage: MAPS_PACKAGE },
  },
  { label: 'Open camera', expectedChanges: { foregroundPackage: 'com.example.camera' } },
  { label: 'Assistant', expectedChanges: { systemOverlay: 'Assistant' } },
  { label: 'Search', expectedChanges: { systemOverlay: 'Search' } },
  {
    label: 'Open a link',
    chooseParameter: (session) => saveText(session, 'Link', LINK),
    expectedChanges: { foregroundPackage: 'com.example.browser', openedLink: LINK },
  },
  {
    label: 'Send a broadcast',
    chooseParameter: (session) => saveText(session, 'Action name', BROADCAST),
    expectedChanges: { sentBroadcast: BROADCAST },
  },
];

async function getResultChanges(session) {
  const state = await session.getDeviceState();
  const changedFields = Object.keys(INITIAL_RESULTS).filter((field) => state[field] !== INITIAL_RESULTS[field]);
  return Object.fromEntries(changedFields.map((field) => [field, state[field]]));
}

// The cases share one session, because opening it takes longer than a case does.
test('every action of the Action Picker has its result, and no other', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ deviceState: CAPABLE_DEVICE }));
  await clickButtons(session, 'Volume Down');

  await t.test('the cases cover the whole Action Picker', async () => {
    await clickButtons(session, 'Single tap');
    await session.app
      .getByRole('radio')
      .nth(ACTION_CASES.length - 1)
      .waitFor();
    assert.equal(await session.app.getByRole('radio').count(), ACTION_CASES.length);
    await findPickerCloseButton(session).click();
    await waitUntilPickerClosed(session);
  });

  for (const { label, chooseParameter, expectedChanges } of ACTION_CASES) {
    await t.test(label, async () => {
      await session.setDeviceState({ ...INITIAL_RESULTS, foregroundPackage: REBUTTON_PACKAGE });
      await clickButtons(session, 'Single tap');
      await clickChoice(session, label);
      await chooseParameter?.(session);
      await waitUntilPickerClosed(session);
      await switchToApp(session, 'com.example.reader');
      await switchToApp(session, MUSIC_PACKAGE);

      await session.tapButton('volume_down');

      assert.deepEqual(await getResultChanges(session), expectedChanges);
    });
  }
});

test('Answer or end call', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ keyDetection: { back: 'detected' } }));
  await clickButtons(session, 'Back', 'Different at some times', 'During calls');
  await bindGesture(session, 'Long press', 'Answer or end call');

  await t.test('answers a ringing call', async () => {
    await session.setDeviceState({ callRinging: true, callActive: false });
    await session.holdButton('back');
    assert.equal(await session.getResult('Call'), 'active');
  });

  await t.test('ends an active call', async () => {
    await session.setDeviceState({ callRinging: false, callActive: true });
    await session.holdButton('back');
    assert.equal(await session.getResult('Call'), 'none');
  });
});

test('Recent activity tells what a press ran, or why it ran nothing', async (t) => {
  const buttons = { volume_down: { single: createBinding('flashlight') } };
  const session = await openSession(t, createOnboardedOptions({ buttons }));
  await session.tapButton('volume_down');
  await openTab(session, 'Advanced');
  await clickButtons(session, 'Recent activity');
  await waitForText(session, 'Ran: Flashlight');

  await session.setDeviceState({ alarmActive: true });
  await session.tapButton('volume_down');

  await waitForText(session, 'Paused for an alarm');
});
