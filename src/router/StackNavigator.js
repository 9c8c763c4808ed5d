import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionPickerPage } from '../pages/ActionPickerPage';
import { AppChooserPage } from '../pages/AppChooserPage';
import { ExcludedAppsPage } from '../pages/ExcludedAppsPage';
import { GuidePage } from '../pages/GuidePage';
import { KeyDetectionPage } from '../pages/KeyDetectionPage';
import { LicensesPage } from '../pages/LicensesPage';
import { OnboardingPage } from '../pages/OnboardingPage';
import { PresetPage } from '../pages/PresetPage';
import { ReplacementPage } from '../pages/ReplacementPage';
import { RestorePage } from '../pages/RestorePage';
import { ShortcutChooserPage } from '../pages/ShortcutChooserPage';
import { TestPadPage } from '../pages/TestPadPage';
import { useConfigStore } from '../stores/storeHooks';
import { BUTTON_ROUTES } from './buttonRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// The sheet animates itself.
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' };

export function StackNavigator() {
  const isOnboardingDone = useConfigStore((state) => state.config.settings.onboardingDone);
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    presentation: 'card',
    cardStyle: { flex: 1 },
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
          <Stack.Screen name="ActionPicker" component={ActionPickerPage} options={SHEET_OPTIONS} />
          <Stack.Screen name="AppChooser" component={AppChooserPage} />
          <Stack.Screen name="ShortcutChooser" component={ShortcutChooserPage} />
          <Stack.Screen name="Guide" component={GuidePage} />
          <Stack.Screen name="Replacement" component={ReplacementPage} />
          <Stack.Screen name="Preset" component={PresetPage} />
          <Stack.Screen name="TestPad" component={TestPadPage} />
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
