import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  answerDialog,
  bindButton,
  clickButtons,
  clickSwitch,
  downloadBackupFile,
  findDialog,
  getStoredConfig,
  longPressButton,
  openTab,
  pickBackupFile,
  waitForButton,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { createBackupText, createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FIXTURE_DIRECTORY = new URL('../fixtures/config/', import.meta.url);
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_BACKUP_BYTES = 1024 * 1024;
// The label is not ASCII, so that a wrong decoding shows.
const LAUNCH_CAFE_FINDER = createBinding('launch_app', { label: 'Café Finder', param: 'com.example.cafe' });
const BACKUP_TEXT = createBackupText({ buttons: { volume_up: { long: LAUNCH_CAFE_FINDER } } });

const RESAVED_FILES = {
  'a UTF-8 byte order mark': BYTE_ORDER_MARK + BACKUP_TEXT,
  'UTF-16LE': Buffer.from(BYTE_ORDER_MARK + BACKUP_TEXT, 'utf16le'),
  'UTF-16BE': Buffer.from(BYTE_ORDER_MARK + BACKUP_TEXT, 'utf16le').swap16(),
  'CRLF line ends': BACKUP_TEXT.replaceAll('\n', '\r\n'),
  'tabs and another key order': JSON.stringify(
    Object.fromEntries(Object.entries(JSON.parse(BACKUP_TEXT)).reverse()),
    null,
    '\t',
  ),
};

const REJECTED_FILES = {
  truncated: { content: BACKUP_TEXT.slice(0, 300), expectedMessage: 'The backup is cut off or damaged' },
  foreign: { content: '{"name": "Shopping list"}', expectedMessage: 'This isn’t a Rebutton backup' },
  'newer version': {
    content: JSON.stringify({ ...JSON.parse(BACKUP_TEXT), schemaVersion: 999 }),
    expectedMessage: 'This backup comes from a newer version',
  },
  'over 1 MB': { content: BACKUP_TEXT.padEnd(MAX_BACKUP_BYTES + 1), expectedMessage: 'The file is over 1 MB' },
};

const readFixture = (fileName) => readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

async function openAdvancedTab(t, sessionOptions) {
  const session = await openSession(t, { ...createOnboardedOptions(), ...sessionOptions });
  await openTab(session, 'Advanced');
  return session;
}

async function restoreBackup(session, content) {
  await pickBackupFile(session, content);
  await session.app.getByRole('button', { name: 'Restore', exact: true }).click();
  await waitForText(session, 'Backup restored');
}

/** Returns `value` with only the keys that `template` has, at every depth. */
function pickKeys(value, template) {
  if (typeof template !== 'object' || Array.isArray(template)) return value;
  return Object.fromEntries(Object.keys(template).map((key) => [key, pickKeys(value?.[key], template[key])]));
}

test('a downloaded backup restores working bindings on another phone', async (t) => {
  const oldPhone = await openAdvancedTab(t, { configText: readFixture('v1-complete.json') });
  const { fileName, text } = await downloadBackupFile(oldPhone);
  const newPhone = await openAdvancedTab(t);

  await restoreBackup(newPhone, text);

  assert.match(fileName, /^rebutton-backup-\d{4}-\d\d-\d\d\.json$/);
  const listButtons = ({ buttons }) => Object.values(buttons).map((button) => ({ ...button, updatedAt: 0 }));
  assert.deepEqual(listButtons(await getStoredConfig(newPhone)), listButtons(await getStoredConfig(oldPhone)));
  await longPressButton(newPhone, 'volume_down');
  assert.equal(await newPhone.getResult('Torch'), 'on');
});

test('Undo after a restore brings the earlier bindings back', async (t) => {
  const buttons = { volume_up: { long: createBinding('flashlight') } };
  const session = await openAdvancedTab(t, createOnboardedOptions({ buttons }));
  await restoreBackup(session, BACKUP_TEXT);

  await clickButtons(session, 'Undo');

  await waitForText(session, 'Changes undone');
  await longPressButton(session, 'volume_up');
  assert.equal(await session.getResult('Torch'), 'on');
});

test('a restore does not carry over the reporting choice', async (t) => {
  const session = await openAdvancedTab(t);

  await restoreBackup(session, createBackupText({ settings: { telemetryOptIn: true, longPressMs: 750 } }));

  const { telemetryOptIn, longPressMs } = (await getStoredConfig(session)).settings;
  assert.deepEqual({ telemetryOptIn, longPressMs }, { telemetryOptIn: false, longPressMs: 750 });
});

test('a backup that was saved again restores the same', async (t) => {
  const session = await openAdvancedTab(t);

  for (const [description, content] of Object.entries(RESAVED_FILES)) {
    await t.test(`with ${description}`, async () => {
      await restoreBackup(session, content);

      assert.deepEqual((await getStoredConfig(session)).buttons.volume_up.long, LAUNCH_CAFE_FINDER);
      await clickButtons(session, 'Undo', 'Navigate up');
    });
  }
});

test('a file that cannot be restored gets a message with the cause and changes nothing', async (t) => {
  const session = await openAdvancedTab(t);
  const expectedConfig = await getStoredConfig(session);

  for (const [description, { content, expectedMessage }] of Object.entries(REJECTED_FILES)) {
    await t.test(description, async () => {
      await pickBackupFile(session, content);

      await findDialog(session).getByText(expectedMessage).waitFor();
      await answerDialog(session, 'OK');
      assert.deepEqual(await getStoredConfig(session), expectedConfig);
    });
  }
});

for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
  test(`the stored configuration ${fileName} opens whole and works`, async (t) => {
    const configText = readFixture(fileName);
    const session = await openSession(t, { ...createOnboardedOptions(), configText });
    await waitForButton(session, 'Volume Up Tap: Default · Double: Next track · Long: Maps');

    // Each switch makes the app store the configuration as it has read it.
    await clickSwitch(session, 'Remapping');
    await waitForText(session, 'Remapping is off');
    await clickSwitch(session, 'Remapping');
    await waitForText(session, 'Remapping is on');

    const expectedConfig = JSON.parse(configText);
    assert.deepEqual(pickKeys(await getStoredConfig(session), expectedConfig), expectedConfig);
    await longPressButton(session, 'volume_up');
    assert.equal((await session.getDeviceState()).foregroundPackage, MAPS_PACKAGE);
  });
}

test('a binding survives a restart', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Long press', 'Flashlight');

  await session.reloadPage();

  await waitForButton(session, 'Volume Down Tap: Default · Double: Default · Long: Flashlight');
  await longPressButton(session, 'volume_down');
  assert.equal(await session.getResult('Torch'), 'on');
});
