import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createSearchIndex, searchItems } from '../../utils/search';
import { SPACING } from '../../utils/theme';
import { EmptyState } from '../base/EmptyState';
import { SearchField } from '../base/SearchField';
import { PageContent } from '../layout/PageContent';
import { LoadingRows } from './LoadingRows';
import { VirtualRowList } from './VirtualRowList';

const KINDS = {
  apps: { emptyIcon: 'apps', getKey: (app) => app.packageName, getText: (app) => app.label },
  shortcuts: {
    emptyIcon: 'link-variant-off',
    getKey: (provider) => provider.providerId,
    getText: (provider) => `${provider.label}\n${provider.appLabel}`,
  },
};

/** A searchable list of apps or shortcuts, by `kind`, with its loading, failed, empty and no-match states. */
export function Chooser({ kind, loadState, items, header, renderRow, onRetry }) {
  const { t } = useTranslation();
  const { emptyIcon, getKey, getText } = KINDS[kind];
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  const matches = useMemo(() => searchItems(searchIndex, query), [searchIndex, query]);
  const isEmpty = loadState === 'failed' || (loadState === 'ready' && items.length === 0);

  function changeQuery(nextQuery) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(nextQuery);
  }

  function renderPlaceholder() {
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
    if (isEmpty) {
      return (
        <EmptyState
          icon={emptyIcon}
          title={t(`chooser.${kind}.emptyTitle`)}
          message={t(`chooser.${kind}.emptyMessage`)}
        />
      );
    }
    return (
      <EmptyState
        icon="magnify-close"
        title={t(`chooser.${kind}.noMatchTitle`)}
        message={t('chooser.noMatchMessage', { query: query.trim() })}
        actionLabel={t('common.clearSearch')}
        onAction={() => setQuery('')}
      />
    );
  }

  return (
    <View style={styles.chooser}>
      {!isEmpty && (
        <View style={styles.search}>
          <SearchField label={t(`chooser.${kind}.search`)} query={query} onChangeQuery={changeQuery} />
        </View>
      )}
      {loadState === 'ready' && matches.length > 0 ? (
        <VirtualRowList
          ref={listRef}
          items={matches}
          header={query === '' ? header : null}
          getKey={getKey}
          renderRow={renderRow}
        />
      ) : (
        <PageContent>{renderPlaceholder()}</PageContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1 },
  search: { paddingHorizontal: SPACING.page, paddingTop: 4, paddingBottom: SPACING.group },
});
