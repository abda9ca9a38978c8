import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useMyShiftsPrefetch } from '@/hooks/duty/useMyShiftsPrefetch';
import { useOwnShiftsElsewhere } from '@/hooks/duty/useOwnShiftsElsewhere';
import { useReportOutbox } from '@/hooks/reports/useReportOutbox';
import { useTabCounts } from '@/hooks/useTabCounts';
import { AlertsScreen } from '@/screens/Root/Alerts';
import { GiveawaysScreen } from '@/screens/Root/Giveaways';
import { MonthScreen } from '@/screens/Root/Month';
import { MyShiftsScreen } from '@/screens/Root/MyShifts';
import { SettingsScreen } from '@/screens/Root/Settings';

import type { TabRoutes } from './routes';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const counts = useTabCounts();
  useMyShiftsPrefetch();
  useOwnShiftsElsewhere();
  useReportOutbox();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tab.Screen component={MonthScreen} name="Month" />
      <Tab.Screen
        component={MyShiftsScreen}
        name="MyShifts"
        options={{ tabBarBadge: counts.myShifts }}
      />
      <Tab.Screen
        component={GiveawaysScreen}
        name="Giveaways"
        options={{ tabBarBadge: counts.giveaways }}
      />
      <Tab.Screen component={AlertsScreen} name="Alerts" options={{ tabBarBadge: counts.alerts }} />
      <Tab.Screen component={SettingsScreen} name="Settings" />
    </Tab.Navigator>
  );
}
