import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { hasSystemFeature } from 'react-native-device-info';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

const NOTIFICATION_PROMPT_API_LEVEL = 33;

/**
 * Resolves to false if Android has no prompt or reports a final denial, so that only the settings screen can grant
 * notifications. Android reports a dismissed first prompt as a final denial too.
 */
async function showNotificationPrompt() {
  if (Platform.Version < NOTIFICATION_PROMPT_API_LEVEL) return false;
  const { ok, value } = await toResult(PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS), {
    valueKey: 'value',
  });
  return ok && value !== PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN;
}

/** Reads the permissions and hardware features, and opens the system screens that grant a permission. */
export function createPermissionService() {
  const { RebuttonPermissions } = NativeModules;

  async function getStatus() {
    const [status, hasFlash, hasTelephony] = await Promise.all([
      RebuttonPermissions.getStatus().then(JSON.parse),
      hasSystemFeature('android.hardware.camera.flash'),
      hasSystemFeature('android.hardware.telephony'),
    ]);
    return { ...status, hasFlash, hasTelephony, apiLevel: Platform.Version };
  }

  function openSettings(screenId) {
    return toResult(RebuttonPermissions.openSettings(screenId));
  }

  async function requestPermission(permissionId) {
    if (permissionId === 'notifications') {
      const { notifications: isGranted } = await getStatus();
      // A granted permission shows no prompt, so the user manages it in settings.
      if (!isGranted && (await showNotificationPrompt())) return { ok: true };
    }
    return openSettings(permissionId);
  }

  return {
    getStatus,
    requestPermission,
    openSettings,
    deactivateDeviceAdmin: () => toResult(RebuttonPermissions.deactivateDeviceAdmin()),
    subscribe: (listener) => subscribeToNativeEvent('rebutton.statusChanged', listener),
  };
}
