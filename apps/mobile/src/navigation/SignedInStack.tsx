import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { PermissionPrompt } from '@/components/organisms';
import { OverlayHost } from '@/context/OverlayContext';
import { ShiftDetailScreen } from '@/screens/Shifts/ShiftDetail';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Sheets and dialogs are drawn here, where they can still read the department. */
export function SignedInStack(): ReactNode {
  return (
    <OverlayHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen component={Tabs} name="Tabs" />
        <Stack.Screen component={ShiftDetailScreen} name="ShiftDetail" />
      </Stack.Navigator>
      <PermissionPrompt />
    </OverlayHost>
  );
}
