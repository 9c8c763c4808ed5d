import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, TONES } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Paper's Button is 40 dp high and truncates its label to one line at large font scales.
export function Button({ label, accessibilityLabel, icon, tone = 'primary', isSmall, isDisabled, style, onPress }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[isDisabled ? 'neutral' : tone];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      onPress={onPress}
    >
      <View style={[styles.content, isSmall && styles.smallContent]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant={isSmall ? 'label' : 'rowTitle'} color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 26, maxWidth: '100%' },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 8,
  },
  smallContent: { minHeight: MIN_TOUCH_SIZE, minWidth: 76, paddingHorizontal: 18 },
  label: { flexShrink: 1, textAlign: 'center' },
});
