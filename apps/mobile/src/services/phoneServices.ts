import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { backgroundFetchSync } from './backgroundFetchSync';
import { keychainTokenStore } from './keychainTokenStore';
import { ModalDatePicker } from './ModalDatePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { createNotifeeNotifications } from './notifeeNotifications';
import { createSocketPushGateway } from './socketPushGateway';
import type { CrashReporter, Services } from './types';

export function createPhoneServices(serverUrl: string, crashReporter: CrashReporter): Services {
  const storage = createAsyncStorage('rigseat');

  return {
    serverUrl,
    tokenStore: keychainTokenStore,
    storage,
    connectivity: createNetInfoConnectivity(),
    notifications: createNotifeeNotifications(storage),
    pushGateway: createSocketPushGateway(serverUrl),
    backgroundSync: backgroundFetchSync,
    crashReporter,
    DatePicker: ModalDatePicker,
  };
}
