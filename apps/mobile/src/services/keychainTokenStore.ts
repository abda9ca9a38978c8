import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from './types';

const service = 'com.rigseat.app.session';

export const keychainTokenStore: TokenStore = {
  async read() {
    try {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    } catch {
      // Android can lose the key that the token was encrypted with.
      return null;
    }
  },

  async save(token) {
    await setGenericPassword('session', token, {
      service,
      // A background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
