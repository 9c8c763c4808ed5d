import { useTranslation } from 'react-i18next';

import { BUTTON_ICONS } from '../../utils/buttons';
import { formatTarget } from '../../utils/formatTarget';
import { isServiceRunning } from '../../utils/permissions';
import { Hero, HeroMessage } from '../layout/Hero';

/** `target` is the gesture that does the broken button's job, already if `isActive`. It is undefined if none is free. */
export function ReplacementHero({ brokenButtonId, target, status, isActive }) {
  const { t } = useTranslation();

  if (!target) {
    return (
      <Hero buttonIds={[]}>
        <HeroMessage icon="help-circle-outline" title={t('guide.noFreeTitle')} message={t('guide.noFreeMessage')} />
      </Hero>
    );
  }
  const activeMessageKey = isServiceRunning(status) ? 'guide.activeMessage' : 'guide.waitingMessage';
  return (
    <Hero buttonIds={[target.buttonId]}>
      <HeroMessage
        icon={isActive ? 'check-circle' : BUTTON_ICONS[brokenButtonId]}
        title={t(`buttons.${brokenButtonId}.replacement`, { instruction: formatTarget(t, target) })}
        message={t(isActive ? activeMessageKey : 'guide.proposalMessage')}
      />
    </Hero>
  );
}
