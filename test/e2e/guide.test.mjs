import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clickButtons,
  clickSwitch,
  getResults,
  longPressButton,
  switchToApp,
  waitForButton,
  waitForForegroundSurface,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FLASHLIGHT_ON_VOLUME_DOWN = { buttons: { volume_down: { long: createBinding('flashlight') } } };

test('three taps from the Buttons tab give a broken Back button a working replacement', async (t) => {
  const session = await openSession(t, createOnboardedOptions());

  await clickButtons(session, 'Fix a broken button', 'Back', 'Apply');

  await waitForText(session, 'Hold Volume Down to go back');
  await switchToApp(session, MAPS_PACKAGE);
  await longPressButton(session, 'volume_down');
  await waitForForegroundSurface(session, 'Home screen');
  assert.equal(await session.getResult('Media volume'), '7 / 15');
});

test('trying the new Back gesture at once finishes the guide', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Fix a broken button', 'Back', 'Apply');
  await waitForText(session, 'Try it now');

  await longPressButton(session, 'volume_down');

  await waitForButton(session, 'Volume Down Tap: Default · Double: Default · Long: Back');
});

test('Undo in the guide gives the replacement button its normal job again', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Fix a broken button', 'Back', 'Apply');

  await clickButtons(session, 'Undo');

  await waitForButton(session, 'Apply');
  await longPressButton(session, 'volume_down');
  assert.deepEqual((await session.getDeviceState()).log, ['pass key_down volume_down', 'pass key_up volume_down']);
});

test('a button that presses itself does nothing on any gesture', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Fix a broken button', 'Volume Up');

  await clickSwitch(session, 'It presses itself');
  await clickButtons(session, 'Apply', 'Done');

  await waitForButton(session, 'Volume Up Tap: Off · Double: Off · Long: Off');
  await session.tapButton('volume_up');
  await session.doubleTapButton('volume_up');
  await longPressButton(session, 'volume_up');
  assert.equal(await session.getResult('Media volume'), '7 / 15');
});

test('the guide proposes a free gesture and keeps an existing binding', async (t) => {
  const session = await openSession(t, createOnboardedOptions(FLASHLIGHT_ON_VOLUME_DOWN));

  await clickButtons(session, 'Fix a broken button', 'Home', 'Apply', 'Done');

  await waitForButton(session, 'Volume Up Tap: Default · Double: Default · Long: Home');
  await waitForButton(session, 'Volume Down Tap: Default · Double: Default · Long: Flashlight');
});

test('the music preset skips forward and back with the volume keys', async (t) => {
  const session = await openSession(t, createOnboardedOptions());

  await clickButtons(session, 'Music controls', 'Apply', 'Done');

  await longPressButton(session, 'volume_up');
  assert.equal(await session.getResult('Track'), '2');
  await longPressButton(session, 'volume_down');
  assert.equal(await session.getResult('Track'), '1');
});

test('quick taps still lower the volume after the music preset', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Music controls', 'Apply', 'Done');

  await session.doubleTapButton('volume_down');

  assert.equal(await session.getResult('Media volume'), '5 / 15');
});

test('the flashlight preset turns the torch on with the gesture that it names', async (t) => {
  const session = await openSession(t, createOnboardedOptions());

  await clickButtons(session, 'Quick flashlight', 'Apply');

  await waitForText(session, 'Hold Volume Down for light');
  await longPressButton(session, 'volume_down');
  assert.equal(await session.getResult('Torch'), 'on');
});

test('a preset keeps an existing binding by default', async (t) => {
  const session = await openSession(t, createOnboardedOptions(FLASHLIGHT_ON_VOLUME_DOWN));

  await clickButtons(session, 'Music controls', 'Apply', 'Done');

  await waitForButton(session, 'Volume Down Tap: Default · Double: Default · Long: Flashlight');
});

async function overwriteWithMusicPreset(t) {
  const session = await openSession(t, createOnboardedOptions(FLASHLIGHT_ON_VOLUME_DOWN));
  await session.setDeviceState({ trackNumber: 5 });
  await clickButtons(session, 'Music controls');
  await clickSwitch(session, 'Replace what I set up');
  await clickButtons(session, 'Apply');
  await waitForButton(session, 'Undo');
  return session;
}

test('a preset overwrites a binding on request', async (t) => {
  const session = await overwriteWithMusicPreset(t);

  await longPressButton(session, 'volume_down');

  assert.deepEqual(await getResults(session, 'Track', 'Torch'), { Track: '4', Torch: 'off' });
});

test('Undo brings back a binding that a preset overwrote', async (t) => {
  const session = await overwriteWithMusicPreset(t);

  await clickButtons(session, 'Undo');

  await waitForButton(session, 'Apply');
  await longPressButton(session, 'volume_down');
  assert.deepEqual(await getResults(session, 'Track', 'Torch'), { Track: '5', Torch: 'on' });
});
