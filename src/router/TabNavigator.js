import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/layout/TabBar';
import { AboutPage } from '../pages/AboutPage';
import { AdvancedPage } from '../pages/AdvancedPage';
import { ButtonsPage } from '../pages/ButtonsPage';
import { useNotificationOffer } from '../stores/useNotificationOffer';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Buttons', icon: 'gesture-tap-button', component: ButtonsPage },
  { name: 'Advanced', icon: 'tune-variant', component: AdvancedPage },
  { name: 'About', icon: 'information-outline', component: AboutPage },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const tabs = TABS.map(({ name, icon }) => ({ name, icon, label: t(`tabs.${name}`) }));
  useNotificationOffer();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={tabs} selectedIndex={state.index} onSelect={navigation.navigate} />
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
