import { DEFAULT_SETTINGS } from './configDefaults';
import { PORTABLE_SETTING_NAMES, SCHEMA_VERSION } from './configSchema';
import { parseJson } from './json';
import { readConfig } from './readConfig';

export const MAX_BACKUP_BYTES = 1024 * 1024;
const FORMAT = 'rebutton-backup';

function selectPortableSettings(settings) {
  return Object.fromEntries(PORTABLE_SETTING_NAMES.map((name) => [name, settings?.[name]]));
}

export function createBackupFileName(date) {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `rebutton-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

export function serializeBackup({ settings, buttons, chords }) {
  const backup = {
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    settings: selectPortableSettings(settings),
    buttons,
    chords,
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

function getMalformedReason(text) {
  if (text === '') return 'empty';
  // The format marker can be missing from a truncated file, so a prefix of the header or a button ID identifies it too.
  const isBackupFragment =
    `{"format":"${FORMAT}"`.startsWith(text.replace(/\s/g, '')) || text.includes(FORMAT) || text.includes('"buttonId"');
  return isBackupFragment ? 'truncated' : 'foreign';
}

/**
 * Returns { ok: true, backup }, or { ok: false, reason } with reason "empty", "truncated", "foreign", "newer" or
 * "invalid". The last comes with the `path` of the first invalid value.
 */
export function parseBackup(fileText) {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  const value = parseJson(text);
  if (value === undefined) return { ok: false, reason: getMalformedReason(text) };
  if (value?.format !== FORMAT) return { ok: false, reason: 'foreign' };
  if (Number.isInteger(value.schemaVersion) && value.schemaVersion > SCHEMA_VERSION) {
    return { ok: false, reason: 'newer' };
  }

  const { schemaVersion, buttons, chords } = value;
  const settings = { ...DEFAULT_SETTINGS, ...selectPortableSettings(value.settings), schemaVersion };
  const { config, invalidPaths } = readConfig({ settings, buttons, chords });
  if (invalidPaths.length > 0) return { ok: false, reason: 'invalid', path: invalidPaths[0].join('.') };
  return {
    ok: true,
    backup: { settings: selectPortableSettings(config.settings), buttons: config.buttons, chords: config.chords },
  };
}
