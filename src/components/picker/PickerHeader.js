import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../utils/hooks/windowSize';
import { getBindingLabel, getButtonName, getChordName, getConditionName } from '../../utils/text/bindingTexts';
import { SPACING } from '../../utils/theme';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';

function getButtonText(t, buttons, { buttonId, buttonIds, condition }) {
  if (buttonIds) return getChordName(t, buttons, buttonIds);
  const button = getButtonName(t, buttons[buttonId]);
  if (!condition) return button;
  return t('actionPicker.buttonWithCondition', { button, condition: getConditionName(t, condition) });
}

/** Places `searchField` beside the title in a short window, which leaves room for results above the keyboard. */
export function PickerHeader({ target, buttons, currentBinding, searchField, onBack, onClose }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const button = getButtonText(t, buttons, target);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {onBack && <IconButton icon="arrow-left" label={t('actionPicker.allActions')} onPress={onBack} />}
        <View style={styles.titles}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {target.buttonIds ? t('chords.title') : t(`gestures.${target.gesture}.name`)}
          </Text>
          <Text variant="supporting" color="onSurfaceVariant" numberOfLines={2}>
            {currentBinding
              ? t('actionPicker.subtitle', { button, action: getBindingLabel(t, currentBinding) })
              : button}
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
