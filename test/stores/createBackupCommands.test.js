import { MAX_BACKUP_BYTES, serializeBackup } from '../../src/utils/configuration/backupFile';
import { createShortcutBinding } from '../../src/utils/configuration/bindings';
import { listChanges } from '../../src/utils/plans/configChanges';
import { planRestore } from '../../src/utils/plans/restorePlan';
import { createConfig } from '../support/createConfig';
import { readFixture } from '../support/fixtures';
import { ROUTE_SHORTCUT } from '../support/sampleApps';
import { startStores } from '../support/startStores';

const TEXT = serializeBackup(createConfig());
const FORMAT_1_MAX_BYTES = 1024 * 1024;
const OVERSIZED_CONFIG = createConfig({
  back: { long: createShortcutBinding({ ...ROUTE_SHORTCUT, intentUri: `intent:${'é'.repeat(MAX_BACKUP_BYTES / 2)}` }) },
});

async function openFile(fileText) {
  const stores = await startStores();
  stores.services.backupService.fileText = fileText;
  const backup = await stores.commands.openBackup();
  return { ...stores, backup, message: stores.feedback.getState().dialog?.message };
}

function editBackup(fixtureName, edit) {
  const backup = JSON.parse(readFixture(`backup/${fixtureName}.json`));
  edit(backup);
  return JSON.stringify(backup);
}

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['a truncated file', TEXT.slice(0, 40), 'isn’t valid JSON: it ends too early, at line 3, column 8.'],
  ['a syntax error', TEXT.replace('500,', '500,,'), 'isn’t valid JSON: there is a mistake at line 6, column 24.'],
  ['another kind of file', '{"name":"notes"}', 'This isn’t a Rebutton backup.'],
  ['a newer file', TEXT.replace('"schemaVersion": 2', '"schemaVersion": 3'), 'newer version of Rebutton'],
  ['a file over 4 MB', TEXT.padEnd(MAX_BACKUP_BYTES + 1), 'over the limit of 4 MB'],
])('%s gets a message that names the cause', async (_, fileText, cause) => {
  expect(await openFile(fileText)).toMatchObject({ backup: null, message: expect.stringContaining(cause) });
});

test.each([
  ['Backup version', (backup) => delete backup.schemaVersion],
  ['Long-press time', ({ settings }) => (settings.longPressMs = 5)],
  ['Excluded apps', ({ settings }) => settings.excludedPackages.push('../a')],
  ['Volume Up', (backup) => (backup.buttons = null)],
  ['Home', ({ buttons }) => delete buttons.home],
  ['Unknown button', ({ buttons }) => (buttons.power = {})],
  ['Back · Single tap', ({ buttons }) => (buttons.back.single.actionType = 'teleport')],
  ['Back · Worn button filter', ({ buttons }) => (buttons.back.debounceMs = 501)],
  ['Back · Long press · Lock screen', ({ buttons }) => (buttons.back.overrides[0].long = 1)],
  ['Back · Different in some apps or at some times', ({ buttons }) => (buttons.back.overrides[0].condition = {})],
  ['Side key · Single tap', ({ buttons }) => (buttons.key_side.single.param = 'file:///a')],
  ['Side key · Physical button', ({ buttons }) => (buttons.key_side.key = { keyCode: 66 })],
  ['Two buttons together', ({ chords }) => (chords[0].buttonIds[1] = 'key_other')],
])('an invalid value is named as “%s”', async (name, edit) => {
  expect((await openFile(editBackup('v2-complete', edit))).message).toContain(`“${name}”`);
});

test('an invalid per-app binding of format 1 is named with its app', async () => {
  const text = editBackup('v1-complete', ({ buttons }) => (buttons.volume_up.appBindings[0].single = null));

  expect((await openFile(text)).message).toContain('“Volume Up · Single tap · In Music (com.example.music)”');
});

test('a backup does not open while its app names cannot be checked', async () => {
  const { commands, feedback, services } = await startStores();
  services.backupService.fileText = TEXT;
  services.packageService.isFailing = true;

  await commands.openBackup();

  expect(feedback.getState().dialog.message).toContain('couldn’t read your installed apps');
});

describe('the size limit', () => {
  test('admits a file of exactly that size', async () => {
    expect((await openFile(TEXT.padEnd(MAX_BACKUP_BYTES))).backup).not.toBeNull();
  });

  test('lets the largest format 1 file be restored, saved and opened again', async () => {
    const text = editBackup('v1-complete', ({ buttons }) => {
      const createEntry = (_, index) => ({
        packageName: `a${index}`,
        label: '',
        long: { actionType: 'back', label: '' },
      });
      buttons.home.appBindings = Array.from({ length: 13_900 }, createEntry);
    });
    expect(Buffer.byteLength(text) / FORMAT_1_MAX_BYTES).toBeCloseTo(1, 1);
    const { backup, commands, config, services } = await openFile(text);
    await commands.saveChanges(planRestore(config.getState().config, backup, true).changes);

    await commands.saveBackup();

    const reopened = await openFile(services.backupService.savedFiles[0].text);
    expect(listChanges(reopened.backup, backup)).toEqual([]);
  });

  test('stops a restore whose result could not be saved', async () => {
    const { commands } = await startStores();

    expect(commands.checkRestoredSize(listChanges(createConfig(), OVERSIZED_CONFIG))).toBe(false);
  });

  test('stops a backup that could not be restored', async () => {
    const { commands, feedback, services } = await startStores({ config: OVERSIZED_CONFIG });

    await commands.saveBackup();

    expect(services.backupService.savedFiles).toEqual([]);
    expect(feedback.getState().dialog.message).toContain('over the 4 MB limit');
  });
});

describe.each(['saveBackup', 'openBackup'])('%s', (commandName) => {
  test('is silent when the user cancels', async () => {
    const { commands, feedback, services } = await startStores();
    services.backupService.failureReason = 'canceled';

    await commands[commandName]();

    expect(feedback.getState()).toMatchObject({ toast: null, dialog: null });
  });

  test('reports a file error', async () => {
    const { commands, feedback, services } = await startStores();
    services.backupService.failureReason = 'failed';

    await commands[commandName]();

    expect(feedback.getState().dialog.message).toMatch(/^The file couldn’t be/);
  });

  test('opens one document picker when it is called twice at once', async () => {
    const { commands, services } = await startStores();

    await Promise.all([commands[commandName](), commands[commandName]()]);

    expect(services.backupService.pickerCount).toBe(1);
  });
});
