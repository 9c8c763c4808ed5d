import { StyleSheet } from 'react-native';

import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { StackedRow } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';

/** A tinted suggestion with one button below it. */
export function OfferCard({ title, message, actionLabel, onAction }) {
  return (
    <RowGroup>
      <StackedRow isHighlighted style={styles.card}>
        <Text variant="rowTitle" color="onPrimaryContainer">
          {title}
        </Text>
        <Text variant="supporting" color="onPrimaryContainer" style={styles.message}>
          {message}
        </Text>
        <Button isSmall label={actionLabel} style={styles.action} onPress={onAction} />
      </StackedRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  message: { marginTop: -4 },
  action: { alignSelf: 'flex-start', marginTop: 4 },
});
