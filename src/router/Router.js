import { DarkTheme, DefaultTheme, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { FeedbackLayer } from './FeedbackLayer';
import { StackNavigator } from './StackNavigator';
import { usePermissionsRedirect } from './usePermissionsRedirect';

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [dark, colors]);
}

export function Router({ NavigationContainer, DialogContainer }) {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const initialState = usePermissionsRedirect(navigationRef, isReady);

  return (
    <FeedbackLayer DialogContainer={DialogContainer}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        onReady={() => setIsReady(true)}
      >
        <StackNavigator />
      </NavigationContainer>
    </FeedbackLayer>
  );
}
