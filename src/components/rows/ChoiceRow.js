import { Icon } from '../base/Icon';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { RowText } from './RowText';

/** One of several exclusive choices. `trailingIcon` shows before the check mark, for example a lock. */
export function ChoiceRow({ icon, title, description, trailingIcon, isSelected, isDisabled, onPress }) {
  const selectedColor = isSelected ? 'onPrimaryContainer' : undefined;
  return (
    <Row role="radio" aria-checked={isSelected} isHighlighted={isSelected} disabled={isDisabled} onPress={onPress}>
      <RowIcon icon={icon} color={isDisabled ? 'disabled' : selectedColor} />
      <RowText
        title={title}
        titleColor={isDisabled ? 'onSurfaceVariant' : selectedColor}
        description={description}
        descriptionColor={selectedColor}
      />
      {trailingIcon && <Icon name={trailingIcon} color={selectedColor} />}
      {isSelected && <Icon name="check-circle" color={selectedColor} />}
    </Row>
  );
}
