import { useTranslation } from 'react-i18next';

import { findUnsupportedAction, PRESETS } from '../../utils/presets';
import { LinkRow } from '../rows/LinkRow';

export function PresetRows({ status, onOpen }) {
  const { t } = useTranslation();
  return Object.entries(PRESETS).map(([presetId, { icon }]) => {
    const unsupportedType = findUnsupportedAction(presetId, status);
    return (
      <LinkRow
        key={presetId}
        icon={icon}
        title={t(`presets.${presetId}.name`)}
        description={t(unsupportedType ? `actions.${unsupportedType}.unsupported` : `presets.${presetId}.description`)}
        isDisabled={Boolean(unsupportedType)}
        onPress={() => onOpen(presetId)}
      />
    );
  });
}
