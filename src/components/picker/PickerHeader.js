import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../utils/hooks/windowSize';
import { SPACING } from '../../utils/theme';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';

/** Places `searchField` beside the title in a short window, which leaves room for results above the keyboard. */
export function PickerHeader({ title, subtitle, searchField, onBack, onClose }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {onBack && <IconButton icon="arrow-left" label={t('actionPicker.allActions')} onPress={onBack} />}
        <View style={styles.titles}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="supporting" color="onSurfaceVariant" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {isShortWindow && searchField && <View style={styles.inlineSearch}>{searchField}</View>}
        <IconButton icon="close" label={t('actionPicker.close')} color="onSurfaceVariant" onPress={onClose} />
      </View>
      {!isShortWindow && searchField}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.group, paddingHorizontal: SPACING.page, paddingBottom: SPACING.group },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingHorizontal: 4 },
  inlineSearch: { flex: 1 },
});
