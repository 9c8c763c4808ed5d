import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { EmptyState } from '../components/base/EmptyState';
import { Note } from '../components/base/Note';
import { ChangeList } from '../components/changes/ChangeList';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { StackPage } from '../components/layout/StackPage';
import { useCommands, useServices } from '../stores/storeHooks';
import { useChangeReview } from '../stores/useChangeReview';
import { listBindings } from '../utils/configuration/buttons';
import { listChanges } from '../utils/plans/configChanges';

export function RestorePage({ navigation, route }) {
  const { t } = useTranslation();
  const { backup } = route.params;
  const { telemetry } = useServices();
  const { offerNotifications } = useCommands();
  const review = useChangeReview((config) => ({ changes: listChanges(config, backup) }));
  const { changes } = review.plan;
  const bindings = Object.values(backup.buttons).flatMap(listBindings);
  const hasShortcut = bindings.some(({ actionType }) => actionType === 'launch_shortcut');
  const phase = review.isApplied ? 'applied' : 'pending';

  async function restoreBackup() {
    if (!(await review.applyPlan())) return;
    telemetry.recordEvent('backup_restored');
    offerNotifications(bindings);
  }

  return (
    <StackPage
      title={t('backup.restore')}
      footer={
        <ReviewFooter
          review={review}
          applyLabel={t('backup.apply')}
          onApply={restoreBackup}
          onDone={navigation.goBack}
        />
      }
      onBack={navigation.goBack}
    >
      {changes.length === 0 ? (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('backup.identicalTitle')}
          message={t('backup.identicalMessage')}
        />
      ) : (
        <>
          <Banner
            tone={review.isApplied ? 'success' : 'tonal'}
            icon={review.isApplied ? 'check-circle' : 'backup-restore'}
            title={t(`backup.${phase}Title`, { count: changes.length })}
            message={t(`backup.${phase}Message`)}
          />
          {hasShortcut && !review.isApplied && <Note icon="shield-alert-outline">{t('backup.shortcutWarning')}</Note>}
          <ChangeList changes={changes} isApplied={review.isApplied} />
          <Note>{t('backup.notRestored')}</Note>
        </>
      )}
    </StackPage>
  );
}
