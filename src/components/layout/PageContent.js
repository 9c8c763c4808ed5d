import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../utils/theme';

export const PAGE_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.group,
  paddingHorizontal: SPACING.page,
  paddingTop: 8,
  paddingBottom: 24,
};

export function PageContent({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={PAGE_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
});
