import { listButtonChords } from '../utils/configuration/chords';
import {
  addLearnedKey,
  removeLearnedKey,
  removeOverride,
  resetButton,
  setBinding,
  setButtonFields,
  setSettings,
} from '../utils/configuration/configUpdates';
import { createLearnedKeyId } from '../utils/configuration/learnedKeys';
import {
  getBindingLabel,
  getButtonName,
  getChordName,
  getConditionName,
  getInheritedLabel,
} from '../utils/text/bindingTexts';
import { i18n } from '../utils/text/i18n';

/** The edits of buttons, each with its confirmation and feedback. Unless noted, each resolves to whether it was saved. */
export function createBindingCommands(stores, { saveUpdate, offerBindingPermissions }, telemetry) {
  const { t } = i18n;
  const { showToast } = stores.feedback.getState();
  const getConfig = () => stores.config.getState().config;
  const getName = (buttonId) => getButtonName(t, getConfig().buttons[buttonId]);
  const saveButtonFields = (buttonId, fields) => saveUpdate((config) => setButtonFields(config, buttonId, fields));

  function formatSavedBinding({ gesture, condition }, binding) {
    const action = binding ? getBindingLabel(t, binding) : getInheritedLabel(t, condition);
    if (!gesture) return t('bindingSaved.chord', { action });
    const values = { gesture: t(`gestures.${gesture}.name`), action };
    if (!condition || condition.type === 'app') return t('bindingSaved.gesture', values);
    return t('bindingSaved.state', { ...values, condition: getConditionName(t, condition) });
  }

  function confirmAndRemove(update, title, message) {
    return saveUpdate(update, { icon: 'delete-outline', title, message, confirmLabel: t('overrides.removeConfirm') });
  }

  return {
    async saveBinding(target, binding) {
      if (!(await saveUpdate((config) => setBinding(config, target, binding)))) return false;
      showToast(formatSavedBinding(target, binding));
      if (binding) {
        const { buttonId, gesture } = target;
        telemetry.recordEvent('binding_saved', { buttonId, gesture, actionType: binding.actionType });
        // Not awaited: the picker closes while the prompt is open.
        offerBindingPermissions(binding);
      }
      return true;
    },

    setMappingEnabled: (mappingEnabled) => saveUpdate((config) => setSettings(config, { mappingEnabled })),
    setDebounce: (buttonId, debounceMs) => saveButtonFields(buttonId, { debounceMs }),
    clearBrokenMark: (buttonId) => saveButtonFields(buttonId, { isBroken: false }),
    renameLearnedKey: (buttonId, label) => saveButtonFields(buttonId, { label }),

    /** Resolves to the new button's ID, or to null if it was not saved. */
    async saveLearnedKey(key, label) {
      const buttonId = createLearnedKeyId();
      return (await saveUpdate((config) => addLearnedKey(config, buttonId, { label, key }))) ? buttonId : null;
    },

    async confirmAndResetButton(buttonId) {
      const button = getName(buttonId);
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

    confirmAndRemoveOverride(buttonId, condition) {
      const update = (config) => removeOverride(config, buttonId, condition);
      const button = getName(buttonId);
      if (condition.type !== 'app') {
        return confirmAndRemove(update, t('overrides.removeTitle'), t('overrides.removeMessage', { button }));
      }
      const app = condition.label || condition.packageName;
      return confirmAndRemove(update, t('appBindings.removeTitle'), t('appBindings.removeMessage', { button, app }));
    },

    confirmAndRemoveChord(buttonIds) {
      return confirmAndRemove(
        (config) => setBinding(config, { buttonIds }, undefined),
        t('chords.removeTitle', { chord: getChordName(t, getConfig().buttons, buttonIds) }),
        t('chords.removeMessage'),
      );
    },

    confirmAndRemoveLearnedKey(buttonId) {
      const count = listButtonChords(getConfig(), buttonId).length;
      return confirmAndRemove(
        (config) => removeLearnedKey(config, buttonId),
        t('learnedKeys.removeTitle', { button: getName(buttonId) }),
        count > 0 ? t('learnedKeys.removeWithChords', { count }) : t('learnedKeys.removeMessage'),
      );
    },
  };
}
