import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Month: undefined;
  MyShifts: undefined;
  Giveaways: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  // Signed out
  SignIn: undefined;
  SignInCode: { challengeId: string; email: string };
  ForgotPassword: { email: string };

  // Signed in
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ShiftDetail: { shiftId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
