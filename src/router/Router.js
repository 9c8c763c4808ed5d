import { DarkTheme, DefaultTheme, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { BottomBarContext } from '../components/layout/BottomBar';
import { FeedbackLayer } from './FeedbackLayer';
import { StackNavigator } from './StackNavigator';
import { usePermissionsRedirect } from './usePermissionsRedirect';

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function Router({ NavigationContainer, DialogContainer }) {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const [bottomBar, setBottomBar] = useState(null);
  const initialState = usePermissionsRedirect(navigationRef, isReady);

  return (
    <BottomBarContext value={setBottomBar}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        onReady={() => setIsReady(true)}
      >
        <StackNavigator />
      </NavigationContainer>
      <FeedbackLayer bottomBarHeight={bottomBar?.height ?? 0} DialogContainer={DialogContainer} />
    </BottomBarContext>
  );
}
