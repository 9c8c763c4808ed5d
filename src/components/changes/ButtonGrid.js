import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUTTON_GROUPS, getButtonIcon } from '../../utils/configuration/buttons';
import { useIsCompact } from '../../utils/hooks/windowSize';
import { SPACING } from '../../utils/theme';
import { Text } from '../base/Text';
import { IconTile } from '../base/Tile';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';

/** The six buttons as large targets, in one column at large font scales. */
export function ButtonGrid({ onSelect }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <RowGroup>
      {BUTTON_GROUPS.map((buttonIds) => (
        <View key={buttonIds[0]} style={isCompact ? styles.column : styles.row}>
          {buttonIds.map((buttonId) => (
            <Row
              key={buttonId}
              style={!isCompact && styles.cell}
              contentStyle={!isCompact && styles.cellContent}
              onPress={() => onSelect(buttonId)}
            >
              <IconTile icon={getButtonIcon(buttonId)} size={52} />
              <Text variant="label" style={isCompact ? styles.columnLabel : styles.cellLabel}>
                {t(`buttons.${buttonId}.name`)}
              </Text>
            </Row>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.row },
  column: { gap: SPACING.row },
  cell: { flex: 1 },
  cellContent: { flexDirection: 'column', gap: 10, paddingHorizontal: 2, paddingVertical: 22 },
  cellLabel: { textAlign: 'center' },
  columnLabel: { flex: 1 },
});
