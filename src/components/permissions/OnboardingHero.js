import { Trans, useTranslation } from 'react-i18next';

import { useIsShortWindow } from '../../utils/hooks/windowSize';
import { Text } from '../base/Text';
import { Hero } from '../layout/Hero';

const ILLUSTRATED_BUTTON_IDS = ['volume_up', 'volume_down', 'back'];
const HEADLINE_KEY = 'onboarding.headline';

/** It renders nothing in a short window, where the disclosure needs the height. */
export function OnboardingHero() {
  const { t } = useTranslation();
  if (useIsShortWindow()) return null;
  const highlight = <Text variant="heroTitle" color="highlight" maxFontSizeMultiplier={1.5} />;
  return (
    <Hero buttonIds={ILLUSTRATED_BUTTON_IDS}>
      <Text variant="heroTitle" color="onHero" role="heading" maxFontSizeMultiplier={1.5}>
        <Trans t={t} i18nKey={HEADLINE_KEY} components={{ highlight }} />
      </Text>
    </Hero>
  );
}
