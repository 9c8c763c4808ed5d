import { Chevron } from '../base/Chevron';
import { FixableRow } from '../rows/FixableRow';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';
import { ProblemText } from './ProblemText';

/** A link to overrides, with the `fix` of their first problem. With a `tone`, the icon is rendered in a tile. */
export function OverridesRow({ icon, tone, title, description, fix, isDisabled, onPress, children }) {
  return (
    <FixableRow fix={fix}>
      <Row disabled={isDisabled} onPress={onPress}>
        <RowIcon icon={icon} tone={tone} />
        <RowText title={title} titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'} description={description}>
          {children}
          <ProblemText fix={fix} />
        </RowText>
        {!isDisabled && !fix && <Chevron />}
      </Row>
    </FixableRow>
  );
}
