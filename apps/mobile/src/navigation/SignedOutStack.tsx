import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { clearOfflineCache } from '@/data/offline/offlineCache';
import { ForgotPasswordScreen } from '@/screens/Auth/ForgotPassword';
import { SignInScreen } from '@/screens/Auth/SignIn';
import { SignInCodeScreen } from '@/screens/Auth/SignInCode';

import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutStack(): ReactNode {
  const { storage } = useServices();

  // However the session ended, its schedule does not stay on the phone.
  useEffect(() => void clearOfflineCache(storage), [storage]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen component={SignInScreen} name="SignIn" />
      <Stack.Screen component={SignInCodeScreen} name="SignInCode" />
      <Stack.Screen component={ForgotPasswordScreen} name="ForgotPassword" />
    </Stack.Navigator>
  );
}
