import { useIsCompact } from '../../utils/hooks/windowSize';
import { Icon } from '../base/Icon';
import { IconTile } from '../base/Tile';

/** A row's leading icon, on a tile if `tone` is given. It gives its width to the text at large font scales. */
export function RowIcon({ icon, tone, color }) {
  if (useIsCompact()) return null;
  return tone ? <IconTile icon={icon} tone={tone} /> : <Icon name={icon} color={color} />;
}
