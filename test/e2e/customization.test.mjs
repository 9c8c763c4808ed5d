import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerDialog,
  bindGesture,
  chooseApp,
  clickButtons,
  clickSwitch,
  findCardWithText,
  getResults,
  getStoredConfig,
  longPressButton,
  openTab,
  switchToApp,
  waitForButton,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, MUSIC_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const SAMPLE_COUNT = 5;
const NEXT_TRACK = createBinding('next_track');
const FLASHLIGHT = createBinding('flashlight');
const NEXT_TRACK_IN_TWO_APPS = {
  buttons: {
    volume_up: {
      appBindings: [
        { packageName: MUSIC_PACKAGE, label: 'Music', single: NEXT_TRACK },
        { packageName: MAPS_PACKAGE, label: 'Maps', single: NEXT_TRACK },
      ],
    },
  },
};

const createTap = (delayMs) => [
  { delayMs, keyEvent: 'key_down', buttonId: 'volume_up' },
  { keyEvent: 'key_up', buttonId: 'volume_up' },
];

async function openTestPad(t, doubleTapMs) {
  const session = await openSession(t, createOnboardedOptions({ settings: { doubleTapMs } }));
  await openTab(session, 'Advanced');
  await clickButtons(session, 'Test Pad');
  await waitForText(session, 'Press any button');
  return session;
}

/** Applies the Test Pad's suggestion, and resolves to the stored double-tap window. */
async function applySuggestion(session) {
  await clickButtons(session, 'Use it');
  await waitForText(session, 'Your timing fits');
  return (await getStoredConfig(session)).settings.doubleTapMs;
}

test('five quick double taps lead to a shorter double-tap window', async (t) => {
  const session = await openTestPad(t, 1000);

  for (let index = 0; index < SAMPLE_COUNT; index++) await session.doubleTapButton('volume_up');

  await waitForText(session, 'You tap quickly');
  const doubleTapMs = await applySuggestion(session);
  assert.ok(doubleTapMs < 1000, `Expected doubleTapMs below 1000, but it is ${doubleTapMs}`);
});

test('double taps that arrive as two single taps lead to a longer double-tap window', async (t) => {
  const session = await openTestPad(t, 100);
  const slowDoubleTap = [...createTap(1200), ...createTap(350)];

  await session.sendKeySequence(Array.from({ length: SAMPLE_COUNT + 1 }, () => slowDoubleTap).flat());
  await session.waitUntilIdle();

  await waitForText(session, 'Give yourself more time');
  const doubleTapMs = await applySuggestion(session);
  assert.ok(doubleTapMs > 350, `Expected doubleTapMs above 350, but it is ${doubleTapMs}`);
});

test('the worn button filter stores a debounce of 40 ms and shows on the card', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await clickButtons(session, 'Volume Up');

  await clickSwitch(session, 'Worn button filter');

  await clickButtons(session, 'Navigate up');
  await findCardWithText(session, 'Volume Up', 'Worn button filter is on').waitFor();
  assert.equal((await getStoredConfig(session)).buttons.volume_up.debounceMs, 40);
});

test('a bouncing contact counts as one press only while the worn button filter is on', async (t) => {
  // The largest debounce that the schema allows, because a loaded machine can delay an event by more than 40 ms.
  const session = await openSession(t, createOnboardedOptions({ buttons: { volume_up: { debounceMs: 200 } } }));
  async function pressWithBounce() {
    await session.sendKeySequence([...createTap(), ...createTap(), ...createTap()]);
    await session.waitUntilIdle();
  }
  // The JVM loads classes during the first press, which delays the events that follow.
  await session.tapButton('volume_up');

  await pressWithBounce();
  assert.equal(await session.getResult('Media volume'), '9 / 15');

  await clickButtons(session, 'Volume Up');
  await clickSwitch(session, 'Worn button filter');
  await pressWithBounce();
  assert.equal(await session.getResult('Media volume'), '12 / 15');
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

test('Reset clears the per-app bindings that the card counts', async (t) => {
  const session = await openSession(t, createOnboardedOptions(NEXT_TRACK_IN_TWO_APPS));
  await findCardWithText(session, 'Volume Up', 'Different in 2 apps').click();

  await clickButtons(session, 'Reset to default');
  await answerDialog(session, 'Reset');

  await waitForButton(session, 'Different in some apps None');
  await switchToApp(session, MUSIC_PACKAGE);
  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Media volume'), { Track: '1', 'Media volume': '8 / 15' });
});

test('a remapped double tap and long press vibrate, and a single tap does not', async (t) => {
  const buttons = { volume_up: { single: NEXT_TRACK, double: NEXT_TRACK, long: NEXT_TRACK } };
  const session = await openSession(t, createOnboardedOptions({ buttons }));

  await session.tapButton('volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Vibrations'), { Track: '2', Vibrations: '0' });

  await session.doubleTapButton('volume_up');
  await longPressButton(session, 'volume_up');
  assert.deepEqual(await getResults(session, 'Track', 'Vibrations'), { Track: '4', Vibrations: '2' });
});

test('nothing vibrates after Vibrate is switched off', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ buttons: { volume_down: { long: FLASHLIGHT } } }));
  await openTab(session, 'Advanced');

  await clickSwitch(session, 'Vibrate');

  await longPressButton(session, 'volume_down');
  assert.deepEqual(await getResults(session, 'Torch', 'Vibrations'), { Torch: 'on', Vibrations: '0' });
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
