import { useTranslation } from 'react-i18next';

import { PERMISSION_ICONS } from '../../utils/permissions';
import { Button } from '../base/Button';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';
import { PermissionBadge } from './PermissionBadge';

/** An optional permission. `isRequested` marks the one that a notification asked for. */
export function PermissionRow({ permissionId, status, isRequested, onRequest }) {
  const { t } = useTranslation();
  const name = t(`permissions.${permissionId}.name`);
  const isGranted = status[permissionId];
  const isHighlighted = isRequested && !isGranted;
  const tone = isHighlighted ? 'primary' : 'tonal';
  const highlightColor = isHighlighted ? 'onPrimaryContainer' : undefined;

  const accessory = isGranted ? (
    <PermissionBadge permissionId={permissionId} status={status} />
  ) : (
    <Button
      isSmall
      tone={tone}
      label={t('permissions.allow')}
      accessibilityLabel={t('permissions.allowNamed', { name })}
      onPress={onRequest}
    />
  );

  return (
    <Row isHighlighted={isHighlighted}>
      <RowIcon icon={PERMISSION_ICONS[permissionId]} tone={tone} />
      <RowText
        title={name}
        titleColor={highlightColor}
        description={t(`permissions.${permissionId}.purpose`)}
        descriptionColor={highlightColor}
        accessory={accessory}
        isAccessoryWide
      />
    </Row>
  );
}
