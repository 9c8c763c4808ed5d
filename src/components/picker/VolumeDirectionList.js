import { useTranslation } from 'react-i18next';

import { VOLUME_DIRECTIONS } from '../../utils/configuration/actionCatalog';
import { getButtonIcon } from '../../utils/configuration/buttons';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';

export function VolumeDirectionList({ currentBinding, onSelect }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('actionPicker.directionTitle')} role="radiogroup">
      {VOLUME_DIRECTIONS.map((direction) => (
        <ChoiceRow
          key={direction}
          icon={getButtonIcon(`volume_${direction}`)}
          title={t(`actionPicker.directions.${direction}.name`)}
          description={t(`actionPicker.directions.${direction}.hint`)}
          isSelected={currentBinding?.actionType === 'volume' && currentBinding.param === direction}
          onPress={() => onSelect(direction)}
        />
      ))}
    </RowGroup>
  );
}
