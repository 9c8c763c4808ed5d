import { useTranslation } from 'react-i18next';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { CHORD_ICON } from '../../utils/configuration/chords';
import { formatTarget } from '../../utils/text/bindingTexts';
import { formatAssignedAction } from '../../utils/text/planTexts';
import { Text } from '../base/Text';
import { FixableRow } from '../rows/FixableRow';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';

/** A gesture and its action. `remark` is a third line in `remarkColor`. */
export function AssignmentRow({ buttons, assignment, remark, remarkColor }) {
  const { t } = useTranslation();
  const { target } = assignment;
  return (
    <Row accessible>
      <RowIcon icon={target.buttonIds ? CHORD_ICON : getButtonIcon(target.buttonId)} />
      <RowText title={formatTarget(t, buttons, target)} description={formatAssignedAction(t, assignment)}>
        {remark && (
          <Text variant="supportingStrong" color={remarkColor}>
            {remark}
          </Text>
        )}
      </RowText>
    </Row>
  );
}

/** Lists saved `assignments`, each with the fix for its problem. */
export function AssignmentList({ buttons, assignments, getProblemFix }) {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('plans.usageTitle')}>
      {assignments.map((assignment, index) => {
        const fix = getProblemFix(assignment.target, assignment.binding);
        return (
          <FixableRow key={index} fix={fix}>
            <AssignmentRow buttons={buttons} assignment={assignment} remark={fix?.message} remarkColor="error" />
          </FixableRow>
        );
      })}
    </RowGroup>
  );
}
