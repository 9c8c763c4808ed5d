import { useTranslation } from 'react-i18next';

import { PageFooter } from '../layout/PageFooter';

/** Offers Apply for a `review` from useChangeReview, and afterwards Undo and Done. */
export function ReviewFooter({ review, applyLabel, onApply = review.applyPlan, onDone }) {
  const { t } = useTranslation();
  const done = { label: t('common.done'), onPress: onDone };

  if (review.isApplied) {
    return (
      <PageFooter primary={done} secondary={{ label: t('changes.undo'), icon: 'undo', onPress: review.undoPlan }} />
    );
  }
  if (review.plan.changes.length === 0) return <PageFooter primary={{ ...done, tone: 'tonal' }} />;
  return (
    <PageFooter
      primary={{ label: applyLabel ?? t('changes.apply'), isDisabled: review.isApplying, onPress: onApply }}
    />
  );
}
