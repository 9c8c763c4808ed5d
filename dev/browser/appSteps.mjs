// Steps through the app's UI that the end-to-end tests and the screenshots share.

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
