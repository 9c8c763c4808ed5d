import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bindGesture,
  chooseApp,
  clickButtons,
  clickChoice,
  findCardWithText,
  findControl,
  getResults,
  switchToApp,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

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
