import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../utils/theme';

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
        <View style={[styles.cell, index === 0 && styles.firstCell, index === items.length - 1 && styles.lastCell]}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  header: { paddingBottom: SPACING.group },
  cell: { marginBottom: SPACING.row, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastCell: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
