import { useTranslation } from 'react-i18next';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { formatTarget } from '../../utils/text/bindingTexts';
import { Hero, HeroMessage } from '../layout/Hero';
import { getActiveMessage } from './getActiveMessage';

/** `target` is the gesture that does the broken button's job, already if `isActive`. It is undefined if none is free. */
export function ReplacementHero({ buttons, brokenButtonId, target, status, isActive }) {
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
        icon={isActive ? 'check-circle' : getButtonIcon(brokenButtonId)}
        title={t(`buttons.${brokenButtonId}.replacement`, { instruction: formatTarget(t, buttons, target) })}
        message={isActive ? getActiveMessage(t, status) : t('guide.proposalMessage')}
      />
    </Hero>
  );
}
