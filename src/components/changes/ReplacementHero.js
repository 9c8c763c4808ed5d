import { useTranslation } from 'react-i18next';

import { BUTTON_ICONS } from '../../utils/configuration/buttons';
import { formatTarget } from '../../utils/text/bindingTexts';
import { Hero, HeroMessage } from '../layout/Hero';
import { getActiveMessage } from './getActiveMessage';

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
  return (
    <Hero buttonIds={[target.buttonId]}>
      <HeroMessage
        icon={isActive ? 'check-circle' : BUTTON_ICONS[brokenButtonId]}
        title={t(`buttons.${brokenButtonId}.replacement`, { instruction: formatTarget(t, target) })}
        message={isActive ? getActiveMessage(t, status) : t('guide.proposalMessage')}
      />
    </Hero>
  );
}
