import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clickButtons, getResults, waitForText } from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions } from './sessionOptions.mjs';

const openSession = setUpHarness();

const SCREEN_OFF = { isScreenOn: false, keyguardLocked: true };
const SCREEN_ON = { isScreenOn: true, keyguardLocked: false };

test('after Music controls', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Music controls', 'Apply', 'Done');

  /** Turns the screen off anew, with the fields of `deviceState` changed. */
  async function turnScreenOff(deviceState) {
    await session.setDeviceState({ ...SCREEN_ON, isPlaying: true, trackNumber: 5, mediaVolume: 7, ...deviceState });
    await session.setDeviceState(SCREEN_OFF);
  }
  const getTrackAndVolume = () => getResults(session, 'Track', 'Media volume');

  await t.test('with the screen off, holding Volume Up skips the track and leaves the volume unchanged', async () => {
    await turnScreenOff();
    await session.holdButton('volume_up');
    assert.deepEqual(await getTrackAndVolume(), { Track: '6', 'Media volume': '7 / 15' });
  });

  await t.test('with the screen off, holding Volume Down plays the previous track', async () => {
    await turnScreenOff();
    await session.holdButton('volume_down');
    assert.deepEqual(await getTrackAndVolume(), { Track: '4', 'Media volume': '7 / 15' });
  });

  await t.test('with the screen off, a tap changes the volume by one step', async () => {
    await turnScreenOff();
    await session.tapButton('volume_up');
    assert.deepEqual(await getTrackAndVolume(), { Track: '5', 'Media volume': '8 / 15' });
  });

  await t.test('with the screen off, a hold does nothing until music has played', async () => {
    await turnScreenOff({ isPlaying: false });
    await session.holdButton('volume_up');
    assert.deepEqual(await getTrackAndVolume(), { Track: '5', 'Media volume': '7 / 15' });
  });

  await t.test('with the screen on, a hold skips the track while music plays', async () => {
    await session.setDeviceState({ ...SCREEN_ON, isPlaying: true, trackNumber: 5, mediaVolume: 7 });
    await session.holdButton('volume_up');
    assert.deepEqual(await getTrackAndVolume(), { Track: '6', 'Media volume': '7 / 15' });
  });
});

/** Runs the screen-off check with one hold of Volume Up, which is bound to Next track with the screen off. */
async function runScreenOffCheck(t, deviceState) {
  const overrides = [{ condition: { type: 'screen_off' }, long: createBinding('next_track') }];
  const session = await openSession(t, createOnboardedOptions({ buttons: { volume_up: { overrides } }, deviceState }));
  await clickButtons(session, 'Volume Up', 'Different at some times', 'Screen off', 'Screen-off check', 'Start check');
  await waitForText(session, 'Then press a volume key and come back.');
  await session.setDeviceState(SCREEN_OFF);
  await session.holdButton('volume_up');
  await session.setDeviceState(SCREEN_ON);
  return session;
}

test('the screen-off check reports the key that arrived, in place of running its binding', async (t) => {
  const session = await runScreenOffCheck(t);

  await waitForText(session, 'Arrived with the screen off: Volume Up');
  assert.equal(await session.getResult('Track'), '1');
});

test('the screen-off check reports a phone that never delivers the keys', async (t) => {
  const session = await runScreenOffCheck(t, { doSessionKeysArrive: false });

  await waitForText(session, 'No press arrived');
});
