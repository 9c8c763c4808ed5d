import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TONES } from '../../utils/theme';
import { Tile } from '../base/Tile';

const DOT = { width: 10, height: 10 };
const SMALL_DOT = { width: 8, height: 8 };
const BAR = { width: 26, height: 10 };
const MARK_SIZES = { single: [DOT], double: [DOT, DOT], triple: [SMALL_DOT, SMALL_DOT, SMALL_DOT], long: [BAR] };

export function GestureTile({ gesture, tone }) {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].foreground];
  return (
    <Tile tone={tone}>
      <View style={styles.marks}>
        {MARK_SIZES[gesture].map((size, index) => (
          <View key={index} style={[styles.mark, size, { backgroundColor }]} />
        ))}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 3.5 },
  mark: { borderRadius: 5 },
});
