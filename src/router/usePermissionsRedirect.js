import { useEffect } from 'react';

import { useConfigStore, useDeviceStore, useServices } from '../stores/storeHooks';

const PERMISSIONS_OVER_TABS = { routes: [{ name: 'Tabs' }, { name: 'Permissions' }] };

/**
 * Opens the permissions page when accessibility is lost or a notification is tapped.
 * Returns the navigator's initial state, which has that page on top if accessibility is lost already.
 */
export function usePermissionsRedirect(navigationRef, isNavigatorReady) {
  const { notificationService } = useServices();
  const isOnboardingDone = useConfigStore((state) => state.config.settings.onboardingDone);
  const isAccessibilitySkipped = useConfigStore((state) => state.config.settings.accessibilitySkipped);
  const isAccessibilityOff = useDeviceStore((state) => state.status.accessibility === 'off');
  const canNavigate = isNavigatorReady && isOnboardingDone;
  const isAccessibilityLost = isOnboardingDone && isAccessibilityOff && !isAccessibilitySkipped;

  useEffect(() => {
    if (canNavigate && isAccessibilityLost) navigationRef.navigate('Permissions');
  }, [canNavigate, isAccessibilityLost, navigationRef]);

  useEffect(() => {
    if (!canNavigate) return undefined;
    return notificationService.subscribeToOpen((permissionId) =>
      navigationRef.navigate('Permissions', { permissionId }),
    );
  }, [canNavigate, navigationRef, notificationService]);

  return isAccessibilityLost ? PERMISSIONS_OVER_TABS : undefined;
}
