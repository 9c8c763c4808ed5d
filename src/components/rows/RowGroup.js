import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../utils/theme';
import { Text } from '../base/Text';

export function RowGroupTitle({ children }) {
  return (
    <Text variant="label" color="primary" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

export function RowGroup({ title, role, children }) {
  return (
    <View>
      {title && <RowGroupTitle>{title}</RowGroupTitle>}
      <View role={role} style={styles.rows}>
        {children}
      </View>
    </View>
  );
}

/** One row of a group that a virtualized list renders, where no view encloses the group. */
export function RowGroupCell({ isFirst, isLast, style, children }) {
  return <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
  rows: { gap: SPACING.row, borderRadius: RADII.group, overflow: 'hidden' },
  cell: { marginBottom: SPACING.row, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastCell: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
