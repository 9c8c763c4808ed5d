import { MAX_BACKUP_BYTES, serializeBackup } from '../../src/utils/configuration/backupFile';
import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createConfig } from '../support/createConfig';
import { MAPS } from '../support/sampleApps';
import { startStores } from '../support/startStores';

const TEXT = serializeBackup(createConfig());

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['a truncated file', TEXT.slice(0, 200), 'The backup is cut off or damaged.'],
  ['a foreign file', '{"name":"notes"}', 'This isn’t a Rebutton backup.'],
  ['a newer file', TEXT.replace('"schemaVersion": 1', '"schemaVersion": 2'), 'newer version of Rebutton'],
  ['an invalid file', TEXT.replace('500', '5'), '“settings.longPressMs”'],
  ['a file over 1 MB', TEXT.padEnd(MAX_BACKUP_BYTES + 1), 'over 1 MB'],
])('%s gets a message that names the cause', async (_, fileText, cause) => {
  const { commands, feedback, services } = await startStores();
  services.backupService.fileText = fileText;

  expect(await commands.openBackup()).toBeNull();
  expect(feedback.getState().dialog.message).toContain(cause);
});

test('a file of exactly 1 MB opens', async () => {
  const { commands, services } = await startStores();
  services.backupService.fileText = TEXT.padEnd(MAX_BACKUP_BYTES);

  expect(await commands.openBackup()).toEqual(JSON.parse(TEXT));
});

test('a backup that restore would reject for its size is not written', async () => {
  const binding = createAppLaunchBinding({ ...MAPS, label: 'é'.repeat(MAX_BACKUP_BYTES / 2) });
  const { commands, feedback, services } = await startStores({ config: createConfig({ back: { long: binding } }) });

  await commands.saveBackup();

  expect(services.backupService.savedFiles).toEqual([]);
  expect(feedback.getState().dialog.message).toContain('over the 1 MB limit');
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
