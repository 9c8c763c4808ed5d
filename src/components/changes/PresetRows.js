import { useTranslation } from 'react-i18next';

import { findUnsupportedAction, listUsableEntries, PRESETS } from '../../utils/plans/presets';
import { LinkRow } from '../rows/LinkRow';

function getUnavailableReason(t, presetId, config, status) {
  const unsupportedType = findUnsupportedAction(presetId, status);
  if (unsupportedType) return t(`actions.${unsupportedType}.unsupported`);
  return listUsableEntries(config, presetId).length === 0 ? t('presets.noWorkingButton') : null;
}

export function PresetRows({ config, status, onOpen }) {
  const { t } = useTranslation();
  return Object.entries(PRESETS).map(([presetId, { icon }]) => {
    const unavailableReason = getUnavailableReason(t, presetId, config, status);
    return (
      <LinkRow
        key={presetId}
        icon={icon}
        title={t(`presets.${presetId}.name`)}
        description={unavailableReason ?? t(`presets.${presetId}.description`)}
        isDisabled={unavailableReason !== null}
        onPress={() => onOpen(presetId)}
      />
    );
  });
}
