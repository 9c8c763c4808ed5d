import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../utils/theme';

export function PageContent({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.group, paddingHorizontal: SPACING.page, paddingTop: 8, paddingBottom: 24 },
});
