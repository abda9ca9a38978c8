import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { hasFlag, setFlag } from './deviceFlags';
import type { TokenStore } from './types';

const service = 'com.rigseat.app.session';

export const keychainTokenStore: TokenStore = {
  async read() {
    try {
      // iOS keeps keychain entries after an uninstall. A new installation starts signed out.
      if (!(await hasFlag('savedToken'))) return null;
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    } catch {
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
    await setFlag('savedToken');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
