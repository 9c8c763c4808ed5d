import { useTranslation } from 'react-i18next';

import { PRESETS } from '../../utils/plans/presets';
import { formatOmissionReason } from '../../utils/text/planTexts';
import { PlanHero } from '../changes/PlanHero';
import { Hero, HeroMessage } from '../layout/Hero';

function getHeadline(t, presetId, { target }) {
  if (presetId !== 'flashlight') return t(`presets.${presetId}.headline`);
  if (target.buttonIds) return t('presets.flashlight.headlines.chord');
  return t(`presets.flashlight.headlines.${target.gesture}`, { button: t(`buttons.${target.buttonId}.name`) });
}

/** Returns the texts for a plan that assigns nothing. */
function getEmptyTexts(t, { blockingEntry, uncheckedButtonIds }) {
  if (blockingEntry) return { title: t('presets.unavailableTitle'), message: formatOmissionReason(t, blockingEntry) };
  if (uncheckedButtonIds.length > 0) return { title: t('presets.checkTitle'), message: t('presets.checkMessage') };
  return { title: t('presets.blockedTitle'), message: t('presets.blockedMessage') };
}

function getTexts(t, presetId, { assignments, omissions }, isSaved) {
  if (omissions.length > 0) {
    return {
      icon: 'circle-half-full',
      title: t(isSaved ? 'presets.partial.savedTitle' : 'presets.partial.pendingTitle'),
      message: t('presets.partial.message'),
    };
  }
  const title = getHeadline(t, presetId, assignments[0]);
  if (!isSaved) return { icon: PRESETS[presetId].icon, title, message: t('presets.proposalMessage') };
  return { icon: 'check-circle', title, message: t(`presets.${presetId}.ready`) };
}

export function PresetHero({ presetId, review, inactiveReason }) {
  const { t } = useTranslation();
  const { plan, isSaved } = review;

  if (plan.assignments.length === 0) {
    return (
      <Hero buttonIds={plan.blockingEntry ? [] : plan.uncheckedButtonIds}>
        <HeroMessage icon={PRESETS[presetId].icon} {...getEmptyTexts(t, plan)} />
      </Hero>
    );
  }
  return (
    <PlanHero
      assignments={plan.assignments}
      isSaved={isSaved}
      inactiveReason={inactiveReason}
      {...getTexts(t, presetId, plan, isSaved)}
    />
  );
}
