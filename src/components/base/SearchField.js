import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../../utils/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, query, onChangeQuery }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, { fontFamily: fonts.body.fontFamily, color: colors.onSurface }]}
        onChangeText={onChangeQuery}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearText')}
          color="onSurfaceVariant"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.pill,
    paddingLeft: 16,
    paddingRight: 4,
  },
  input: { flex: 1, minWidth: 0, minHeight: 52, padding: 0, fontSize: 16 },
});
