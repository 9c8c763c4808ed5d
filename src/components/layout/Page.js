import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../utils/theme';

/** The frame of every page: background, safe-area insets and a column of bounded width. */
export function Page({ isAboveTabBar, children }) {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isAboveTabBar ? 0 : bottom };

  // An edge-to-edge window is not resized for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, insets]}>
        <View style={styles.column}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
