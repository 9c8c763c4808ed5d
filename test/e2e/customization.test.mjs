import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bindGesture,
  chooseApp,
  clickButtons,
  clickChoice,
  clickSwitch,
  findCardWithText,
  findControl,
  getResults,
  openTab,
  switchToApp,
  waitForForegroundSurface,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FLASHLIGHT = createBinding('flashlight');
const WITH_HEADSET = { deviceState: { isHeadsetConnected: true } };

async function startLearning(session) {
  await clickButtons(session, 'Add a button');
  await waitForText(session, 'Press the button');
}

/** Adds a key from the Buttons tab, and ends on its page. */
async function addButton(session, keyName) {
  await startLearning(session);
  await session.tapButton(keyName);
  await clickButtons(session, 'Add button');
}

test('a side key turns the flashlight on', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await addButton(session, 'side_key');
  await waitForHeading(session, 'Side key');
  await bindGesture(session, 'Single tap', 'Flashlight');

  await session.tapButton('side_key');

  assert.equal(await session.getResult('Torch'), 'on');
});

test('a key with key code 0 can be added', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await addButton(session, 'extra_key');
  await bindGesture(session, 'Long press', 'Flashlight');

  await session.holdButton('extra_key');

  assert.equal(await session.getResult('Torch'), 'on');
});

test('a shutter that sends Volume Up is remapped apart from the volume key of the phone', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await addButton(session, 'shutter');
  await bindGesture(session, 'Single tap', 'Next page');

  await session.tapButton('shutter');
  await session.tapButton('volume_up');

  assert.deepEqual(await getResults(session, 'Page', 'Media volume'), { Page: '6', 'Media volume': '8 / 15' });
});

test('both volume keys together run an action and leave the volume unchanged', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Two buttons together');
  await findControl(session, 'checkbox', 'Volume Up').click();
  await findControl(session, 'checkbox', 'Volume Down').click();
  await clickButtons(session, 'Choose action');
  await clickChoice(session, 'Play or pause');
  await waitUntilPickerClosed(session);

  await session.pressButtonsTogether('volume_up', 'volume_down');

  assert.deepEqual(await getResults(session, 'Playback', 'Media volume'), {
    Playback: 'paused',
    'Media volume': '7 / 15',
  });
});

test('a triple click of the headset button plays the previous track', async (t) => {
  const session = await openSession(t, createOnboardedOptions(WITH_HEADSET));
  await session.setDeviceState({ trackNumber: 5 });
  await findCardWithText(session, 'Headset', 'Not remapped').click();
  await bindGesture(session, 'Triple tap', 'Previous track');

  await session.tripleTapButton('headset');

  assert.deepEqual(await getResults(session, 'Track', 'Playback'), { Track: '4', Playback: 'playing' });
});

test('a volume key skips tracks only while music plays', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Volume Up', 'Different at some times', 'While music plays');
  await bindGesture(session, 'Single tap', 'Next track');

  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '7 / 15' });

  await session.setDeviceState({ isPlaying: false });
  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '8 / 15' });
});

test('a hold mutes the microphone in a call, although remapping pauses during calls', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Volume Down', 'Long press', 'Set it for calls');
  await waitUntilPickerClosed(session);
  await session.setDeviceState({ callActive: true });

  await session.holdButton('volume_down');

  assert.deepEqual(await getResults(session, 'Microphone', 'Call volume'), {
    Microphone: 'muted',
    'Call volume': '3 / 7',
  });
});

test('a per-app binding runs in its app and nowhere else', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Volume Up', 'Different in some apps', 'Add an app');
  await chooseApp(session, 'Music');
  await waitForText(session, 'In Music');
  await bindGesture(session, 'Single tap', 'Next track');

  await switchToApp(session, MUSIC_PACKAGE);
  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '7 / 15' });

  await switchToApp(session, MAPS_PACKAGE);
  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '2', 'Media volume': '8 / 15' });
});

test('the flashlight preset turns the torch on with the gesture that it names', async (t) => {
  const session = await openSession(t, createOnboardedOptions());

  await clickButtons(session, 'Quick flashlight', 'Apply');

  await waitForText(session, 'Hold Volume Down for light');
  await session.holdButton('volume_down');
  assert.equal(await session.getResult('Torch'), 'on');
});

test('after Swap Back and Recents, Back shows the recent apps at key-down', async (t) => {
  const session = await openSession(
    t,
    createOnboardedOptions({ keyDetection: { back: 'detected', recents: 'detected' } }),
  );
  await clickButtons(session, 'Swap Back and Recents', 'Apply', 'Done');

  await session.sendKeySequence([{ keyEvent: 'key_down', buttonId: 'back' }]);

  await waitForForegroundSurface(session, 'Recents');
  assert.deepEqual((await session.getDeviceState()).log, ['run recents']);
});

test('a long press vibrates until Vibrate is switched off', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ buttons: { volume_down: { long: FLASHLIGHT } } }));
  await session.holdButton('volume_down');
  await openTab(session, 'Advanced');

  await clickSwitch(session, 'Vibrate');

  await session.holdButton('volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Vibrations'), { Torch: 'off', Vibrations: '1' });
});

test('the Quick Settings tile pauses remapping, and the app shows it on resume', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ buttons: { volume_down: { single: FLASHLIGHT } } }));
  await waitForText(session, 'Remapping is on');
  await switchToApp(session, MAPS_PACKAGE);

  await session.panel.getByLabel('Quick Settings tile').click();

  await session.tapButton('volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Media volume'), { Torch: 'off', 'Media volume': '6 / 15' });
  await switchToApp(session, REBUTTON_PACKAGE);
  await waitForText(session, 'Remapping is off');
});
