import { applyChanges } from '../utils/plans/configChanges';
import { listLostNavigation } from '../utils/plans/navigationSafety';
import { i18n } from '../utils/text/i18n';

/** The one path by which an edit, a reset, a preset or a restore reaches the storage. */
export function createUpdateCommands(stores) {
  const { t } = i18n;
  const { updateConfig } = stores.config.getState();
  const { showDialog } = stores.feedback.getState();

  function createSafetyDialog(config, nextConfig) {
    const lostActionTypes = listLostNavigation(config, nextConfig);
    if (lostActionTypes.length === 0) return null;
    return {
      icon: 'alert-outline',
      title: t(`lastNavigation.title.${lostActionTypes.join('_')}`),
      message: t('lastNavigation.message'),
      confirmLabel: t('lastNavigation.confirm'),
    };
  }

  /**
   * Stores `update(config)`, and resolves to whether it was saved. The user is asked at most once: by `confirmation`,
   * which is { icon, title, message, confirmLabel } and gains the safety warning, or else by that warning alone.
   */
  async function saveUpdate(update, confirmation) {
    const { config } = stores.config.getState();
    const safetyDialog = createSafetyDialog(config, update(config));
    const dialog = confirmation
      ? { ...confirmation, message: [confirmation.message, safetyDialog?.message].filter(Boolean).join('\n\n') }
      : safetyDialog;
    if (dialog && !(await showDialog({ ...dialog, cancelLabel: t('common.cancel'), isDestructive: true }))) {
      return false;
    }
    return updateConfig(update);
  }

  return { saveUpdate, saveChanges: (changes) => saveUpdate((config) => applyChanges(config, changes)) };
}
