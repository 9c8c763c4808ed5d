import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/base/EmptyState';
import { StackPage } from '../components/layout/StackPage';

/** Replaces a page whose learned key no longer exists. */
export function RemovedButtonPage({ navigation }) {
  const { t } = useTranslation();
  return (
    <StackPage title={t('moreButtons.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="delete-outline"
        title={t('learnedKeys.removedTitle')}
        message={t('learnedKeys.removedMessage')}
      />
    </StackPage>
  );
}
