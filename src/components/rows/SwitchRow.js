import { SwitchIndicator } from '../base/SwitchIndicator';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { RowText } from './RowText';

export function SwitchRow({ icon, title, description, isOn, isDisabled, onChange }) {
  return (
    <Row role="switch" aria-checked={isOn} disabled={isDisabled} onPress={() => onChange(!isOn)}>
      {icon && <RowIcon icon={icon} />}
      <RowText
        title={title}
        titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        description={description}
        accessory={<SwitchIndicator isOn={isOn} />}
      />
    </Row>
  );
}
