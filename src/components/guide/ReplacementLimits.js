import { useTranslation } from 'react-i18next';

import { listLimitIds, listOverridingConditions } from '../../utils/plans/replacementLimits';
import { formatConditions } from '../../utils/text/planTexts';
import { InfoRow } from '../rows/InfoRow';
import { RowGroup } from '../rows/RowGroup';

const LIMIT_ICONS = {
  camera: 'camera-outline',
  call: 'phone-outline',
  ringing: 'bell-ring-outline',
  excludedApps: 'apps',
  pinnedScreen: 'pin-outline',
  screenOff: 'cellphone-off',
  screenOffWithoutMusic: 'cellphone-off',
  remappingOff: 'toggle-switch-off-outline',
};

/** Lists where saved `assignments` do not run. */
export function ReplacementLimits({ config, assignments }) {
  const { t } = useTranslation();
  const conditions = listOverridingConditions(config, assignments);

  return (
    <RowGroup title={t('guide.limitsTitle')}>
      {conditions.length > 0 && (
        <InfoRow icon="tune-variant" title={formatConditions(t, conditions)} description={t('guide.overridden')} />
      )}
      {listLimitIds(config, assignments).map((limitId) => (
        <InfoRow
          key={limitId}
          icon={LIMIT_ICONS[limitId]}
          title={t(`guide.limits.${limitId}.title`)}
          description={t(`guide.limits.${limitId}.description`)}
        />
      ))}
    </RowGroup>
  );
}
