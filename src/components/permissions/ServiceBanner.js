import { useTranslation } from 'react-i18next';

import { isServiceRunning } from '../../utils/permissions';
import { Banner } from '../base/Banner';

/** The red banner. It renders nothing while the accessibility service runs. */
export function ServiceBanner({ status, onPress }) {
  const { t } = useTranslation();
  if (isServiceRunning(status)) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t('serviceBanner.title')}
      message={t(`serviceBanner.${status.accessibility}`)}
      onPress={onPress}
    />
  );
}
