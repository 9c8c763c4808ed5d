import { getMissingPermission } from '../utils/configuration/actionCatalog';
import { getLaunchedPackage } from '../utils/configuration/bindings';
import { PERMISSION_ICONS } from '../utils/permissions';
import { i18n } from '../utils/text/i18n';

/** Asks for the permissions that newly saved bindings need. */
export function createPermissionCommands(stores) {
  const { t } = i18n;
  const { showDialog } = stores.feedback.getState();
  const { requestPermission, refreshStatus, promptForNotifications } = stores.device.getState();
  const findMissingPermission = (binding) => getMissingPermission(binding.actionType, stores.device.getState().status);
  // A second refusal denies notifications permanently, so the app asks at most once in a run.
  let hasPromptedForNotifications = false;

  async function requestAndWaitForReturn(permissionId) {
    let unsubscribe;
    // Subscribed first, because the app can pause and resume before the request resolves.
    const resume = new Promise((resolve) => {
      unsubscribe = stores.device.subscribe(
        (state, previous) => state.isAppActive && !previous.isAppActive && resolve(),
      );
    });
    if (await requestPermission(permissionId)) await resume;
    unsubscribe();
    await refreshStatus();
  }

  async function offerPermission(permissionId) {
    const isConfirmed = await showDialog({
      icon: PERMISSION_ICONS[permissionId],
      title: t(`permissions.${permissionId}.promptTitle`),
      message: t(`permissions.${permissionId}.promptMessage`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await requestAndWaitForReturn(permissionId);
  }

  // Without the notification permission, Android hides the notification or toast that explains a failed action.
  async function offerNotifications(bindings) {
    const canFail = bindings.some((binding) => findMissingPermission(binding) || getLaunchedPackage(binding));
    if (!canFail || hasPromptedForNotifications) return;
    hasPromptedForNotifications = true;
    await promptForNotifications();
  }

  async function offerBindingPermissions(binding) {
    const permissionId = findMissingPermission(binding);
    if (permissionId) await offerPermission(permissionId);
    await offerNotifications([binding]);
  }

  return { offerBindingPermissions, offerNotifications };
}
