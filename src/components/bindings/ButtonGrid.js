import { StyleSheet, View } from 'react-native';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { useIsCompact } from '../../utils/hooks/windowSize';
import { SPACING } from '../../utils/theme';
import { Text } from '../base/Text';
import { IconTile } from '../base/Tile';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';

const COLUMN_COUNT = 3;

function splitIntoRows(options) {
  const rowCount = Math.ceil(options.length / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, index) =>
    options.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
}

/**
 * Buttons as large targets, in one column at large font scales. An option is { buttonId, name, icon?, isDisabled? }.
 * With `selectedIds`, the options are checkboxes.
 */
export function ButtonGrid({ options, selectedIds, onSelect }) {
  const isCompact = useIsCompact();

  function renderOption({ buttonId, name, icon = getButtonIcon(buttonId), isDisabled }) {
    const isSelected = selectedIds?.includes(buttonId);
    const enabledTone = isSelected ? 'primary' : 'tonal';
    return (
      <Row
        key={buttonId}
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        isHighlighted={isSelected}
        disabled={isDisabled}
        style={!isCompact && styles.cell}
        contentStyle={!isCompact && styles.cellContent}
        onPress={() => onSelect(buttonId)}
      >
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : enabledTone} size={52} />
        <Text
          variant="label"
          color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={3}
          style={isCompact ? styles.columnLabel : styles.cellLabel}
        >
          {name}
        </Text>
      </Row>
    );
  }

  return (
    <RowGroup>
      {splitIntoRows(options).map((rowOptions) => (
        <View key={rowOptions[0].buttonId} style={isCompact ? styles.column : styles.row}>
          {rowOptions.map(renderOption)}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.row },
  column: { gap: SPACING.row },
  cell: { flex: 1 },
  cellContent: { flexDirection: 'column', gap: 10, paddingHorizontal: 4, paddingVertical: 22 },
  cellLabel: { textAlign: 'center', maxWidth: '100%' },
  columnLabel: { flex: 1 },
});
