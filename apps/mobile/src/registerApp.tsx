import { ErrorBoundary } from 'react-error-boundary';
import { AppRegistry, Platform } from 'react-native';

import { App } from '@/App';
import { resumeBackgroundSync, syncInBackground } from '@/initializers/syncInBackground';
import { registerClosedAppTask } from '@/services/backgroundFetchSync';
import type { Services } from '@/services/types';
import { openStore } from '@/store';

import { name } from '../app.json';

/** Tells the phone what to run: the screens, and the sync that needs none. */
export function registerApp(services: Services): void {
  const store = openStore(services.storage);

  registerClosedAppTask(() => syncInBackground(services, store));
  // When iOS launches the app for a fetch, no window is laid out, and so no screen may mount.
  if (Platform.OS === 'ios') void resumeBackgroundSync(services, store);

  AppRegistry.registerComponent(name, () => () => (
    <ErrorBoundary fallback={null} onError={crash}>
      <App services={services} store={store} />
    </ErrorBoundary>
  ));
}

/** An uncaught render error skips the global handler, which is what keeps its message out of reports. */
function crash(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}
