import { useTranslation } from 'react-i18next';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { findJobId } from '../../utils/plans/jobs';
import { POWER_BUTTON_ID } from '../../utils/plans/replacementPlan';
import { getButtonName } from '../../utils/text/bindingTexts';
import { PlanHero } from '../changes/PlanHero';
import { Hero, HeroMessage } from '../layout/Hero';

/** Returns why the plan has no replacement. */
function getEmptyReason({ assignments, workingButtonIds, uncheckedButtonIds }, isApplied) {
  if (assignments.length === 0) return 'nothingToMove';
  if (isApplied) return 'notReplaced';
  if (workingButtonIds.length > 0) return 'noFreeGesture';
  return uncheckedButtonIds.length > 0 ? 'needsCheck' : 'noWorkingButton';
}

function getHeadline(t, buttons, brokenButtonId, { binding, target }) {
  if (brokenButtonId === POWER_BUTTON_ID) return t('guide.power.headline');
  const jobId = findJobId(binding);
  if (!jobId) return t('guide.movedHeadline');
  return t(`guide.headlines.${jobId}.${target.gesture}`, { button: getButtonName(t, buttons[target.buttonId]) });
}

function getMessageId(resolvedAssignments, isComplete, isSaved) {
  if (!isComplete) return 'partial';
  if (isSaved) return 'ready';
  if (resolvedAssignments.every(({ isExisting }) => isExisting)) return 'existing';
  const isNamedByHeadline = resolvedAssignments.length === 1 && findJobId(resolvedAssignments[0].binding);
  return isNamedByHeadline ? 'free' : 'review';
}

export function ReplacementHero({ buttons, brokenButtonId, review, inactiveReason }) {
  const { t } = useTranslation();
  const { plan, isApplied, isSaved } = review;
  const resolvedAssignments = plan.assignments.filter(({ target }) => target);

  if (resolvedAssignments.length === 0) {
    const reason = getEmptyReason(plan, isApplied);
    return (
      <Hero buttonIds={reason === 'needsCheck' ? plan.uncheckedButtonIds : []}>
        <HeroMessage
          icon="help-circle-outline"
          title={t(`guide.empty.${reason}.title`)}
          message={t(`guide.empty.${reason}.message`)}
        />
      </Hero>
    );
  }

  const messageId = getMessageId(resolvedAssignments, resolvedAssignments.length === plan.assignments.length, isSaved);
  const buttonIcon = brokenButtonId === POWER_BUTTON_ID ? 'power' : getButtonIcon(brokenButtonId);
  return (
    <PlanHero
      assignments={resolvedAssignments}
      isSaved={isSaved}
      inactiveReason={inactiveReason}
      icon={messageId === 'ready' ? 'check-circle' : buttonIcon}
      title={getHeadline(t, buttons, brokenButtonId, resolvedAssignments[0])}
      message={t(`guide.messages.${messageId}`)}
    />
  );
}
