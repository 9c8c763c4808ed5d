import { useTranslation } from 'react-i18next';

import { EmptyState } from '../base/EmptyState';

/** Replaces the content of a page that needs the accessibility service. `message` says what for. */
export function ServiceStoppedState({ message, onOpenPermissions }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('serviceBanner.title')}
      message={message}
      actionLabel={t('serviceBanner.openPermissions')}
      onAction={onOpenPermissions}
    />
  );
}
