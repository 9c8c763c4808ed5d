import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsNarrow } from '../../utils/hooks/windowSize';
import { RADII } from '../../utils/theme';
import { Button } from '../base/Button';

/**
 * Adds the button of `fix`, a result of useProblemFix, to the row in `children`.
 * They are siblings because TalkBack does not reliably reach a pressable inside another.
 */
export function FixableRow({ fix, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useIsNarrow();
  if (!fix) return children;

  return (
    <View style={[styles.container, !isStacked && styles.inline, { backgroundColor: colors.surface }]}>
      <View style={!isStacked && styles.row}>{children}</View>
      <Button
        isSmall
        tone="error"
        label={fix.fixLabel}
        accessibilityLabel={t('problems.fixDescription', { fix: fix.fixLabel, problem: fix.message })}
        style={isStacked && styles.stackedButton}
        onPress={fix.applyFix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.row },
  inline: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  row: { flex: 1 },
  stackedButton: { marginHorizontal: 16, marginBottom: 12 },
});
