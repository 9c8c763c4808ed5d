import {
  createBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../utils/configuration/backupFile';
import { ignoreConcurrentCalls } from '../utils/ignoreConcurrentCalls';
import { i18n } from '../utils/text/i18n';

export function createBackupCommands(stores, backupService, telemetry) {
  const { t } = i18n;
  const { showDialog, showToast } = stores.feedback.getState();

  function showFailure(title, message) {
    showDialog({ icon: 'file-alert-outline', title, message, confirmLabel: t('common.ok'), isDestructive: true });
  }

  async function saveBackup() {
    const text = serializeBackup(stores.config.getState().config);
    // Restore would reject a larger file, so it is never written.
    const result =
      new TextEncoder().encode(text).length > MAX_BACKUP_BYTES
        ? { ok: false, reason: 'too_large' }
        : await backupService.saveFile(createBackupFileName(new Date()), text);
    if (result.ok) {
      showToast(t('backup.saved'));
      telemetry.recordEvent('backup_saved');
    } else if (result.reason !== 'canceled') {
      showFailure(t('backup.saveFailedTitle'), t(`backup.saveFailures.${result.reason}`));
    }
  }

  /** Resolves to the validated backup that the user picks, or to null. It changes nothing. */
  async function openBackup() {
    const file = await backupService.openFile(MAX_BACKUP_BYTES);
    const result = file.ok ? parseBackup(file.text) : file;
    if (result.ok) return result.backup;
    if (result.reason !== 'canceled') {
      showFailure(t('backup.openFailedTitle'), t(`backup.openFailures.${result.reason}`, { path: result.path }));
    }
    return null;
  }

  return { saveBackup: ignoreConcurrentCalls(saveBackup), openBackup: ignoreConcurrentCalls(openBackup) };
}
