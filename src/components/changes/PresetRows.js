import { useTranslation } from 'react-i18next';

import { findBlockingEntry, PRESETS } from '../../utils/plans/presets';
import { formatOmissionReason } from '../../utils/text/planTexts';
import { LinkRow } from '../rows/LinkRow';

export function PresetRows({ config, status, onOpen }) {
  const { t } = useTranslation();
  return Object.entries(PRESETS).map(([presetId, { icon }]) => {
    const blockingEntry = findBlockingEntry(config, status, presetId);
    return (
      <LinkRow
        key={presetId}
        icon={icon}
        title={t(`presets.${presetId}.name`)}
        description={blockingEntry ? formatOmissionReason(t, blockingEntry) : t(`presets.${presetId}.description`)}
        isDisabled={blockingEntry !== undefined}
        onPress={() => onOpen(presetId)}
      />
    );
  });
}
