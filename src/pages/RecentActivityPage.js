import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../components/activity/ActivityRow';
import { EmptyState } from '../components/base/EmptyState';
import { Note } from '../components/base/Note';
import { LoadingRows } from '../components/choosers/LoadingRows';
import { StackPage } from '../components/layout/StackPage';
import { ServiceStoppedState } from '../components/permissions/ServiceStoppedState';
import { RowGroup } from '../components/rows/RowGroup';
import { useConfig, useServices, useStatus } from '../stores/storeHooks';
import { useRecentActivity } from '../stores/useRecentActivity';
import { isServiceRunning } from '../utils/permissions';
import { createTimeFormatter } from '../utils/text/activityTexts';

export function RecentActivityPage({ navigation }) {
  const { t } = useTranslation();
  const { localeService } = useServices();
  const { buttons, settings } = useConfig();
  const isRunning = isServiceRunning(useStatus());
  const { loadState, entries, retryLoad } = useRecentActivity();

  function renderContent() {
    if (!isRunning) {
      return (
        <ServiceStoppedState
          message={t('recentActivity.notRunning')}
          onOpenPermissions={() => navigation.navigate('Permissions')}
        />
      );
    }
    if (loadState === 'loading') return <LoadingRows />;
    if (loadState === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('recentActivity.failedTitle')}
          message={t('chooser.failedMessage')}
          actionLabel={t('common.retry')}
          onAction={retryLoad}
        />
      );
    }
    if (entries.length === 0) {
      const message = t(settings.mappingEnabled ? 'recentActivity.emptyMessage' : 'recentActivity.remappingOff');
      return <EmptyState icon="history" title={t('recentActivity.emptyTitle')} message={message} />;
    }
    const formatTime = createTimeFormatter(localeService.getLanguageTags()[0], new Date());
    return (
      <>
        <Note>{t('recentActivity.explanation')}</Note>
        <RowGroup>
          {entries.map((entry) => (
            <ActivityRow key={entry.id} entry={entry} buttons={buttons} time={formatTime(entry.timestamp)} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <StackPage title={t('recentActivity.title')} onBack={navigation.goBack}>
      {renderContent()}
    </StackPage>
  );
}
