import { StyleSheet, View } from 'react-native';

import { Badge } from '../base/Badge';
import { Chevron } from '../base/Chevron';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { IconTile } from '../base/Tile';
import { StackedRow } from '../rows/Row';

/** A card of the Buttons tab. `children` are its summary, and `statusLines` are { icon, text }. */
export function Card({ icon, name, isActive, badgeLabel, problemMessages, statusLines, onPress, children }) {
  return (
    <StackedRow onPress={onPress}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={isActive ? 'primary' : 'neutral'} size={32} />
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
          {badgeLabel && <Badge label={badgeLabel} />}
        </View>
        <Chevron />
      </View>
      {children}
      {problemMessages.length > 0 && (
        <View style={styles.problems}>
          {problemMessages.map((message) => (
            <Badge key={message} tone="error" icon="alert-circle" label={message} />
          ))}
        </View>
      )}
      {statusLines.map((line) => (
        <View key={line.icon} style={styles.statusLine}>
          <Icon name={line.icon} size={16} />
          <Text variant="supportingStrong" color="onSurfaceVariant" style={styles.statusText}>
            {line.text}
          </Text>
        </View>
      ))}
    </StackedRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  name: { flexGrow: 1, flexShrink: 1 },
  problems: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});
