import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { IconTile } from './Tile';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} />
      <Text variant="heading" role="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {message}
      </Text>
      {onAction && <Button tone="tonal" label={actionLabel} style={styles.action} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20, paddingBottom: 48 },
  text: { textAlign: 'center', maxWidth: '100%' },
  title: { marginTop: 16 },
  action: { marginTop: 14 },
});
