import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../../utils/theme';
import { Touchable } from '../base/Touchable';

/** One row of a RowGroup. It lays out `children` side by side, and is pressable if `onPress` is given. */
export function Row({ role = 'button', isHighlighted, style, contentStyle, onPress, children, ...viewProps }) {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { backgroundColor: isHighlighted ? colors.primaryContainer : colors.surface }, style];
  const content = <View style={[styles.content, contentStyle]}>{children}</View>;

  if (!onPress) {
    return (
      <View style={rowStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role={role} style={rowStyle} onPress={onPress} {...viewProps}>
      {content}
    </Touchable>
  );
}

/** A row that stacks its children. */
export function StackedRow(rowProps) {
  return <Row contentStyle={styles.stackedContent} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.row },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: 6 },
});
