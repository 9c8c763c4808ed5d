// Steps through the app's UI that the end-to-end tests and the screenshots share.
import { readFile } from 'node:fs/promises';

/** Finds a control whose accessible name starts with the words of `label`. Rows append their description to it. */
export function findControl({ app }, role, label) {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return app.getByRole(role, { name: new RegExp(`^${escapedLabel}( |$)`) });
}

export async function clickButtons(session, ...labels) {
  for (const label of labels) await findControl(session, 'button', label).last().click();
}

export const clickChoice = (session, label) => findControl(session, 'radio', label).click();
export const clickSwitch = (session, label) => findControl(session, 'switch', label).click();
export const openTab = (session, label) => findControl(session, 'tab', label).click();

export async function waitForText({ app }, text) {
  await app.getByText(text).filter({ visible: true }).last().waitFor();
}

/** Drags the thumb of a slider to `ratio` of its track. A ratio outside 0 to 1 drags past the end. */
export async function dragSlider(session, label, ratio) {
  const { mouse } = session.page;
  const { x, y, width, height } = await findControl(session, 'slider', label).boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * ratio, y + height / 2, { steps: 5 });
  await mouse.up();
}

/** Picks a file with `content` for "Restore a backup", from the Advanced tab. */
export async function pickBackupFile(session, content) {
  const [fileChooser] = await Promise.all([
    session.page.waitForEvent('filechooser'),
    clickButtons(session, 'Restore a backup'),
  ]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Saves a backup from the Advanced tab, and resolves to the downloaded file. */
export async function downloadBackupFile(session) {
  const [download] = await Promise.all([session.page.waitForEvent('download'), clickButtons(session, 'Save a backup')]);
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

export const waitForButton = (session, label) => findControl(session, 'button', label).waitFor();
export const waitForHeading = ({ app }, name) => app.getByRole('heading', { name, exact: true }).waitFor();
export const findDialog = ({ app }) => app.getByRole('dialog');

/** Finds the card of a button on the Buttons tab, provided that it shows `text`. */
export const findCardWithText = (session, buttonLabel, text) =>
  findControl(session, 'button', buttonLabel).filter({ hasText: text });

export async function answerDialog(session, label) {
  await findDialog(session).getByRole('button', { name: label, exact: true }).click();
}

export const findPickerCloseButton = (session) => findControl(session, 'button', 'Close actions');
export const waitUntilPickerClosed = (session) => findPickerCloseButton(session).waitFor({ state: 'detached' });

/** Searches the App Chooser, whose list is virtualized, and clicks the row with `role` for `appLabel`. */
export async function chooseApp(session, appLabel, role = 'radio') {
  await findControl(session, 'searchbox', 'Search apps').fill(appLabel);
  await findControl(session, role, appLabel).click();
}

/** Binds an action that has no parameter and no prompt, from a page that lists the gestures. */
export async function bindGesture(session, gestureLabel, actionLabel) {
  await clickButtons(session, gestureLabel);
  await clickChoice(session, actionLabel);
  await waitUntilPickerClosed(session);
}

/** Like bindGesture, but starts and ends on the Buttons tab. */
export async function bindButton(session, buttonLabel, gestureLabel, actionLabel) {
  await clickButtons(session, buttonLabel);
  await bindGesture(session, gestureLabel, actionLabel);
  await clickButtons(session, 'Navigate up');
}

/** Goes through Onboarding from a fresh install, and turns accessibility on. */
export async function finishOnboarding(session) {
  await clickButtons(session, 'Agree and open settings');
  await session.answerSystemScreen('Allow');
  await clickButtons(session, 'Continue');
}

/** Excludes an app, from any tab. */
export async function excludeApp(session, appLabel) {
  await openTab(session, 'Advanced');
  await clickButtons(session, 'Excluded apps');
  await chooseApp(session, appLabel, 'checkbox');
  await clickButtons(session, 'Done');
  await waitForButton(session, 'Excluded apps 1 app');
}

export async function openTestPad(session) {
  await openTab(session, 'Advanced');
  await clickButtons(session, 'Test Pad');
  await waitForText(session, 'Press any button');
}

export const switchToApp = (session, foregroundPackage) => session.setDeviceState({ foregroundPackage });

/** Waits for the app or system surface, such as "Maps" or "Quick Settings", in front of Rebutton. */
export const waitForForegroundSurface = ({ phone }, name) =>
  phone.getByRole('heading', { name, exact: true }).waitFor();

/** Resolves to the texts of the panel's results, keyed by label. */
export async function getResults(session, ...labels) {
  return Object.fromEntries(await Promise.all(labels.map(async (label) => [label, await session.getResult(label)])));
}

export async function getStoredConfig(session) {
  return JSON.parse((await session.getDeviceState()).configText);
}
