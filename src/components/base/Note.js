import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A sentence or two of small print below a group. */
export function Note({ icon = 'information-outline', children }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text variant="supporting" color="onSurfaceVariant" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10, paddingHorizontal: 16 },
  text: { flex: 1 },
});
