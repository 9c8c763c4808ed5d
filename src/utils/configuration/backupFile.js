import { z } from 'zod/v3';

import { buttonsSchema, portableSettingsSchema, SCHEMA_VERSION } from './configSchema';
import { parseJson } from './configText';

export const MAX_BACKUP_BYTES = 1024 * 1024;
const FORMAT = 'rebutton-backup';

const backupSchema = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.literal(SCHEMA_VERSION),
  settings: portableSettingsSchema,
  buttons: buttonsSchema,
});

export function createBackupFileName(date) {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `rebutton-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

/** Returns the text of a backup file. The schema drops the settings that are not portable. */
export function serializeBackup({ settings, buttons }) {
  const backup = backupSchema.parse({ format: FORMAT, schemaVersion: SCHEMA_VERSION, settings, buttons });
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

  const result = backupSchema.safeParse(value);
  if (!result.success) return { ok: false, reason: 'invalid', path: result.error.issues[0].path.join('.') };
  return { ok: true, backup: result.data };
}
