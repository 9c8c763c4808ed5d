import { getBinding } from '../configuration/configUpdates';
import { getBindingLabel, getButtonName, getConditionName } from './bindingTexts';

export function getPickerTitle(t, target) {
  return target.buttonIds ? t('actionPicker.chordTitle') : t(`gestures.${target.gesture}.name`);
}

/** Returns the name of an override's gesture that has no binding of its own. */
export function getInheritedLabel(t, conditionType) {
  if (conditionType === 'app') return t('actionPicker.inherited.app');
  return t(conditionType === 'screen_off' ? 'actionPicker.inherited.screenOff' : 'actionPicker.inherited.state');
}

function formatButtons(t, buttons, { buttonId, buttonIds, condition }) {
  if (buttonIds) {
    const [first, second] = buttonIds.map((id) => getButtonName(t, buttons[id]));
    return t('common.buttonPair', { first, second });
  }
  const button = getButtonName(t, buttons[buttonId]);
  return condition
    ? t('actionPicker.buttonWithCondition', { button, condition: getConditionName(t, condition) })
    : button;
}

/** Names the buttons and the condition of `target`, and its binding if it has one. */
export function getPickerSubtitle(t, config, target) {
  const button = formatButtons(t, config.buttons, target);
  const binding = getBinding(config, target);
  return binding ? t('actionPicker.subtitle', { button, action: getBindingLabel(t, binding) }) : button;
}
