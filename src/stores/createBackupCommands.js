import {
  createFileName,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from '../utils/configuration/backupFile';
import { ignoreConcurrentCalls } from '../utils/ignoreConcurrentCalls';
import { applyChanges } from '../utils/plans/applyChanges';
import { indexAppNames, listNamedPackages, replaceAppNames } from '../utils/plans/appNames';
import { describeInvalidValue } from '../utils/text/describeInvalidValue';
import { i18n } from '../utils/text/i18n';

export function createBackupCommands(stores, { backupService, packageService, telemetry }) {
  const { t } = i18n;
  const { showDialog, showToast } = stores.feedback.getState();

  function showFailure(title, message) {
    showDialog({ icon: 'file-alert-outline', title, message, confirmLabel: t('common.ok'), isDestructive: true });
  }

  function showSaveFailure(title, reason) {
    if (reason === 'canceled') return;
    showFailure(title, t(`backup.saveFailures.${reason}`, { megabytes: MAX_BACKUP_MEGABYTES }));
  }

  function showOpenFailure({ reason, line, column, path, unvalidatedConfig }) {
    if (reason === 'canceled') return;
    const name = path && describeInvalidValue(t, unvalidatedConfig, path);
    const values = { line, column, name, megabytes: MAX_BACKUP_MEGABYTES };
    showFailure(t('backup.openFailedTitle'), t(`backup.openFailures.${reason}`, values));
  }

  async function saveBackup() {
    const text = serializeBackup(stores.config.getState().config);
    const result =
      text === null
        ? { ok: false, reason: 'too_large' }
        : await backupService.saveFile(createFileName('backup', new Date()), text);
    if (!result.ok) return showSaveFailure(t('backup.saveFailedTitle'), result.reason);
    showToast(t('backup.saved'));
    telemetry.recordEvent('backup_saved');
  }

  async function verifyAppNames(backup, appsRequest) {
    const [missingResult] = await Promise.all([
      packageService.findMissingPackages(listNamedPackages(backup)),
      appsRequest,
    ]);
    const { apps } = stores.packages.getState();
    if (!missingResult.ok || apps.loadState !== 'ready') return { ok: false, reason: 'apps_unavailable' };
    return {
      ok: true,
      backup: replaceAppNames(backup, indexAppNames(apps.items), new Set(missingResult.packageNames)),
    };
  }

  /** Resolves to the validated backup that the user picks, with this phone's app names, or to null. */
  async function openBackup() {
    // The list loads while the user is in the document picker.
    const appsRequest = stores.packages.getState().loadApps();
    let result = await backupService.openFile(MAX_BACKUP_BYTES);
    if (result.ok) result = parseBackup(result.text);
    if (result.ok) result = await verifyAppNames(result.backup, appsRequest);
    if (result.ok) return result.backup;
    showOpenFailure(result);
    return null;
  }

  /** Returns whether the configuration fits in a backup after `changes`, and tells the user if it does not. */
  function checkRestoredSize(changes) {
    const isWithinLimit = serializeBackup(applyChanges(stores.config.getState().config, changes)) !== null;
    if (!isWithinLimit) showOpenFailure({ reason: 'too_large' });
    return isWithinLimit;
  }

  async function saveRejectedText() {
    const fileName = createFileName('damaged-settings', new Date());
    const result = await backupService.saveFile(fileName, stores.config.getState().rejectedText);
    if (result.ok) showToast(t('damagedSettings.saved'));
    else showSaveFailure(t('damagedSettings.saveFailedTitle'), result.reason);
  }

  async function discardRejectedText() {
    const isConfirmed = await showDialog({
      icon: 'delete-outline',
      title: t('damagedSettings.discardTitle'),
      message: t('damagedSettings.discardMessage'),
      confirmLabel: t('damagedSettings.discardConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await stores.config.getState().discardRejectedText();
  }

  return {
    saveBackup: ignoreConcurrentCalls(saveBackup),
    openBackup: ignoreConcurrentCalls(openBackup),
    checkRestoredSize,
    saveRejectedText: ignoreConcurrentCalls(saveRejectedText),
    discardRejectedText,
  };
}
