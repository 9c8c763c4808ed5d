import { createFileName, parseBackup, serializeBackup } from '../../src/utils/configuration/backupFile';
import { parseConfig } from '../../src/utils/configuration/configText';
import { listChanges } from '../../src/utils/plans/configChanges';
import { createConfig } from '../support/createConfig';
import { readFixture } from '../support/fixtures';

const COMPLETE_CONFIG = parseConfig(readFixture('config/v2-complete.json')).config;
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
  expect(createFileName('backup', new Date(2027, 0, 5, 23, 59))).toBe('rebutton-backup-2027-01-05.json');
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
  '%j is not a backup',
  (text) => {
    expect(parseBackup(text)).toEqual({ ok: false, reason: 'not_backup' });
  },
);

test('a newer version is reported as such, whatever else it holds', () => {
  expect(parseBackup('{"format":"rebutton-backup","schemaVersion":3}')).toEqual({ ok: false, reason: 'newer' });
});

test('a syntax error is located in the file as an editor shows it', () => {
  const text = '\ufeff\r\n{\r\n  "format": "rebutton-backup"\r\n  "schemaVersion": 2\r\n}';

  expect(parseBackup(text)).toEqual({ ok: false, reason: 'syntax_error', line: 4, column: 3 });
});

test('the fixture of format 2 opens whole', () => {
  const text = readFixture('backup/v2-complete.json');
  const { settings, buttons, chords } = JSON.parse(text);

  expect(parseBackup(text).backup).toEqual({ settings, buttons, chords, hasBrokenMarks: true });
});

test('the fixture of format 1 opens as the configuration that it was saved from, without its broken marks', () => {
  const { config } = parseConfig(readFixture('config/v1-complete.json'));

  const { backup } = parseBackup(readFixture('backup/v1-complete.json'));

  expect(listChanges(config, backup)).toMatchObject([{ buttonId: 'back', field: 'isBroken' }]);
});

test.each([
  ['an unknown button', (backup) => (backup.buttons.camera = backup.buttons.back)],
  ['an entry with the ID of a learned key', (backup) => (backup.buttons.key_side = {})],
  ['a button field of format 2', (backup) => (backup.buttons.back.triple = 'none')],
  ['chords', (backup) => (backup.chords = 'none')],
])('a backup in format 1 ignores %s', (_, edit) => {
  const text = readFixture('backup/v1-complete.json');
  const backup = JSON.parse(text);
  edit(backup);

  expect(parseBackup(JSON.stringify(backup))).toEqual(parseBackup(text));
});

test('a backup that is too large when indented is written compactly', () => {
  const excludedPackages = Array.from({ length: 300_000 }, (_, index) => `a${index}`);

  const text = serializeBackup(createConfig({ settings: { excludedPackages } }));

  expect(text).toMatch(/^{"format":"rebutton-backup",/);
});

test.each(['telemetryOptIn', 'onboardingDone', 'accessibilitySkipped', 'notificationsOffered', 'keyDetection'])(
  '%s is not written',
  (name) => {
    expect(TEXT).not.toContain(name);
  },
);

test('installation state that was added to a file is not read', () => {
  const text = editBackup((backup) => {
    Object.assign(backup.settings, { telemetryOptIn: true, onboardingDone: false });
    backup.keyDetection = { back: 'detected' };
  });

  expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});
