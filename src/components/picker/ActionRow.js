import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTIONS, getMissingPermission, isActionSupported } from '../../utils/configuration/actionCatalog';
import { VOLUME_BUTTON_IDS } from '../../utils/configuration/buttons';
import { getBindingLabel } from '../../utils/text/bindingTexts';
import { ChoiceRow } from '../rows/ChoiceRow';
import { ScrollAnchor } from './PickerContent';

function getHint(t, actionType, target, isPausedInCalls) {
  if (actionType === 'default' && target.buttonIds) return t('actions.default.chordHint');
  if (actionType === 'mic_mute' && isPausedInCalls) {
    return t(target.buttonIds ? 'actions.mic_mute.chordHint' : 'actions.mic_mute.pausedHint');
  }
  if (actionType === 'answer_or_end_call' && VOLUME_BUTTON_IDS.includes(target.buttonId)) {
    return t('actions.answer_or_end_call.volumeHint');
  }
  return t(`actions.${actionType}.hint`, '');
}

/** One action as a choice for `target`. `selectedBinding` is the target's binding if it has this action. */
export const ActionRow = memo(function ActionRow({
  actionType,
  target,
  selectedBinding,
  status,
  isPausedInCalls,
  onSelect,
}) {
  const { t } = useTranslation();
  const { icon, hasParameter } = ACTIONS[actionType];

  function describeAction() {
    if (!isActionSupported(actionType, status)) {
      return { description: t(`actions.${actionType}.unsupported`), isDisabled: true };
    }
    const permissionId = getMissingPermission(actionType, status);
    if (permissionId) return { description: t(`permissions.${permissionId}.needed`), trailingIcon: 'lock-outline' };
    if (hasParameter && selectedBinding) return { description: getBindingLabel(t, selectedBinding) };
    return {
      description: getHint(t, actionType, target, isPausedInCalls),
      trailingIcon: hasParameter ? 'chevron-right' : null,
    };
  }

  return (
    <ScrollAnchor isActive={Boolean(selectedBinding)}>
      <ChoiceRow
        icon={icon}
        title={t(`actions.${actionType}.name`)}
        isSelected={Boolean(selectedBinding)}
        {...describeAction()}
        onPress={() => onSelect(actionType)}
      />
    </ScrollAnchor>
  );
});
