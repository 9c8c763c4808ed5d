import { BUTTON_IDS } from './buttons';
import { DEFAULT_SETTINGS } from './configDefaults';
import { PORTABLE_SETTING_NAMES, SCHEMA_VERSION } from './configSchema';
import { findJsonError } from './findJsonError';
import { parseJson } from './json';
import { migrateConfig } from './migrateConfig';
import { readConfig } from './readConfig';

// A file in format 1 has at most 1 MB, and can double in the migration.
export const MAX_BACKUP_MEGABYTES = 4;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const FORMAT = 'rebutton-backup';

const FORMAT_1_BUTTON_FIELDS = ['buttonId', 'single', 'double', 'long', 'updatedAt', 'debounceMs', 'appBindings'];

const selectFields = (source, names) => Object.fromEntries(names.map((name) => [name, source?.[name]]));
const selectPortableSettings = (settings) => selectFields(settings, PORTABLE_SETTING_NAMES);

/** Returns the `buttons` and `chords` of a file. Format 1 ignores every button and field that it does not define. */
function selectBindings({ schemaVersion, buttons, chords }) {
  if (schemaVersion !== 1) return { buttons, chords };
  const selectButton = (buttonId) => buttons?.[buttonId] && selectFields(buttons[buttonId], FORMAT_1_BUTTON_FIELDS);
  return { buttons: Object.fromEntries(BUTTON_IDS.map((buttonId) => [buttonId, selectButton(buttonId)])) };
}

/** `subject` is "backup" or "damaged-settings". */
export function createFileName(subject, date) {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `rebutton-${subject}-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

const isWithinSizeLimit = (text) => new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES;

/** Returns the text of a backup file, indented if that fits in MAX_BACKUP_BYTES, or null if nothing does. */
export function serializeBackup({ settings, buttons, chords }) {
  const backup = {
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    settings: selectPortableSettings(settings),
    buttons,
    chords,
  };
  const indentedText = `${JSON.stringify(backup, null, 2)}\n`;
  if (isWithinSizeLimit(indentedText)) return indentedText;
  const compactText = JSON.stringify(backup);
  return isWithinSizeLimit(compactText) ? compactText : null;
}

function describeMalformedText(text) {
  if (text.trim() === '') return { reason: 'empty' };
  // The format marker can be missing from a truncated file, so a prefix of the header or a button ID identifies it too.
  const isBackupFragment =
    `{"format":"${FORMAT}"`.startsWith(text.replace(/\s/g, '')) || text.includes(FORMAT) || text.includes('"buttonId"');
  if (!isBackupFragment) return { reason: 'not_backup' };
  const { line, column, isTruncated } = findJsonError(text.replace(/^\ufeff/, ''));
  return { reason: isTruncated ? 'truncated' : 'syntax_error', line, column };
}

/**
 * Returns { ok: true, backup }, or { ok: false, reason } with one of these reasons:
 *   "empty", "not_backup", "newer"
 *   "truncated", "syntax_error"    with the `line` and `column`
 *   "invalid"                      with the `path` of the first invalid value in `unvalidatedConfig`
 * A backup is { settings, buttons, chords, hasBrokenMarks }.
 */
export function parseBackup(text) {
  // trim also removes a byte order mark.
  const value = parseJson(text.trim());
  if (value === undefined) return { ok: false, ...describeMalformedText(text) };
  if (value?.format !== FORMAT) return { ok: false, reason: 'not_backup' };
  const { schemaVersion } = value;
  if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) return { ok: false, reason: 'newer' };

  const unvalidatedConfig = migrateConfig({
    settings: { ...DEFAULT_SETTINGS, ...selectPortableSettings(value.settings), schemaVersion },
    ...selectBindings(value),
  });
  const { config, invalidPaths } = readConfig(unvalidatedConfig);
  if (invalidPaths.length > 0) return { ok: false, reason: 'invalid', path: invalidPaths[0], unvalidatedConfig };

  const { settings, buttons, chords } = config;
  const backup = { settings: selectPortableSettings(settings), buttons, chords, hasBrokenMarks: schemaVersion > 1 };
  return { ok: true, backup };
}
