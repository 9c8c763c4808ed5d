import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TONES } from '../../utils/theme';
import { Tile } from '../base/Tile';

// A dot, two dots and a bar.
const MARK_WIDTHS = { single: [10], double: [10, 10], long: [26] };

export function GestureTile({ gesture, tone }) {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].foreground];
  return (
    <Tile tone={tone}>
      <View style={styles.marks}>
        {MARK_WIDTHS[gesture].map((width, index) => (
          <View key={index} style={[styles.mark, { width, backgroundColor }]} />
        ))}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 4 },
  mark: { height: 10, borderRadius: 5 },
});
