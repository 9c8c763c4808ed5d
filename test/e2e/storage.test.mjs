import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  answerDialog,
  bindButton,
  clickSwitch,
  downloadBackupFile,
  getStoredConfig,
  openTab,
  pickBackupFile,
  switchToApp,
  waitForButton,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, MAPS_PACKAGE, REBUTTON_PACKAGE } from './sessionOptions.mjs';

const openSession = setUpHarness();

const FIXTURE_DIRECTORY = new URL('../fixtures/config/', import.meta.url);
const HOLD_RESULTS_BY_FIXTURE = {
  'v1-complete.json': `run launch_app ${MAPS_PACKAGE}`,
  'v2-complete.json': 'run volume down',
};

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
  // In the fixture, an override takes the gesture that replaces the broken Volume Down.
  await answerDialog(session, 'Remove anyway');
  await waitForText(session, 'Backup restored');
}

/** Resolves to the log of the hold, which is past the fixtures' hold time and too short for a volume repeat. */
async function holdVolumeUp(session) {
  await session.setDeviceState({ log: [] });
  await session.holdButton('volume_up', 700);
  await switchToApp(session, REBUTTON_PACKAGE);
  return (await session.getDeviceState()).log.filter((entry) => entry !== 'vibrate');
}

test('a downloaded backup restores working bindings on another phone', async (t) => {
  const oldPhone = await openAdvancedTab(t, { configText: readFixture('v2-complete.json') });
  const { fileName, text } = await downloadBackupFile(oldPhone);
  const newPhone = await openAdvancedTab(t);

  await restoreBackup(newPhone, text);

  assert.match(fileName, /^rebutton-backup-\d{4}-\d\d-\d\d\.json$/);
  const listButtons = ({ buttons }) => Object.values(buttons).map((button) => ({ ...button, updatedAt: 0 }));
  assert.deepEqual(listButtons(await getStoredConfig(newPhone)), listButtons(await getStoredConfig(oldPhone)));
  assert.deepEqual(await holdVolumeUp(newPhone), ['run volume down']);
});

for (const [fileName, expectedEntry] of Object.entries(HOLD_RESULTS_BY_FIXTURE)) {
  test(`the stored configuration ${fileName} works before and after the app saves it`, async (t) => {
    const session = await openAdvancedTab(t, { configText: readFixture(fileName) });
    assert.deepEqual(await holdVolumeUp(session), [expectedEntry]);

    await clickSwitch(session, 'Pause in camera');

    assert.equal((await getStoredConfig(session)).settings.pauseInCamera, true);
    assert.deepEqual(await holdVolumeUp(session), [expectedEntry]);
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
