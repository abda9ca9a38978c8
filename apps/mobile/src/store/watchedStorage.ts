import type { Storage } from '@/services/types';

/** For a row that must not be lost unnoticed. It tells how each write went. */
export function watchedStorage(storage: Storage, onWrite: (isSaved: boolean) => void): Storage {
  let wasRead = false;

  return {
    ...storage,
    async getItem(key) {
      const row = await storage.getItem(key);
      wasRead = true;
      return row;
    },
    async setItem(key, value) {
      // A row that could not be read may be readable next time, so it is not written over.
      if (!wasRead) return onWrite(false);
      await storage.setItem(key, value).then(
        () => onWrite(true),
        () => onWrite(false),
      );
    },
  };
}
