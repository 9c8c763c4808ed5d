import { Text } from '../base/Text';
import { IconTile, Tile } from '../base/Tile';
import { Row } from './Row';
import { RowText } from './RowText';

const TILE_SIZE = 36;

/** A numbered instruction. A check mark replaces the number once it `isDone`. */
export function StepRow({ number, title, isDone }) {
  return (
    <Row accessible>
      {isDone ? (
        <IconTile icon="check" tone="success" size={TILE_SIZE} />
      ) : (
        <Tile tone="tonal" size={TILE_SIZE}>
          <Text variant="rowTitle" color="onPrimaryContainer" maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </Tile>
      )}
      <RowText title={title} />
    </Row>
  );
}
