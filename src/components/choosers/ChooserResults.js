import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchIndex, searchItems } from '../../utils/text/search';
import { EmptyState } from '../base/EmptyState';
import { Note } from '../base/Note';
import { PageContent } from '../layout/PageContent';
import { VirtualRowList } from './VirtualRowList';

const KINDS = {
  apps: { getKey: (app) => app.packageName, getText: (app) => app.label || app.packageName },
  shortcuts: {
    getKey: (provider) => provider.providerId,
    getText: (provider) => `${provider.label}\n${provider.appLabel}`,
  },
};

/** The `items` that match `query`. It is memoized so that a keystroke can update the search field first. */
export const ChooserResults = memo(function ChooserResults({
  kind,
  items,
  query,
  explanation,
  renderRow,
  onChangeQuery,
}) {
  const { t } = useTranslation();
  const { getKey, getText } = KINDS[kind];
  const listRef = useRef(null);
  const searchIndex = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  const matches = useMemo(() => searchItems(searchIndex, query), [searchIndex, query]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (matches.length === 0) {
    return (
      <PageContent>
        <EmptyState
          icon="magnify-close"
          title={t(`chooser.${kind}.noMatchTitle`)}
          message={t('chooser.noMatchMessage', { query: query.trim() })}
          actionLabel={t('common.clearSearch')}
          onAction={() => onChangeQuery('')}
        />
      </PageContent>
    );
  }
  const header = explanation && query === '' ? <Note>{explanation}</Note> : null;
  return <VirtualRowList ref={listRef} items={matches} header={header} getKey={getKey} renderRow={renderRow} />;
});
