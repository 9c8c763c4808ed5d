import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { useConfigStore, useDeviceStore, useServices } from '../stores/storeHooks';
import { FeedbackLayer } from './FeedbackLayer';
import { StackNavigator } from './StackNavigator';

const PERMISSIONS_OVER_TABS = { routes: [{ name: 'Tabs' }, { name: 'Permissions' }] };

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** Also opens the permissions page when accessibility is lost or a notification is tapped. */
export function Router({ externalRef, DialogContainer }) {
  const ownRef = useNavigationContainerRef();
  const navigationRef = externalRef ?? ownRef;
  const theme = useNavigationTheme();
  const { notificationService } = useServices();
  const isOnboardingDone = useConfigStore((state) => state.config.settings.onboardingDone);
  const isAccessibilitySkipped = useConfigStore((state) => state.config.settings.accessibilitySkipped);
  const isAccessibilityOff = useDeviceStore((state) => state.status.accessibility === 'off');
  const [isReady, setIsReady] = useState(false);
  const [routeName, setRouteName] = useState(null);
  const canNavigate = isReady && isOnboardingDone;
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

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={isAccessibilityLost ? PERMISSIONS_OVER_TABS : undefined}
        onReady={() => setIsReady(true)}
        onStateChange={({ routes, index }) => setRouteName(routes[index].name)}
      >
        <StackNavigator />
      </NavigationContainer>
      <FeedbackLayer routeName={routeName} DialogContainer={DialogContainer} />
    </>
  );
}
