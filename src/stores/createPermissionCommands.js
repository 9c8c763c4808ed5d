import { getMissingPermission } from '../utils/configuration/actionCatalog';
import { PERMISSION_ICONS } from '../utils/permissions';
import { i18n } from '../utils/text/i18n';

/** The dialogs that explain a permission before Android asks for it. */
export function createPermissionCommands(stores) {
  const { t } = i18n;
  const { updateSettings } = stores.config.getState();
  const { showDialog } = stores.feedback.getState();
  const { requestPermission } = stores.device.getState();
  // A failed save rolls `notificationsOffered` back, which must not repeat the offer.
  let hasOfferedNotifications = false;

  async function offerPermission(permissionId, confirmLabel) {
    const isConfirmed = await showDialog({
      icon: PERMISSION_ICONS[permissionId],
      title: t(`permissions.${permissionId}.promptTitle`),
      message: t(`permissions.${permissionId}.promptMessage`),
      confirmLabel,
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await requestPermission(permissionId);
  }

  return {
    async offerBindingPermissions(binding) {
      const permissionId = getMissingPermission(binding.actionType, stores.device.getState().status);
      if (permissionId) await offerPermission(permissionId, t('common.openSettings'));
    },

    /** useNotificationOffer decides when. */
    async offerNotifications() {
      if (hasOfferedNotifications) return;
      hasOfferedNotifications = true;
      updateSettings({ notificationsOffered: true });
      await offerPermission('notifications', t('permissions.allow'));
    },
  };
}
