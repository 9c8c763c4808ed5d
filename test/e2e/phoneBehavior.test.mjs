import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clickButtons,
  clickChoice,
  findCardWithText,
  findControl,
  findDialog,
  getResults,
  openTestPad,
  switchToApp,
  waitForButton,
  waitForForegroundSurface,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, REBUTTON_PACKAGE, WITH_ANIMATIONS } from './sessionOptions.mjs';

const openSession = setUpHarness();

const ON_SCREEN_NAVIGATION = { deviceState: { doNavigationKeysReachService: false } };
const FLASHLIGHT_ON_TAP = { buttons: { volume_down: { single: createBinding('flashlight') } } };

async function startKeyDetection(session, buttonLabel) {
  await clickButtons(session, buttonLabel, 'Long press');
  await waitForText(session, 'Press it now');
}

test('a detected button continues to the Action Picker, and the press itself runs nothing', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await startKeyDetection(session, 'Home');

  await session.tapButton('home');

  await waitForText(session, 'Home can be remapped on this phone.');
  assert.equal((await session.getDeviceState()).foregroundPackage, REBUTTON_PACKAGE);
  await clickButtons(session, 'Continue');
  await waitForText(session, 'Home · Now: Default');
});

test('a Home press that the system handles makes the button undetectable and not editable', async (t) => {
  const session = await openSession(t, createOnboardedOptions(ON_SCREEN_NAVIGATION));
  await startKeyDetection(session, 'Home');

  await session.tapButton('home');

  await waitForForegroundSurface(session, 'Home screen');
  await switchToApp(session, REBUTTON_PACKAGE);
  await waitForText(session, 'Android handled Home itself.');
  await clickButtons(session, 'Close');
  assert.equal(await findControl(session, 'button', 'Long press').isDisabled(), true);
  await clickButtons(session, 'Navigate up');
  await findCardWithText(session, 'Home', 'Not detectable on this device').waitFor();
});

test('a Back press that the system handles ends the check without leaving its page', async (t) => {
  const session = await openSession(t, createOnboardedOptions(ON_SCREEN_NAVIGATION));
  await startKeyDetection(session, 'Back');

  await session.tapButton('back');

  await waitForText(session, 'Android handled Back itself.');
});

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

test('the Test Pad consumes presses only while the app is in the foreground', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await openTestPad(session);

  await switchToApp(session, MAPS_PACKAGE);
  await session.tapButton('volume_up');
  assert.equal(await session.getResult('Media volume'), '8 / 15');

  await switchToApp(session, REBUTTON_PACKAGE);
  await session.page.waitForFunction(() => globalThis.device.store.getState().isTestPadOpen);
  await session.tapButton('volume_up');
  assert.equal(await session.getResult('Media volume'), '8 / 15');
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

test('system Back cancels a dialog and stays on its page', async (t) => {
  const session = await openSession(t, createOnboardedOptions(FLASHLIGHT_ON_TAP));
  await clickButtons(session, 'Volume Down', 'Reset to default');
  await findDialog(session).waitFor();

  await session.tapButton('back');

  await findDialog(session).waitFor({ state: 'hidden' });
  await waitForButton(session, 'Single tap Flashlight');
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

test('the notification for lost accessibility opens Permissions and stays until it is on again', async (t) => {
  const session = await openSession(t, createOnboardedOptions({ deviceState: { notifications: true } }));
  const notification = session.panel.getByRole('button', { name: 'Tap to turn accessibility back on' });
  await session.setDeviceState({ accessibility: 'off' });
  await clickButtons(session, 'Skip');
  await waitForHeading(session, 'Buttons');
  await switchToApp(session, MAPS_PACKAGE);

  await notification.click();

  await waitForHeading(session, 'Permissions');
  assert.equal(await notification.isVisible(), true);
  await clickButtons(session, 'Agree and open settings');
  await session.answerSystemScreen('Allow');
  await notification.waitFor({ state: 'detached' });
});

test("the app follows the browser's locale", async (t) => {
  const session = await openSession(t, createOnboardedOptions({ locale: 'de-DE', shouldStartEngine: false }));

  await waitForText(session, 'Neubelegung ist an');
});
