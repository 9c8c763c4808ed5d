import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { RowText } from './RowText';

export function InfoRow({ icon, title, description }) {
  return (
    <Row>
      {icon && <RowIcon icon={icon} />}
      <RowText title={title} description={description} />
    </Row>
  );
}
