import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/base/EmptyState';
import { Page } from '../components/layout/Page';
import { PageContent } from '../components/layout/PageContent';

/** `cause` is "unexpected" for an unexpected error, or "load" when the stored settings could not be read. */
export function RecoveryPage({ cause = 'unexpected', onRetry }) {
  const { t } = useTranslation();
  return (
    <Page>
      <PageContent>
        <EmptyState
          icon="lifebuoy"
          tone="error"
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      </PageContent>
    </Page>
  );
}
