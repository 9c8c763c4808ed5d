import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/utils/configuration/backupFile';
import { listChanges } from '../../src/utils/plans/configChanges';
import COMPLETE_CONFIG from '../fixtures/config/v1-complete.json';
import { createConfig } from '../support/createConfig';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, openTab, pressButtons } from '../support/userActions';

async function openFile(fileText = serializeBackup(COMPLETE_CONFIG), options) {
  const services = await renderApp(options);
  services.backupService.fileText = fileText;
  await openTab('Advanced');
  await pressButtons('Restore a backup');
  return services;
}

test('the changes are shown before anything is stored', async () => {
  const { configStore } = await openFile();

  expect(screen.getByLabelText('Long-press time: from 500 ms to 650 ms')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('a shortcut comes with a warning', async () => {
  await openFile();

  expect(screen.getByText(/only if you trust the file/)).toBeOnTheScreen();
});

test('Restore stores everything in one write', async () => {
  const { configStore } = await openFile();

  await pressButtons('Restore');

  expect(configStore.savedTexts.map((text) => listChanges(COMPLETE_CONFIG, JSON.parse(text)))).toEqual([[]]);
});

test('Undo brings the previous configuration back', async () => {
  const { configStore } = await openFile();

  await pressButtons('Restore', 'Undo');

  expect(listChanges(createConfig(), configStore.getStoredConfig())).toEqual([]);
});

test('a failed save applies nothing and offers Restore again', async () => {
  const { configStore } = await openFile();
  configStore.failingMethods.add('save');

  await pressButtons('Restore');

  expect(configStore.getStoredConfig()).toEqual(createConfig());
  expect(getButton('Restore')).toBeEnabled();
});

test('an identical backup has nothing to change', async () => {
  await openFile(serializeBackup(createConfig()));

  expect(getHeading('Nothing to change')).toBeOnTheScreen();
});

test('a foreign file gets a dialog instead of the page', async () => {
  await openFile('Shopping list');

  expect(screen.getByText(/This isn’t a Rebutton backup/)).toBeOnTheScreen();
  expect(getHeading('Advanced')).toBeOnTheScreen();
});

test('restoring a launch binding asks for notifications', async () => {
  const { permissionService } = await openFile(undefined, { status: { notifications: false } });

  await pressButtons('Restore');

  expect(permissionService.notificationPromptCount).toBe(1);
});
