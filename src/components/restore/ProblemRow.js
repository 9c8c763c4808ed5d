import { useTranslation } from 'react-i18next';

import { describeTarget, formatBinding } from '../../utils/text/describeChange';
import { Text } from '../base/Text';
import { ProblemText } from '../bindings/ProblemText';
import { FixableRow } from '../rows/FixableRow';
import { Row } from '../rows/Row';
import { RowText } from '../rows/RowText';

/** A binding that cannot run, with its `fix` from useProblemFix. */
export function ProblemRow({ buttons, target, binding, fix, appNames }) {
  const { t } = useTranslation();
  const { title, condition } = describeTarget({ t, appNames }, buttons, target);

  return (
    <FixableRow fix={fix}>
      <Row accessible>
        <RowText title={title} description={condition} descriptionColor="onSurface">
          <Text variant="supportingStrong">{formatBinding({ t, appNames }, binding)}</Text>
          <ProblemText fix={fix} />
        </RowText>
      </Row>
    </FixableRow>
  );
}
