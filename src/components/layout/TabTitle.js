import { StyleSheet } from 'react-native';

import { Text } from '../base/Text';

export function TabTitle({ children }) {
  return (
    <Text variant="pageTitle" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4 },
});
