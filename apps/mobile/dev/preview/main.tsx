// The phone app in a browser, with stand-ins for what only a phone has.
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { createSocketPushGateway } from '@/services/socketPushGateway';
import type { NotificationPermission, Services } from '@/services/types';
import { openStore } from '@/store';

import { createFakeBackgroundSync } from '../standIns/fakeBackgroundSync';
import { createFakeNotifications } from '../standIns/fakeNotifications';
import { createStoredTokenStore } from '../standIns/storedTokenStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserConnectivity, browserStorage } from './browserServices';

const serverUrl = `http://${location.hostname}:${import.meta.env.VITE_SERVER_PORT ?? 4000}`;

// Add `?push=refused` or `?push=notAsked` to the address to see those states.
const permission = (new URLSearchParams(location.search).get('push') ??
  'granted') as NotificationPermission;

const services: Services = {
  serverUrl,
  storage: browserStorage,
  tokenStore: createStoredTokenStore(browserStorage),
  connectivity: browserConnectivity,
  notifications: createFakeNotifications(permission),
  pushGateway: createSocketPushGateway(serverUrl),
  backgroundSync: createFakeBackgroundSync(),
  crashReporter: { recordError: (error) => console.warn('Crash report:', error) },
  DatePicker: BrowserDatePicker,
};

const root = document.querySelector('#root');
if (root) createRoot(root).render(<App services={services} store={openStore(services.storage)} />);
