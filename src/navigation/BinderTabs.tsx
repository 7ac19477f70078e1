import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { RouteProps, TabRoutes } from '../components/routes';
import { LogScreen } from '../features/log/LogScreen';
import { MedicationsScreen } from '../features/medications/MedicationsScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function BinderTabs({ route }: RouteProps<'BinderTabs'>): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenBoundary binderId={route.params.binderId}>{children}</ScreenBoundary>
      )}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Medications" component={MedicationsScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
