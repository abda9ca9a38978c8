import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useFollowTap } from '@/hooks/notifications/useNotificationTaps';
import { MonthScreen } from '@/screens/Root/Month';

import type { TabRoutes } from './routes';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useFollowTap();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tab.Screen component={MonthScreen} name="Month" />
    </Tab.Navigator>
  );
}
