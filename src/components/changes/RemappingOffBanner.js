import { useTranslation } from 'react-i18next';

import { Banner } from '../base/Banner';
import { Button } from '../base/Button';

/** For a master switch that the tile turned off after a plan was applied. */
export function RemappingOffBanner({ onTurnOn }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="toggle-switch-off-outline"
      title={t('plans.remappingOff.title')}
      message={t('plans.remappingOff.message')}
      action={<Button isSmall label={t('plans.remappingOff.turnOn')} onPress={onTurnOn} />}
    />
  );
}
