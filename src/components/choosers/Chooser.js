import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../base/EmptyState';
import { SearchField } from '../base/SearchField';
import { InputPage } from '../layout/InputPage';
import { PageContent } from '../layout/PageContent';
import { ChooserResults } from './ChooserResults';
import { LoadingRows } from './LoadingRows';

const EMPTY_ICONS = { apps: 'apps', shortcuts: 'link-variant-off' };

/**
 * Follows `value` one task later, so that a keystroke updates the search field before the list.
 * useDeferredValue would let React discard a render of FlashList, which has by then changed its own row indices.
 */
function useDelayedValue(value) {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value), 0);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return delayedValue;
}

function ChooserPlaceholder({ kind, loadState, onRetry }) {
  const { t } = useTranslation();
  if (loadState === 'loading') return <LoadingRows />;
  if (loadState === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t(`chooser.${kind}.failedTitle`)}
        message={t('chooser.failedMessage')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon={EMPTY_ICONS[kind]}
      title={t(`chooser.${kind}.emptyTitle`)}
      message={t(`chooser.${kind}.emptyMessage`)}
    />
  );
}

/** A whole page with a searchable list of apps or shortcuts, by `kind`. `pageProps` go to InputPage. */
export function Chooser({ kind, loadState, items, explanation, renderRow, onRetry, ...pageProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const delayedQuery = useDelayedValue(query);
  const hasItems = loadState === 'ready' && items.length > 0;
  const searchField = (hasItems || loadState === 'loading') && (
    <SearchField label={t(`chooser.${kind}.search`)} query={query} onChangeQuery={setQuery} />
  );

  return (
    <InputPage searchField={searchField} {...pageProps}>
      {hasItems ? (
        <ChooserResults
          kind={kind}
          items={items}
          query={delayedQuery}
          explanation={explanation}
          renderRow={renderRow}
          onChangeQuery={setQuery}
        />
      ) : (
        <PageContent>
          <ChooserPlaceholder kind={kind} loadState={loadState} onRetry={onRetry} />
        </PageContent>
      )}
    </InputPage>
  );
}
