import { useTranslation } from 'react-i18next';

import { listTargetButtonIds } from '../../utils/plans/jobs';
import { Hero, HeroMessage } from '../layout/Hero';

/** Highlights the buttons of `assignments`. Once they are saved, an `inactiveReason` replaces `icon` and `message`. */
export function PlanHero({ assignments, isSaved, inactiveReason, icon, title, message }) {
  const { t } = useTranslation();
  const isInactive = isSaved && inactiveReason !== null;

  return (
    <Hero buttonIds={assignments.flatMap(({ target }) => listTargetButtonIds(target))}>
      <HeroMessage
        icon={isInactive ? 'pause-circle-outline' : icon}
        title={title}
        message={isInactive ? t(`plans.inactive.${inactiveReason}`) : message}
      />
    </Hero>
  );
}
