import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clickButtons,
  clickChoice,
  findControl,
  getResults,
  openTestPad,
  switchToApp,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, WITH_ANIMATIONS } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FLASHLIGHT_ON_TAP = { buttons: { volume_down: { single: createBinding('flashlight') } } };

test('the Test Pad reports a press and executes nothing', async (t) => {
  const session = await openSession(t, createOnboardedOptions(FLASHLIGHT_ON_TAP));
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

test('system Back leaves the direction step, then the sheet, then the page', async (t) => {
  const session = await openSession(t, createOnboardedOptions(WITH_ANIMATIONS));
  await clickButtons(session, 'Volume Up', 'Long press');
  await clickChoice(session, 'Change volume');
  await waitForText(session, 'Makes it louder');

  await session.tapButton('back');
  await findControl(session, 'searchbox', 'Search actions').waitFor();

  await session.tapButton('back');
  await waitUntilPickerClosed(session);
  await waitForHeading(session, 'Volume Up');

  await session.tapButton('back');
  await waitForHeading(session, 'Buttons');
});

test('the notification of a failed action leads to the permission that repairs it', async (t) => {
  const buttons = { volume_down: { single: createBinding('screen_off') } };
  const session = await openSession(t, createOnboardedOptions({ buttons, deviceState: { notifications: true } }));
  await switchToApp(session, MAPS_PACKAGE);
  await session.tapButton('volume_down');

  await session.panel.getByRole('button', { name: 'Tap to allow device admin' }).click();

  await waitForHeading(session, 'Permissions');
  await clickButtons(session, 'Allow Device admin');
  await session.answerSystemScreen('Allow');
  await session.tapButton('volume_down');
  assert.equal(await session.getResult('Screen'), 'off');
});

test("the app follows the browser's locale", async (t) => {
  const session = await openSession(t, createOnboardedOptions({ locale: 'de-DE', shouldStartEngine: false }));

  await waitForText(session, 'Neubelegung ist an');
});
