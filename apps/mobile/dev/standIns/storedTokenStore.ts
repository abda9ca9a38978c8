import type { Storage, TokenStore } from '@/services/types';

const KEY = 'token';

/** Plain storage in place of the keychain. */
export function createStoredTokenStore(storage: Storage): TokenStore {
  return {
    read: () => storage.getItem(KEY),
    save: (token) => storage.setItem(KEY, token),
    clear: () => storage.removeItem(KEY),
  };
}
