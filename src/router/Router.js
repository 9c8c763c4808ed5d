import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { FeedbackLayer } from './FeedbackLayer';
import { StackNavigator } from './StackNavigator';
import { usePermissionsRedirect } from './usePermissionsRedirect';

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function Router({ externalRef, DialogContainer }) {
  const ownRef = useNavigationContainerRef();
  const navigationRef = externalRef ?? ownRef;
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const [routeName, setRouteName] = useState(null);
  const initialState = usePermissionsRedirect(navigationRef, isReady);

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        onReady={() => setIsReady(true)}
        onStateChange={({ routes, index }) => setRouteName(routes[index].name)}
      >
        <StackNavigator />
      </NavigationContainer>
      <FeedbackLayer routeName={routeName} DialogContainer={DialogContainer} />
    </>
  );
}
