import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PERMISSION_ICONS } from '../../utils/permissions';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { StackedRow } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { PermissionBadge } from './PermissionBadge';

/** The disclosure that Google Play requires: the user reads and accepts it before the system settings open. */
export function AccessibilityCard({ status, requestButton }) {
  const { t } = useTranslation();
  const isStalled = status.accessibility === 'stalled';

  return (
    <StackedRow>
      <View style={styles.header}>
        <RowIcon icon={PERMISSION_ICONS.accessibility} tone="primary" />
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="rowTitle">{t('permissions.accessibility.name')}</Text>
            <PermissionBadge permissionId="accessibility" status={status} />
          </View>
          <Text variant="supporting" color="onSurfaceVariant">
            {t(isStalled ? 'permissions.accessibility.stalledHelp' : 'permissions.accessibility.disclosure')}
          </Text>
        </View>
      </View>
      {requestButton && <Button {...requestButton} style={styles.button} />}
    </StackedRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 14, paddingVertical: 4 },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  button: { marginVertical: 4 },
});
