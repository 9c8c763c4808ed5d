import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../utils/theme';
import { RowGroupCell } from '../rows/RowGroup';

// A filtered list must start at its first match instead of following the row that was visible before.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized RowGroup. `renderRow(item)` returns a Row. */
export function VirtualRowList({ ref, items, header, getKey, renderRow }) {
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  header: { paddingBottom: SPACING.group },
});
