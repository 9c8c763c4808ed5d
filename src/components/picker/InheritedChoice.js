import { useTranslation } from 'react-i18next';

import { getBindingLabel } from '../../utils/text/bindingTexts';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';

/** The choice that leaves an override's gesture unset. General bindings do not apply while the screen is off. */
export function InheritedChoice({ title, conditionType, generalBinding, isSelected, onPress }) {
  const { t } = useTranslation();
  const description = conditionType === 'screen_off' ? null : getBindingLabel(t, generalBinding);
  return (
    <RowGroup role="radiogroup">
      <ChoiceRow icon="equal" title={title} description={description} isSelected={isSelected} onPress={onPress} />
    </RowGroup>
  );
}
