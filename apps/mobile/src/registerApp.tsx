import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { syncInBackground } from '@/initializers/syncInBackground';
import { registerClosedAppTask } from '@/services/backgroundFetchSync';
import type { Services } from '@/services/types';

import { name } from '../app.json';

/** Tells the phone what to run: the screens, and the sync that needs none. */
export function registerApp(services: Services): void {
  registerClosedAppTask(() => syncInBackground(services));
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
