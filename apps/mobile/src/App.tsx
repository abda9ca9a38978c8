import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SuccessMessages } from './components/molecules';
import { ServicesContext } from './context/ServicesContext';
import { AppThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './providers/CrashBoundary';
import { StoreProvider } from './providers/StoreProvider';
import type { Services } from './services/types';
import type { Store } from './store';

type Props = { services: Services; store: Store };

export function App({ services, store }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider store={store}>
            <AppThemeProvider>
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
              <SuccessMessages />
            </AppThemeProvider>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
