import { removeAppBinding, resetButton, setBinding } from '../utils/configuration/configUpdates';
import { ignoreConcurrentCalls } from '../utils/ignoreConcurrentCalls';
import { applyChanges } from '../utils/plans/configChanges';
import { listLostNavigation } from '../utils/plans/navigationSafety';
import { getBindingLabel } from '../utils/text/bindingTexts';
import { i18n } from '../utils/text/i18n';

/** The edits of bindings, each with its confirmations and feedback. Each resolves to whether it was saved. */
export function createBindingCommands(stores, permissionCommands, telemetry) {
  const { t } = i18n;
  const { updateConfig } = stores.config.getState();
  const { showDialog, showToast } = stores.feedback.getState();

  async function saveUpdate(update) {
    const { config } = stores.config.getState();
    const lostActionTypes = listLostNavigation(config, update(config));
    if (lostActionTypes.length > 0) {
      const isConfirmed = await showDialog({
        icon: 'alert-outline',
        title: t(`lastNavigation.title.${lostActionTypes.join('_')}`),
        message: t('lastNavigation.message'),
        confirmLabel: t('lastNavigation.confirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    return updateConfig(update);
  }

  async function saveBinding(target, binding) {
    if (!(await saveUpdate((config) => setBinding(config, target, binding)))) return false;
    const action = binding ? getBindingLabel(t, binding) : t('appBindings.inherited');
    showToast(t('actionPicker.saved', { gesture: t(`gestures.${target.gesture}.name`), action }));
    if (binding) {
      const { buttonId, gesture } = target;
      telemetry.recordEvent('binding_saved', { buttonId, gesture, actionType: binding.actionType });
      // Not awaited: the picker closes while the prompt is open.
      permissionCommands.offerBindingPermissions(binding);
    }
    return true;
  }

  return {
    saveBinding: ignoreConcurrentCalls(saveBinding),

    async confirmAndResetButton(buttonId) {
      const button = t(`buttons.${buttonId}.name`);
      const isConfirmed = await showDialog({
        icon: 'restore',
        title: t('buttonDetail.resetTitle', { button }),
        message: t('buttonDetail.resetMessage'),
        confirmLabel: t('buttonDetail.resetConfirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed || !(await saveUpdate((config) => resetButton(config, buttonId)))) return false;
      showToast(t('buttonDetail.resetDone', { button }));
      telemetry.recordEvent('button_reset', { buttonId });
      return true;
    },

    async confirmAndRemoveAppBinding(buttonId, app) {
      const isConfirmed = await showDialog({
        icon: 'delete-outline',
        title: t('appBindings.removeTitle'),
        message: t('appBindings.removeMessage', { button: t(`buttons.${buttonId}.name`), app: app.label }),
        confirmLabel: t('appBindings.removeConfirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      return isConfirmed && saveUpdate((config) => removeAppBinding(config, buttonId, app.packageName));
    },

    saveChanges: (changes) => saveUpdate((config) => applyChanges(config, changes)),
  };
}
