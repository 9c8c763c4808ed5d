import { Chevron } from '../base/Chevron';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { RowText } from './RowText';

export function LinkRow({ icon, title, description, accessory, isDisabled, onPress }) {
  return (
    <Row disabled={isDisabled} onPress={onPress}>
      <RowIcon icon={icon} />
      <RowText
        title={title}
        titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        description={description}
        accessory={accessory}
        isAccessoryWide
      />
      {!isDisabled && <Chevron />}
    </Row>
  );
}
