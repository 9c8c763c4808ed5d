import { screen } from '@testing-library/react-native';

import { parseBackup, serializeBackup } from '../../src/utils/configuration/backupFile';
import { createAppLaunchBinding, createShortcutBinding } from '../../src/utils/configuration/bindings';
import { listChanges } from '../../src/utils/plans/configChanges';
import { createAppOverride, createConfig } from '../support/createConfig';
import { readFixture } from '../support/fixtures';
import { changeStatusInBackground, renderTab } from '../support/renderApp';
import { MAPS, ROUTE_SHORTCUT } from '../support/sampleApps';
import { getButton, getHeading, getSwitch, pressButtons, pressElement, queryHeading } from '../support/userActions';

async function openFile(fileText, options) {
  const services = await renderTab('Advanced', options);
  services.backupService.fileText = fileText;
  await pressButtons('Restore a backup');
  return services;
}

const openBackup = (fields, options) => openFile(serializeBackup(createConfig(fields)), options);

const COMPLETE_TEXT = readFixture('backup/v1-complete.json');
const SHORTCUT_FIELDS = { back: { double: createShortcutBinding(ROUTE_SHORTCUT) } };

test('the changes are shown before anything is stored', async () => {
  const { configStore } = await openBackup({ settings: { longPressMs: 650 } });

  expect(screen.getByLabelText('Long-press time: from 500 ms to 650 ms')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('a binding for one app is shown with its gesture and the installed app’s name', async () => {
  await openBackup({ back: { overrides: [createAppOverride({ ...MAPS, label: 'Bank' }, { triple: 'none' })] } });

  expect(screen.getByLabelText('Back · Triple tap · In Maps: from Not set to No action')).toBeOnTheScreen();
});

test('a false app name is not stored', async () => {
  const { configStore } = await openBackup({ back: { double: createAppLaunchBinding({ ...MAPS, label: 'Torch' }) } });

  await pressButtons('Restore');

  expect(configStore.getStoredConfig().buttons.back.double.label).toBe('Maps');
});

test('of thousands of changes, only those in view are rendered', async () => {
  await openBackup({ settings: { excludedPackages: Array.from({ length: 10_000 }, (_, index) => `a.a${index}`) } });

  expect(screen.getByText('10000 changes in this backup')).toBeOnTheScreen();
  expect(screen.getAllByText('Excluded').length).toBeLessThan(50);
});

describe('the warning about trust', () => {
  test('comes with a new shortcut', async () => {
    await openBackup(SHORTCUT_FIELDS);

    expect(screen.getByText(/only if you trust the file/)).toBeOnTheScreen();
  });

  test('is left out for a shortcut that the phone already has', async () => {
    await openBackup({ ...SHORTCUT_FIELDS, home: { double: 'search' } }, { config: createConfig(SHORTCUT_FIELDS) });

    expect(screen.queryByText(/only if you trust the file/)).toBeNull();
  });
});

describe('broken marks', () => {
  test('are listed', async () => {
    await openBackup({ headset: { isBroken: true } });

    expect(screen.getByLabelText('Headset · Marked as broken: from No to Yes')).toBeOnTheScreen();
  });

  test('can be left out', async () => {
    const { configStore } = await openBackup({ headset: { isBroken: true, long: 'search' } });
    await pressElement(getSwitch('Restore broken marks'));

    await pressButtons('Restore');

    expect(configStore.getStoredConfig().buttons.headset).toMatchObject({
      isBroken: false,
      long: { actionType: 'search' },
    });
  });

  test('cannot be left out during a slow save, which would drop that choice', async () => {
    const { configStore } = await openBackup({ headset: { isBroken: true } });
    configStore.saveGate.close();

    await pressButtons('Restore');

    expect(getSwitch('Restore broken marks')).toBeDisabled();
  });

  test('can be turned on again when they are the only change', async () => {
    await openBackup({ headset: { isBroken: true } });

    await pressElement(getSwitch('Restore broken marks'));
    await pressElement(getSwitch('Restore broken marks'));

    expect(getButton('Restore')).toBeEnabled();
  });
});

test('Restore stores everything in one write', async () => {
  const { configStore } = await openFile(COMPLETE_TEXT);

  await pressButtons('Restore');

  expect(configStore.savedTexts).toHaveLength(1);
  expect(listChanges(configStore.getStoredConfig(), parseBackup(COMPLETE_TEXT).backup)).toEqual([]);
});

test('Undo brings the previous configuration back', async () => {
  const { configStore } = await openFile(COMPLETE_TEXT);

  await pressButtons('Restore', 'Undo');

  expect(listChanges(createConfig(), configStore.getStoredConfig())).toEqual([]);
});

test('a failed save applies nothing and offers Restore again', async () => {
  const { configStore } = await openBackup(SHORTCUT_FIELDS);
  configStore.failingMethods.add('save');

  await pressButtons('Restore');

  expect(configStore.getStoredConfig()).toEqual(createConfig());
  expect(getButton('Restore')).toBeEnabled();
});

describe('an action that cannot run after the restore', () => {
  async function restoreWithoutPermission() {
    const services = await openBackup({ back: { double: 'dnd_on' } }, { status: { notificationPolicy: false } });
    await pressButtons('Restore');
    return services;
  }

  test('offers to ask for its permission', async () => {
    const { permissionService } = await restoreWithoutPermission();

    await pressButtons(/^Allow/);

    expect(permissionService.openedScreenIds).toEqual(['notificationPolicy']);
  });

  test('leaves the list once it can', async () => {
    await restoreWithoutPermission();
    expect(getHeading('Can’t run yet')).toBeOnTheScreen();

    await changeStatusInBackground({ notificationPolicy: true });

    expect(queryHeading('Can’t run yet')).toBeNull();
  });

  test('can be replaced if its app is missing', async () => {
    await openBackup({ back: { double: createAppLaunchBinding({ packageName: 'com.example.gone', label: 'Gone' }) } });
    await pressButtons('Restore');

    await pressButtons(/^Change.*App not installed/);

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});

test('an identical backup has nothing to change', async () => {
  await openBackup();

  expect(getHeading('Nothing to change')).toBeOnTheScreen();
});

test('another kind of file gets a dialog instead of the page', async () => {
  await openFile('Shopping list');

  expect(screen.getByText(/This isn’t a Rebutton backup/)).toBeOnTheScreen();
  expect(getHeading('Advanced')).toBeOnTheScreen();
});
