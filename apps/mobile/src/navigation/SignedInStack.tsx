import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { HeldTapDialog, PermissionPrompt } from '@/components/organisms';
import { OverlayHost } from '@/context/OverlayContext';
import { useFollowTap } from '@/hooks/notifications/useNotificationTaps';
import { FiledReportScreen } from '@/screens/Reports/FiledReport';
import { ReportFormScreen } from '@/screens/Reports/ReportForm';
import { CalendarSubscriptionScreen } from '@/screens/Settings/CalendarSubscription';
import { TimeAwayScreen } from '@/screens/Settings/TimeAway';
import { GapsScreen } from '@/screens/Shifts/Gaps';
import { ShiftDetailScreen } from '@/screens/Shifts/ShiftDetail';
import { ApprovalsScreen } from '@/screens/Trades/Approvals';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Sheets and dialogs are drawn here, where they can still read the department. */
export function SignedInStack(): ReactNode {
  useFollowTap();

  return (
    <OverlayHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen component={Tabs} name="Tabs" />
        <Stack.Screen component={ShiftDetailScreen} name="ShiftDetail" />
        <Stack.Screen component={ReportFormScreen} name="ReportForm" />
        <Stack.Screen component={FiledReportScreen} name="FiledReport" />
        <Stack.Screen component={ApprovalsScreen} name="Approvals" />
        <Stack.Screen component={TimeAwayScreen} name="TimeAway" />
        <Stack.Screen component={CalendarSubscriptionScreen} name="CalendarSubscription" />
        <Stack.Screen component={GapsScreen} name="Gaps" />
      </Stack.Navigator>
      <PermissionPrompt />
      <HeldTapDialog />
    </OverlayHost>
  );
}
