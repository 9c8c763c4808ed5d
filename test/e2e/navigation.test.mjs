import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clickButtons,
  clickChoice,
  findControl,
  findPickerCloseButton,
  getStoredConfig,
  openTab,
  pickBackupFile,
  waitForHeading,
  waitForText,
  waitUntilPickerClosed,
} from '../../dev/browser/appSteps.mjs';
import { createBackupText, createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, WITH_ANIMATIONS } from './sessionOptions.mjs';

const openSession = setUpHarness();

const SECOND_TAP_DELAY_SECONDS = 0.15;
// After this time, the app takes a tap at any position for a new one.
const SECOND_TAP_TIMEOUT_MS = 400;
const OPTIONS = createOnboardedOptions({ shouldStartEngine: false, shouldDelaySecondClicks: false });
const BACKUP_TEXT = createBackupText({ buttons: { volume_up: { long: createBinding('flashlight') } } });

/**
 * Taps `locator`, waits for `nextLocator`, and taps the same position again. The second tap has a timestamp 150 ms
 * after the first, however long the machine took to render.
 */
async function tapTwice({ page }, locator, nextLocator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  async function tapAtTime(timestamp) {
    const event = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp };
    await devTools.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
    await devTools.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
  }

  const timestamp = Date.now() / 1000;
  await tapAtTime(timestamp);
  await nextLocator.click({ trial: true });
  await tapAtTime(timestamp + SECOND_TAP_DELAY_SECONDS);
  await devTools.detach();
}

const findExactButton = ({ app }, name) => app.getByRole('button', { name, exact: true });
const getLongPressAction = async (session) => (await getStoredConfig(session)).buttons.volume_up.long.actionType;

async function openRestorePreview(t) {
  const session = await openSession(t, OPTIONS);
  await openTab(session, 'Advanced');
  await pickBackupFile(session, BACKUP_TEXT);
  return session;
}

test('a second tap on Restore does not press Done', async (t) => {
  const session = await openRestorePreview(t);

  await tapTwice(session, findExactButton(session, 'Restore'), findExactButton(session, 'Undo'));

  await findExactButton(session, 'Undo').press('Enter');
  await waitForText(session, 'Changes undone');
});

async function openPicker(t) {
  const session = await openSession(t, OPTIONS);
  for (const label of ['Volume Up', 'Long press']) {
    await clickButtons(session, label);
    await session.page.waitForTimeout(SECOND_TAP_TIMEOUT_MS);
  }
  await findPickerCloseButton(session).click({ trial: true });
  return session;
}

test('a second tap on Launch app does not choose the app under the finger', async (t) => {
  const session = await openPicker(t);

  await tapTwice(session, findControl(session, 'radio', 'Launch app'), findControl(session, 'radio', 'Calendar'));

  assert.equal(await getLongPressAction(session), 'default');
});

test('a tap on the dimmed area closes the Action Picker', async (t) => {
  const session = await openPicker(t);

  await session.phone.click({ position: { x: 300, y: 70 } });

  await waitUntilPickerClosed(session);
  await waitForHeading(session, 'Volume Up');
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
