import { useTranslation } from 'react-i18next';

import { Button } from '../components/base/Button';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { TabPage } from '../components/layout/TabPage';
import { PermissionBadge } from '../components/permissions/PermissionBadge';
import { InfoRow } from '../components/rows/InfoRow';
import { LinkRow } from '../components/rows/LinkRow';
import { StackedRow } from '../components/rows/Row';
import { RowGroup } from '../components/rows/RowGroup';
import { useDeviceStore, useFeedbackStore, useServices, useStatus } from '../stores/storeHooks';
import { PERMISSION_ICONS } from '../utils/permissions';

const ILLUSTRATED_BUTTON_IDS = ['volume_up', 'volume_down', 'back', 'home', 'recents'];
const PRIVACY_ICONS = {
  keys: 'gesture-tap-button',
  screen: 'eye-outline',
  storage: 'content-save-outline',
  activity: 'history',
  usageLog: 'chart-box-outline',
  sharing: 'wifi-off',
};

export function AboutPage({ navigation }) {
  const { t } = useTranslation();
  const status = useStatus();
  const { appInfo } = useServices();
  const deactivateDeviceAdmin = useDeviceStore((state) => state.deactivateDeviceAdmin);
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const adminState = status.deviceAdmin ? 'active' : 'inactive';

  async function confirmDeactivation() {
    const isConfirmed = await showDialog({
      icon: 'shield-off-outline',
      title: t('about.admin.confirmTitle'),
      message: t('about.admin.confirmMessage'),
      confirmLabel: t('about.admin.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deactivateDeviceAdmin();
  }

  return (
    <TabPage title={t('tabs.About')}>
      <Hero buttonIds={ILLUSTRATED_BUTTON_IDS} phoneHeight={128}>
        <HeroMessage
          icon="shield-check-outline"
          title={t('about.privacyTitle')}
          message={t('about.privacyStatement')}
        />
      </Hero>
      <RowGroup title={t('about.permissions')}>
        {Object.entries(PERMISSION_ICONS).map(([permissionId, icon]) => (
          <LinkRow
            key={permissionId}
            icon={icon}
            title={t(`permissions.${permissionId}.name`)}
            accessory={<PermissionBadge permissionId={permissionId} status={status} />}
            onPress={() => navigation.navigate('Permissions', { permissionId })}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('about.admin.groupTitle')}>
        <InfoRow
          icon={status.deviceAdmin ? 'shield-lock-outline' : 'shield-off-outline'}
          title={t(`about.admin.${adminState}.title`)}
          description={t(`about.admin.${adminState}.description`)}
        />
        {status.deviceAdmin && (
          <StackedRow>
            <Button tone="error" label={t('about.admin.deactivate')} onPress={confirmDeactivation} />
          </StackedRow>
        )}
      </RowGroup>
      <RowGroup title={t('about.privacyPolicy')}>
        {Object.entries(PRIVACY_ICONS).map(([topicId, icon]) => (
          <InfoRow
            key={topicId}
            icon={icon}
            title={t(`about.privacy.${topicId}.title`)}
            description={t(`about.privacy.${topicId}.description`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('about.appName')}>
        <InfoRow icon="information-outline" title={t('about.version')} description={appInfo.version} />
        <LinkRow icon="scale-balance" title={t('about.licenses')} onPress={() => navigation.navigate('Licenses')} />
      </RowGroup>
    </TabPage>
  );
}
