import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  bindButton,
  clickSwitch,
  downloadBackupFile,
  getStoredConfig,
  openTab,
  pickBackupFile,
  waitForButton,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FIXTURE_DIRECTORY = new URL('../fixtures/config/', import.meta.url);

const readFixture = (fileName) => readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

async function openAdvancedTab(t, sessionOptions) {
  const session = await openSession(t, {
    ...createOnboardedOptions({ deviceState: { notifications: true } }),
    ...sessionOptions,
  });
  await openTab(session, 'Advanced');
  return session;
}

async function restoreBackup(session, content) {
  await pickBackupFile(session, content);
  await session.app.getByRole('button', { name: 'Restore', exact: true }).click();
  await waitForText(session, 'Backup restored');
}

test('a downloaded backup restores working bindings on another phone', async (t) => {
  const oldPhone = await openAdvancedTab(t, { configText: readFixture('v1-complete.json') });
  const { fileName, text } = await downloadBackupFile(oldPhone);
  const newPhone = await openAdvancedTab(t);

  await restoreBackup(newPhone, text);

  assert.match(fileName, /^rebutton-backup-\d{4}-\d\d-\d\d\.json$/);
  const listButtons = ({ buttons }) => Object.values(buttons).map((button) => ({ ...button, updatedAt: 0 }));
  assert.deepEqual(listButtons(await getStoredConfig(newPhone)), listButtons(await getStoredConfig(oldPhone)));
  await newPhone.holdButton('volume_down');
  assert.equal(await newPhone.getResult('Torch'), 'on');
});

for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
  test(`the stored configuration ${fileName} works before and after the app saves it`, async (t) => {
    const session = await openAdvancedTab(t, { configText: readFixture(fileName) });
    await session.holdButton('volume_down');
    assert.equal(await session.getResult('Torch'), 'on');

    await clickSwitch(session, 'Pause in camera');

    assert.notEqual((await session.getDeviceState()).configText, readFixture(fileName));
    await session.holdButton('volume_down');
    assert.equal(await session.getResult('Torch'), 'off');
  });
}

test('a binding survives a restart', async (t) => {
  const session = await openSession(t, createOnboardedOptions());
  await bindButton(session, 'Volume Down', 'Long press', 'Flashlight');

  await session.reloadPage();

  await waitForButton(session, 'Volume Down Tap: Default · Double: Default · Long: Flashlight');
  await session.holdButton('volume_down');
  assert.equal(await session.getResult('Torch'), 'on');
});
