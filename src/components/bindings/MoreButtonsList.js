import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../utils/theme';
import { RowGroupCell, RowGroupTitle } from '../rows/RowGroup';

// Screens of rows that stay mounted, the visible one included.
const WINDOW_SIZE = 5;

/** A scrolling page whose group "More buttons" is virtualized. Each of `rows` is { key, renderRow }. */
export function MoreButtonsList({ header, rows, footer }) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={rows}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <RowGroupTitle>{t('moreButtons.title')}</RowGroupTitle>
        </View>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {item.renderRow()}
        </RowGroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: 8, paddingBottom: 24 },
  header: { gap: SPACING.group },
  footer: { marginTop: SPACING.group },
});
