import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

/** Marks a row that opens another page. */
export function Chevron({ color }) {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The glyph fills only the middle third of its box.
  chevron: { marginLeft: -6, marginRight: -4 },
});
