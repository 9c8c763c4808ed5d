import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TONES } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
