import { useTranslation } from 'react-i18next';

import { isServiceRunning } from '../../utils/permissions';
import { Badge } from '../base/Badge';

export function PermissionBadge({ permissionId, status }) {
  const { t } = useTranslation();
  if (permissionId === 'accessibility') {
    const label = t(`permissions.accessibility.states.${status.accessibility}`);
    return isServiceRunning(status) ? (
      <Badge tone="success" icon="check" label={label} />
    ) : (
      <Badge tone="error" label={label} />
    );
  }
  if (status[permissionId]) return <Badge tone="success" icon="check" label={t('permissions.allowed')} />;
  return <Badge label={t('permissions.notAllowed')} />;
}
