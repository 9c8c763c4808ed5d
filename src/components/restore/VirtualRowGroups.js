import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../utils/theme';
import { RowGroupCell, RowGroupTitle } from '../rows/RowGroup';

// A change of the header must not scroll the list to follow the row that was visible before.
const NO_SCROLL_ANCHORING = { disabled: true };

function listCells({ title, items, renderRow }) {
  if (items.length === 0) return [];
  const rowCells = items.map((item, index) => ({
    item,
    renderRow,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ title }, ...rowCells];
}

function renderCell({ item: { title, item, renderRow, isFirst, isLast } }) {
  if (title) return <RowGroupTitle>{title}</RowGroupTitle>;
  return (
    <RowGroupCell isFirst={isFirst} isLast={isLast} style={isLast && styles.lastCell}>
      {renderRow(item)}
    </RowGroupCell>
  );
}

/** A page's content with RowGroups of any length. Each of `groups` is { title, items, renderRow }. */
export function VirtualRowGroups({ header, groups, footer }) {
  return (
    <FlashList
      data={groups.flatMap(listCells)}
      getItemType={({ title }) => (title ? 'title' : 'row')}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      renderItem={renderCell}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: 8, paddingBottom: 24 },
  header: { gap: SPACING.group, paddingBottom: SPACING.group },
  lastCell: { marginBottom: SPACING.group },
});
