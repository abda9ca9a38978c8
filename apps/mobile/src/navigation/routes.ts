import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Instant, SpotSummary } from '@rigseat/domain';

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
  Gaps: undefined;
  ReportForm: { spot: SpotSummary; clockedInAt: Instant };
  FiledReport: { spot: SpotSummary };
  Approvals: undefined;
  TimeAway: undefined;
  CalendarSubscription: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
