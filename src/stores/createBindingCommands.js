import { removeOverride, resetButton, setBinding } from '../utils/configuration/configUpdates';
import { getBindingLabel, getInheritedLabel } from '../utils/text/bindingTexts';
import { i18n } from '../utils/text/i18n';

/** The edits of bindings, each with its confirmations and feedback. Each resolves to whether it was saved. */
export function createBindingCommands(stores, { saveUpdate, offerBindingPermissions }, telemetry) {
  const { t } = i18n;
  const { showToast } = stores.feedback.getState();

  async function saveBinding(target, binding) {
    if (!(await saveUpdate((config) => setBinding(config, target, binding)))) return false;
    const action = binding ? getBindingLabel(t, binding) : getInheritedLabel(t, target.condition);
    showToast(
      target.buttonIds
        ? t('bindingSaved.chord', { action })
        : t('bindingSaved.gesture', { gesture: t(`gestures.${target.gesture}.name`), action }),
    );
    if (binding) {
      const { buttonId, gesture = 'chord' } = target;
      telemetry.recordEvent('binding_saved', { buttonId, gesture, actionType: binding.actionType });
      // Not awaited: the picker closes while the prompt is open.
      offerBindingPermissions(binding);
    }
    return true;
  }

  return {
    saveBinding,

    async confirmAndResetButton(buttonId) {
      const button = t(`buttons.${buttonId}.name`);
      const confirmation = {
        icon: 'restore',
        title: t('buttonDetail.resetTitle', { button }),
        message: t('buttonDetail.resetMessage'),
        confirmLabel: t('buttonDetail.resetConfirm'),
      };
      if (!(await saveUpdate((config) => resetButton(config, buttonId), confirmation))) return false;
      showToast(t('buttonDetail.resetDone', { button }));
      telemetry.recordEvent('button_reset', { buttonId });
      return true;
    },

    async confirmAndRemoveAppBinding(buttonId, condition) {
      const confirmation = {
        icon: 'delete-outline',
        title: t('appBindings.removeTitle'),
        message: t('appBindings.removeMessage', { button: t(`buttons.${buttonId}.name`), app: condition.label }),
        confirmLabel: t('appBindings.removeConfirm'),
      };
      return saveUpdate((config) => removeOverride(config, buttonId, condition), confirmation);
    },
  };
}
