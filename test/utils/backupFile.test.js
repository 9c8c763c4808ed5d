import { createBackupFileName, parseBackup, serializeBackup } from '../../src/utils/configuration/backupFile';
import { listChanges } from '../../src/utils/plans/configChanges';
import { describeChange } from '../../src/utils/text/describeChange';
import { i18n } from '../../src/utils/text/i18n';
import COMPLETE_CONFIG from '../fixtures/config/v1-complete.json';
import { createConfig } from '../support/createConfig';

const TEXT = serializeBackup(COMPLETE_CONFIG);

function editBackup(edit) {
  const backup = JSON.parse(TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

function reverseKeys(key, value) {
  const isObject = typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('the file name holds the local date', () => {
  expect(createBackupFileName(new Date(2027, 0, 5, 23, 59))).toBe('rebutton-backup-2027-01-05.json');
});

test.each([
  ['no edit', TEXT],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(TEXT))],
  ['another key order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
])('a file saved with %s restores the same', (_, text) => {
  expect(listChanges(COMPLETE_CONFIG, parseBackup(text).backup)).toEqual([]);
});

test('every truncation is reported as truncated', () => {
  const lengths = Array.from({ length: TEXT.trimEnd().length - 1 }, (_, index) => index + 1);

  expect(lengths.filter((length) => parseBackup(TEXT.slice(0, length)).reason !== 'truncated')).toEqual([]);
});

test.each(['', ' \r\n', '\ufeff'])('%j is an empty file', (text) => {
  expect(parseBackup(text)).toEqual({ ok: false, reason: 'empty' });
});

test.each(['Shopping list', '<?xml version="1.0"?>', 'PK\u0003\u0004', 'null', '[]', '42', '{"format":"other"}'])(
  '%j is a foreign file',
  (text) => {
    expect(parseBackup(text)).toEqual({ ok: false, reason: 'foreign' });
  },
);

test('a newer version is reported as such, whatever else it holds', () => {
  expect(parseBackup('{"format":"rebutton-backup","schemaVersion":2}')).toEqual({ ok: false, reason: 'newer' });
});

test.each([
  ['settings.longPressMs', (backup) => (backup.settings.longPressMs = 5)],
  ['buttons.home', (backup) => delete backup.buttons.home],
  ['buttons.back.single.actionType', (backup) => (backup.buttons.back.single.actionType = 'teleport')],
  [
    'buttons.headset.long.shortcut.intentUri',
    (backup) => (backup.buttons.headset.long.shortcut.intentUri = 'file:///a'),
  ],
  [
    'buttons.headset.long.shortcut.packageName',
    (backup) => (backup.buttons.headset.long.shortcut.packageName = '../a'),
  ],
])('an invalid %s is named', (path, edit) => {
  expect(parseBackup(editBackup(edit))).toEqual({ ok: false, reason: 'invalid', path });
});

test.each(['telemetryOptIn', 'onboardingDone', 'accessibilitySkipped', 'keyDetection'])('%s is not written', (name) => {
  expect(TEXT).not.toContain(name);
});

test('installation state that was added to a file is not read', () => {
  const text = editBackup((backup) => {
    Object.assign(backup.settings, { telemetryOptIn: true, onboardingDone: false });
    backup.keyDetection = { back: 'detected' };
  });

  expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});

test('a restored shortcut is presented with the package that it opens, whatever its label claims', () => {
  const { backup } = parseBackup(editBackup(({ buttons }) => (buttons.headset.long.label = 'Flashlight')));
  const change = listChanges(createConfig(), backup).find(({ after }) => after.shortcut);

  expect(describeChange(i18n.t, change)).toMatchObject({ after: 'Flashlight', details: ['Opens com.example.maps'] });
});
