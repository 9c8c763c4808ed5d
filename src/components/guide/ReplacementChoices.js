import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { isVolumeDoubleTap } from '../../utils/plans/replacementTargets';
import { formatTarget, getButtonName } from '../../utils/text/bindingTexts';
import { KeyCheckRows } from '../changes/KeyCheckRows';
import { ChoiceRow } from '../rows/ChoiceRow';
import { LinkRow } from '../rows/LinkRow';
import { RowGroup } from '../rows/RowGroup';

/** The free gestures from which the user can choose the plan's first target. */
export function FreeGestureList({ buttons, plan, isDisabled, onSelect }) {
  const { t } = useTranslation();
  if (plan.freeTargets.length < 2) return null;

  return (
    <RowGroup title={t('guide.alternatives')} role="radiogroup">
      {plan.freeTargets.map((target) => (
        <ChoiceRow
          key={`${target.buttonId}.${target.gesture}`}
          icon={getButtonIcon(target.buttonId)}
          title={formatTarget(t, buttons, target)}
          description={isVolumeDoubleTap(target) ? t('guide.volumeDoubleTapHint') : undefined}
          isSelected={isEqual(target, plan.assignments[0].target)}
          isDisabled={isDisabled}
          onPress={() => onSelect(target)}
        />
      ))}
    </RowGroup>
  );
}

/** The ways to gain a gesture, for a plan that lacks one or has only a double tap on a volume key. */
export function MoreGestureLinks({ buttons, plan, onEdit, onCheck }) {
  const { t } = useTranslation();
  const isTargetMissing = plan.assignments.some(({ target }) => !target);
  const needsBetterTarget = plan.assignments.some(({ target }) => !target || isVolumeDoubleTap(target));
  const checkButtonIds = needsBetterTarget ? plan.uncheckedButtonIds : [];
  const editButtonIds = isTargetMissing ? plan.workingButtonIds : [];
  if (checkButtonIds.length + editButtonIds.length === 0) return null;

  return (
    <RowGroup title={t('guide.moreGestures')}>
      {editButtonIds.map((buttonId) => (
        <LinkRow
          key={buttonId}
          icon={getButtonIcon(buttonId)}
          title={t('guide.editButton', { button: getButtonName(t, buttons[buttonId]) })}
          onPress={() => onEdit(buttonId)}
        />
      ))}
      <KeyCheckRows buttonIds={checkButtonIds} onCheck={onCheck} />
    </RowGroup>
  );
}
