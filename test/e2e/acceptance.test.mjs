import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerDialog,
  bindButton,
  bindGesture,
  chooseApp,
  clickButtons,
  clickChoice,
  dragSlider,
  excludeApp,
  findCardWithText,
  findControl,
  finishOnboarding,
  getResults,
  getStoredConfig,
  openTab,
  switchToApp,
  waitForButton,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const BEFORE_NOTIFICATION_OFFER = { settings: { notificationsOffered: false } };

async function acceptNotificationOffer(session) {
  await waitForHeading(session, 'Allow notifications?');
  await answerDialog(session, 'Allow');
  await session.answerSystemScreen('Allow');
}

test('from a fresh install, holding Volume Down in the panel turns the torch on', async (t) => {
  const session = await openSession(t);
  await finishOnboarding(session);
  await clickButtons(session, 'Volume Down');
  await bindGesture(session, 'Long press', 'Flashlight');
  await acceptNotificationOffer(session);

  await session.panel.getByRole('button', { name: 'Volume Down' }).hover();
  await session.page.mouse.down();
  await session.panel.getByRole('status', { name: 'Torch' }).getByText('on', { exact: true }).waitFor();
  await session.page.mouse.up();
  await session.waitUntilIdle();

  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'on', 'Media volume': '7 / 15' });
});

test('acceptance check 1: Onboarding appears, and Continue is disabled until accessibility is on', async (t) => {
  const session = await openSession(t);
  await waitForText(session, 'Give your buttons');
  assert.equal(await findControl(session, 'button', 'Continue').isDisabled(), true);

  await clickButtons(session, 'Agree and open settings');
  await session.answerSystemScreen('Decline');
  assert.equal(await findControl(session, 'button', 'Continue').isDisabled(), true);

  await clickButtons(session, 'Agree and open settings');
  await session.answerSystemScreen('Allow');
  await clickButtons(session, 'Continue');
  await waitForHeading(session, 'Buttons');
});

test('acceptance check 2: a long press turns the torch on and leaves the volume unchanged', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Long press', 'Flashlight');

  await session.holdButton('volume_down', 1000);

  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'on', 'Media volume': '7 / 15' });
});

test('acceptance check 3: a double tap skips the track, and a single press still raises the volume', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Up', 'Double tap', 'Next track');

  await session.doubleTapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '7 / 15' });

  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '8 / 15' });
});

test('acceptance check 4: Back with No action does nothing in another app', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Back', 'Single tap');
  await waitForText(session, 'Press it now');
  await session.tapButton('back');
  await clickButtons(session, 'Continue');
  await clickChoice(session, 'No action');
  await waitUntilPickerClosed(session);
  await switchToApp(session, MAPS_PACKAGE);
  const expectedState = await session.getDeviceState();

  await session.tapButton('back');

  const state = await session.getDeviceState();
  assert.deepEqual(state, { ...expectedState, recentActivity: state.recentActivity });
});

test('acceptance check 5: the long-press slider stops at 200 and at 2000', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await openTab(session, 'Advanced');

  await dragSlider(session, 'Long press', -0.08);
  await waitForText(session, /How long to hold\s*200\s*ms/);
  assert.equal((await getStoredConfig(session)).settings.longPressMs, 200);

  await dragSlider(session, 'Long press', 1.08);
  await waitForText(session, /How long to hold\s*2000\s*ms/);
  assert.equal((await getStoredConfig(session)).settings.longPressMs, 2000);
});

test('acceptance check 6: remapping pauses in an excluded app and resumes after leaving it', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Single tap', 'Flashlight');
  await excludeApp(session, 'Maps');

  await switchToApp(session, MAPS_PACKAGE);
  await session.tapButton('volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'off', 'Media volume': '6 / 15' });

  await switchToApp(session, MUSIC_PACKAGE);
  await session.tapButton('volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'on', 'Media volume': '6 / 15' });
});

test('acceptance check 7: during a call, a remapped Volume Down changes only the call volume', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Single tap', 'Flashlight');
  await openTab(session, 'Advanced');
  assert.equal(await findControl(session, 'switch', 'Pause during calls').isChecked(), true);
  await session.setDeviceState({ callActive: true });

  await session.tapButton('volume_down');

  assert.deepEqual(await getResults(session, 'Torch', 'Media volume', 'Call volume'), {
    Torch: 'off',
    'Media volume': '7 / 15',
    'Call volume': '2 / 7',
  });
});

test('acceptance check 8: without device admin the screen stays on, and a notification offers it', async (t) => {
  const session = await openSession(t, createOnboardedOptions(BEFORE_NOTIFICATION_OFFER));
  await clickButtons(session, 'Volume Down', 'Long press');
  await clickChoice(session, 'Turn screen off');
  await answerDialog(session, 'Not now');
  await acceptNotificationOffer(session);

  await session.holdButton('volume_down');

  assert.equal(await session.getResult('Screen'), 'on');
  await session.panel.getByRole('button', { name: 'Tap to allow device admin' }).waitFor();
});

test('acceptance check 9: launching an uninstalled app shows a toast and marks the card', async (t) => {
  const session = await openSession(t, createOnboardedOptions(BEFORE_NOTIFICATION_OFFER));
  await clickButtons(session, 'Volume Up', 'Long press');
  await clickChoice(session, 'Launch app');
  await chooseApp(session, 'Maps');
  // Android hides a background toast without this permission.
  await acceptNotificationOffer(session);
  await clickButtons(session, 'Navigate up');
  await switchToApp(session, MUSIC_PACKAGE);
  await session.setDeviceState({ uninstalledPackages: [MAPS_PACKAGE] });

  await Promise.all([session.phone.getByText('App not installed').waitFor(), session.holdButton('volume_up')]);

  await switchToApp(session, REBUTTON_PACKAGE);
  await findCardWithText(session, 'Volume Up', 'App not installed').waitFor();
});

test('acceptance check 10: Reset to default restores all three rows and the badge', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Volume Up');
  await bindGesture(session, 'Single tap', 'No action');
  await bindGesture(session, 'Double tap', 'Home');
  await clickButtons(session, 'Long press');
  await clickChoice(session, 'Flashlight');
  // No gesture raises the volume any more.
  await answerDialog(session, 'Remove anyway');
  await waitUntilPickerClosed(session);

  await clickButtons(session, 'Reset to default');
  await answerDialog(session, 'Reset');

  await waitForButton(session, 'Single tap Default');
  await waitForButton(session, 'Double tap Default');
  await waitForButton(session, 'Long press Default');
  await clickButtons(session, 'Navigate up');
  await findCardWithText(session, 'Volume Up', 'Not remapped').waitFor();
});

test('acceptance check 11: with accessibility revoked, the red banner shows and keys act normally', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Single tap', 'Flashlight');

  await switchToApp(session, MAPS_PACKAGE);
  await session.setDeviceState({ accessibility: 'off' });
  await switchToApp(session, REBUTTON_PACKAGE);

  await waitForHeading(session, 'Permissions');
  await clickButtons(session, 'Navigate up');
  await waitForButton(session, 'Rebutton isn’t running');
  await session.tapButton('volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'off', 'Media volume': '6 / 15' });
});
