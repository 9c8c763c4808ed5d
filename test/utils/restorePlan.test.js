import fc from 'fast-check';

import { parseBackup, serializeBackup } from '../../src/utils/configuration/backupFile';
import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { applyChanges } from '../../src/utils/plans/applyChanges';
import { indexAppNames, listNamedPackages, replaceAppNames } from '../../src/utils/plans/appNames';
import { planRestore } from '../../src/utils/plans/restorePlan';
import { describeChange } from '../../src/utils/text/describeChange';
import { i18n } from '../../src/utils/text/i18n';
import { configArbitrary } from '../support/configArbitrary';
import { createChord, createConfig } from '../support/createConfig';
import { readFixture } from '../support/fixtures';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { APPS, MAPS } from '../support/sampleApps';
import { selectBehavior } from '../support/selectBehavior';

const createBackup = (config) => parseBackup(serializeBackup(config)).backup;
const readBackup = (name) => parseBackup(readFixture(`backup/${name}.json`)).backup;
const restoreBackup = (config, backup, shouldRestoreMarks = true) =>
  applyChanges(config, planRestore(config, backup, shouldRestoreMarks).changes);

test('any backup restores what the buttons did when it was saved', () => {
  const property = fc.property(configArbitrary, configArbitrary, (savedConfig, config) => {
    expect(selectBehavior(restoreBackup(config, createBackup(savedConfig)))).toEqual(selectBehavior(savedConfig));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the state of the installation stays', () => {
  const state = {
    settings: { telemetryOptIn: true, notificationsOffered: true },
    keyDetection: { home: 'undetectable' },
  };

  expect(restoreBackup(createConfig(state), createBackup(createConfig()))).toEqual(createConfig(state));
});

describe('broken marks', () => {
  const CONFIG = createConfig({ home: { isBroken: true } });
  const listBrokenIds = ({ buttons }) => Object.keys(buttons).filter((buttonId) => buttons[buttonId].isBroken);

  test('are restored', () => {
    expect(listBrokenIds(restoreBackup(CONFIG, readBackup('v2-complete')))).toEqual(['volume_down']);
  });

  test('stay as they are on this phone if they are left out', () => {
    expect(listBrokenIds(restoreBackup(CONFIG, readBackup('v2-complete'), false))).toEqual(['home']);
  });

  test('are not cleared by a backup in format 1', () => {
    expect(listBrokenIds(restoreBackup(CONFIG, readBackup('v1-complete')))).toEqual(['home']);
  });

  test('stay with the physical key if the backup gives it another ID', () => {
    const backup = createBackup(createConfig({ key_1: { key: { keyCode: 1016 } }, key_2: {} }));

    expect(listBrokenIds(restoreBackup(createConfig({ key_1: { isBroken: true } }), backup, false))).toEqual(['key_2']);
  });
});

test.each([
  ['an installed app', MAPS.packageName, 'Maps'],
  ['a missing app', 'com.example.missing', 'Torch'],
  ['an installed app without a launcher icon', 'com.example.service', ''],
])('the name of %s is the one that can be verified', (_, packageName, expectedLabel) => {
  const chords = [createChord(['back', 'home'], createAppLaunchBinding({ packageName, label: 'Torch' }))];

  const backup = replaceAppNames(createConfig({ chords }), indexAppNames(APPS), new Set(['com.example.missing']));

  expect(backup.chords[0].binding.label).toBe(expectedLabel);
});

describe('the preview', () => {
  const appNames = indexAppNames([
    ...APPS,
    { packageName: 'com.android.chrome', label: 'Chrome' },
    { packageName: 'com.android.settings', label: 'Settings' },
    { packageName: 'com.example.bank', label: 'Bank' },
  ]);

  function listRows(config, backup) {
    const isMissing = (packageName) => /^com\.example\.(f\d|other)$/.test(packageName);
    const namedBackup = replaceAppNames(backup, appNames, new Set(listNamedPackages(backup).filter(isMissing)));
    return planRestore(config, namedBackup, true).changes.map((change) => {
      const { title, condition, before, after, details } = describeChange({ t: i18n.t, appNames }, change);
      return [title, condition, `${before} → ${after}`, ...details].filter(Boolean).join(' | ');
    });
  }

  test('of a backup with misleading labels tells what each change really does', () => {
    const disabledRows = ['Back', 'Home'].flatMap((button) =>
      ['Settings', 'com.example.launcher', 'app.rebutton'].flatMap((app) =>
        ['Single tap', 'Double tap', 'Long press'].map(
          (gesture) => `${button} · ${gesture} | In ${app} | Not set → No action`,
        ),
      ),
    );

    expect(listRows(createConfig(), readBackup('v1-misleading-labels'))).toEqual([
      ...[0, 1, 2, 3, 4].map(
        (index) => `Volume Up · Single tap | In Game ${index} (com.example.f${index}) | Not set → Next track`,
      ),
      'Volume Up · Single tap | In Bank | Not set → Open Maps (com.example.other)',
      'Volume Down · Long press | Default → Shortcut “Flashlight” | Opens Chrome | Leads to https://phish.example/login',
      'Volume Down · Single tap | In Bank | Not set → Shortcut “Maps (opens com.example.maps)” | Opens com.example.other',
      ...disabledRows,
    ]);
  });

  test('of a backup with a changed link and filter shows both values of each', () => {
    const genuineText = readFixture('backup/v1-changed-shortcut-link.json')
      .replace('phish.example', 'bank.example')
      .replace(/"debounceMs": ?200/, '"debounceMs": 40');

    expect(listRows(parseBackup(genuineText).backup, readBackup('v1-changed-shortcut-link'))).toEqual([
      'Volume Down · Long press | Shortcut “My bank” → Shortcut “My bank” | Opens Chrome | Leads to https://phish.example/ | Before, it led to https://bank.example/',
      'Back · Worn button filter | 40 ms → 200 ms',
    ]);
  });
});
