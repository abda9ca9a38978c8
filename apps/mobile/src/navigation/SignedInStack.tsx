import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ShiftDetailScreen } from '@/screens/Shifts/ShiftDetail';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Sheets and dialogs are drawn at this portal host, where they can still read the department. */
export function SignedInStack(): ReactNode {
  return (
    <Portal.Host>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen component={Tabs} name="Tabs" />
        <Stack.Screen component={ShiftDetailScreen} name="ShiftDetail" />
      </Stack.Navigator>
    </Portal.Host>
  );
}
