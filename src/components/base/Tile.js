import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TONES } from '../../utils/theme';
import { Icon } from './Icon';

const CORNER_RATIO = 0.32;
const ICON_RATIO = 0.58;

export function Tile({ tone, size = 44, children }) {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].background];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RATIO, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'tonal', size = 44 }) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={TONES[tone].foreground} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
