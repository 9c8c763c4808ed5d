import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../../utils/theme';
import { Text } from './Text';

/** A labeled text input, with `error` or else `hint` below it. */
export function TextField({ label, hint, error, ...inputProps }) {
  const { colors, fonts } = useTheme();
  const accentColor = error ? 'error' : 'primary';
  const inputStyle = {
    fontFamily: fonts.body.fontFamily,
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderColor: colors[accentColor],
  };

  return (
    <View style={styles.field}>
      <Text variant="label" color={accentColor} style={styles.text}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        disableFullscreenUI
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
      {Boolean(error || hint) && (
        <Text variant="supporting" color={error ? 'error' : 'onSurfaceVariant'} aria-live="polite" style={styles.text}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingBottom: 8 },
  text: { paddingHorizontal: 16 },
  input: { minHeight: 56, borderWidth: 2, borderRadius: RADII.group, paddingHorizontal: 14, fontSize: 16 },
});
