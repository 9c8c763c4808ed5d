import { setSettings } from '../utils/configuration/configUpdates';
import { applyChanges } from '../utils/plans/applyChanges';
import { indexAppNames } from '../utils/plans/appNames';
import { listLostJobs } from '../utils/plans/safetyCheck';
import { i18n } from '../utils/text/i18n';
import { formatLostJobs } from '../utils/text/planTexts';

/** Returns "turnOff", "turnOn" or "exclude" if that change alone causes the loss, and otherwise "edit". */
function getLossCause(config, nextConfig) {
  const isCausedBy = (name) =>
    listLostJobs(config, setSettings(nextConfig, { [name]: config.settings[name] })).length === 0;
  if (isCausedBy('mappingEnabled')) return nextConfig.settings.mappingEnabled ? 'turnOn' : 'turnOff';
  const excludedPackages = new Set(config.settings.excludedPackages);
  const hasNewExclusion = nextConfig.settings.excludedPackages.some((name) => !excludedPackages.has(name));
  return hasNewExclusion && isCausedBy('excludedPackages') ? 'exclude' : 'edit';
}

/** Commands that save an update after the safety check. */
export function createUpdateCommands(stores) {
  const { t } = i18n;
  const { updateConfig } = stores.config.getState();
  const { showDialog } = stores.feedback.getState();

  function createSafetyDialog(config, nextConfig, lostJobs) {
    const cause = getLossCause(config, nextConfig);
    const hasJobTitle = cause === 'edit' && lostJobs.length === 1;
    return {
      icon: 'alert-outline',
      title: t(hasJobTitle ? `safety.jobs.${lostJobs[0].jobId}.title` : `safety.${cause}.title`),
      message: t(`safety.${cause}.advice`),
      confirmLabel: t(`safety.${cause}.confirm`),
    };
  }

  function createDialog(config, nextConfig, confirmation) {
    const lostJobs = listLostJobs(config, nextConfig);
    if (lostJobs.length === 0) return confirmation;
    const dialog = confirmation ?? createSafetyDialog(config, nextConfig, lostJobs);
    const appNames = indexAppNames(stores.packages.getState().apps.items);
    return { ...dialog, message: `${formatLostJobs(t, lostJobs, appNames)}\n\n${dialog.message}` };
  }

  /**
   * Stores `update(config)`, and resolves to whether it was saved. The user is asked at most once: by `confirmation`,
   * which is { icon, title, message, confirmLabel } and gains the safety warning, or else by that warning alone.
   */
  async function saveUpdate(update, confirmation) {
    const { config } = stores.config.getState();
    const dialog = createDialog(config, update(config), confirmation);
    if (dialog && !(await showDialog({ ...dialog, cancelLabel: t('common.cancel'), isDestructive: true }))) {
      return false;
    }
    return updateConfig(update);
  }

  return { saveUpdate, saveChanges: (changes) => saveUpdate((config) => applyChanges(config, changes)) };
}
