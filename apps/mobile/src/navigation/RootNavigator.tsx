import { NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { toNavigationTheme } from '@/assets/theme';
import { useThemeName } from '@/context/ThemeContext';
import { Listeners } from '@/initializers/Listeners';
import { ApiProvider } from '@/providers/ApiProvider';
import { DepartmentProvider } from '@/providers/DepartmentProvider';
import { OfflineCacheGate } from '@/providers/OfflineCacheGate';
import { DepartmentPickerScreen } from '@/screens/Departments/DepartmentPicker';
import { useStoreSelector } from '@/store';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

function ScreensOfSession(): ReactNode {
  const { token, account, departmentId } = useStoreSelector((state) => state.session);
  if (!token || !account) return <SignedOutStack />;

  const membership = account.memberships.find((each) => each.departmentId === departmentId);
  if (!membership) return <DepartmentPickerScreen memberships={account.memberships} />;

  return (
    <OfflineCacheGate accountId={account.id} departmentId={membership.departmentId}>
      <DepartmentProvider accountId={account.id} membership={membership}>
        <SignedInStack />
      </DepartmentProvider>
    </OfflineCacheGate>
  );
}

/** Each session and department starts afresh, so no screen or query of one shows in the next. */
export function RootNavigator(): ReactNode {
  const { token, departmentId } = useStoreSelector((state) => state.session);
  const themeName = useThemeName();
  const theme = useMemo(() => toNavigationTheme(themeName), [themeName]);

  return (
    <ApiProvider key={token ? `in ${departmentId}` : 'out'}>
      <Listeners />
      <NavigationContainer theme={theme}>
        <ScreensOfSession />
      </NavigationContainer>
    </ApiProvider>
  );
}
