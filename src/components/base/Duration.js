import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A large number of milliseconds with a small unit. */
export function Duration({ valueMs, valueVariant, valueColor, unitVariant, unitColor }) {
  const { t } = useTranslation();
  // The texts are siblings because Android gives nested texts one line height, which would clip the number.
  return (
    <View style={styles.duration}>
      <Text variant={valueVariant} color={valueColor} maxFontSizeMultiplier={1.5}>
        {valueMs}
      </Text>
      <Text variant={unitVariant} color={unitColor} maxFontSizeMultiplier={1.5}>
        {t('common.millisecondUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
