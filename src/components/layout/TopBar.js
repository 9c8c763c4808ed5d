import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';

/** `children` go after the title. */
export function TopBar({ title, onBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.navigateUp')} onPress={onBack} />
      <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 6, paddingRight: 16 },
  title: { flex: 1 },
});
