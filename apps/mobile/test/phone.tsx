import './screenSetup';

import { cleanupAsync, render } from '@testing-library/react-native';

import { App } from '@/App';
import { syncInBackground } from '@/initializers/syncInBackground';
import { openStore } from '@/store';
import { departmentChosen, signedIn } from '@/store/slices/session';

import { createFakeBackgroundSync } from '../dev/standIns/fakeBackgroundSync';
import { createFakeNotifications } from '../dev/standIns/fakeNotifications';
import { createStoredTokenStore } from '../dev/standIns/storedTokenStore';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createNetwork } from './fakes/network';
import { server } from './server';

const networks = [];
afterEach(() => Promise.all(networks.splice(0).map((network) => network.close())));

/** A phone on which the app is not open yet. With a member, they signed in on it earlier. */
export async function aPhone(member) {
  const network = await createNetwork(server.url());
  networks.push(network);

  const crashes = [];
  const services = {
    serverUrl: network.url,
    connectivity: network.connectivity,
    storage: createMemoryStorage(),
    tokenStore: createStoredTokenStore(createMemoryStorage()),
    notifications: createFakeNotifications('granted'),
    pushGateway: createFakePushGateway(),
    backgroundSync: createFakeBackgroundSync(),
    crashReporter: { recordError: (error) => crashes.push(error) },
    DatePicker: FakeDatePicker,
  };
  if (member) await rememberSession(services, member);

  const phone = {
    ...services,
    network,
    crashes,
    /** For a test with two phones. Taps reach only the one that started last. */
    screen: undefined,
    /** A cold start: only what the phone has stored carries over. */
    start() {
      phone.screen?.unmount();
      phone.screen = render(<App services={services} store={openStore(services.storage)} />);
    },
    /** A cold start for a background fetch, with no screens. */
    wakeClosedApp: () => syncInBackground(services, openStore(services.storage)),
  };
  return phone;
}

/** Opens the app on a new phone, and closes it on any other. Without a member it shows Sign-in. */
export async function openApp(member) {
  await cleanupAsync();
  const phone = await aPhone(member);
  phone.start();
  return phone;
}

/** Moves the phone's clock on for the rest of the test. The server's clock stays. */
export function letTimePass(milliseconds) {
  const readClock = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + milliseconds);
}

async function rememberSession({ storage, tokenStore }, member) {
  const store = openStore(storage);
  const account = await member.get('/me');

  store.dispatch(signedIn({ token: member.token, account }));
  store.dispatch(departmentChosen(member.departmentId));
  await store.persistor.flush();
  await tokenStore.save(member.token);
}
