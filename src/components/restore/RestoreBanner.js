import { useTranslation } from 'react-i18next';

import { Banner } from '../base/Banner';

export function RestoreBanner({ changeCount, problemCount, isApplied }) {
  const { t } = useTranslation();
  if (isApplied) {
    const message =
      problemCount > 0 ? t('backup.problemsMessage', { count: problemCount }) : t('backup.appliedMessage');
    return <Banner tone="success" icon="check-circle" title={t('backup.appliedTitle')} message={message} />;
  }
  if (changeCount === 0) {
    return <Banner icon="check-all" title={t('backup.identicalTitle')} message={t('backup.onlyMarksMessage')} />;
  }
  return (
    <Banner
      icon="backup-restore"
      title={t('backup.pendingTitle', { count: changeCount })}
      message={t('backup.pendingMessage')}
    />
  );
}
