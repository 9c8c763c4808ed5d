import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionPickerPage } from '../pages/ActionPickerPage';
import { AppChooserPage } from '../pages/AppChooserPage';
import { ExcludedAppsPage } from '../pages/ExcludedAppsPage';
import { GuidePage } from '../pages/GuidePage';
import { KeyDetectionPage } from '../pages/KeyDetectionPage';
import { LicensesPage } from '../pages/LicensesPage';
import { OnboardingPage } from '../pages/OnboardingPage';
import { ParameterEntryPage } from '../pages/ParameterEntryPage';
import { PresetPage } from '../pages/PresetPage';
import { RecentActivityPage } from '../pages/RecentActivityPage';
import { ReplacementPage } from '../pages/ReplacementPage';
import { RestorePage } from '../pages/RestorePage';
import { ShortcutChooserPage } from '../pages/ShortcutChooserPage';
import { TestPadPage } from '../pages/TestPadPage';
import { useConfigStore } from '../stores/storeHooks';
import { BUTTON_ROUTES } from './buttonRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// The navigator animates the sheet, so that removing its route never waits for a callback of the sheet.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardStyleInterpolator: ({ current: { progress }, layouts: { screen } }) => ({
    cardStyle: {
      transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [screen.height, 0] }) }],
    },
    overlayStyle: { opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [0, 0.6] }) },
  }),
};

export function StackNavigator() {
  const isOnboardingDone = useConfigStore((state) => state.config.settings.onboardingDone);
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    presentation: 'card',
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isOnboardingDone ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Permissions" component={OnboardingPage} />
          {Object.entries(BUTTON_ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          <Stack.Screen name="KeyDetection" component={KeyDetectionPage} />
          <Stack.Screen
            name="ActionPicker"
            component={ActionPickerPage}
            options={{ ...SHEET_OPTIONS, animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="AppChooser" component={AppChooserPage} />
          <Stack.Screen name="ShortcutChooser" component={ShortcutChooserPage} />
          <Stack.Screen name="ParameterEntry" component={ParameterEntryPage} />
          <Stack.Screen name="Guide" component={GuidePage} />
          <Stack.Screen name="Replacement" component={ReplacementPage} />
          <Stack.Screen name="Preset" component={PresetPage} />
          <Stack.Screen name="TestPad" component={TestPadPage} />
          <Stack.Screen name="RecentActivity" component={RecentActivityPage} />
          <Stack.Screen name="ExcludedApps" component={ExcludedAppsPage} />
          <Stack.Screen name="Restore" component={RestorePage} />
          <Stack.Screen name="Licenses" component={LicensesPage} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingPage} />
      )}
    </Stack.Navigator>
  );
}
