import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { type Persistor, persistStore } from 'redux-persist';

import type { Storage } from '@/services/types';

import { persisted } from './persisted';
import { connectionSlice, savedConnectionSchema } from './slices/connection';
import { draftsSlice, draftsWritten, savedDraftsSchema } from './slices/drafts';
import { notificationsSlice, savedNotificationsSchema } from './slices/notifications';
import { preferencesSchema, preferencesSlice } from './slices/preferences';
import { savedSessionSchema, sessionSlice } from './slices/session';
import { watchedStorage } from './watchedStorage';

function buildStore(storage: Storage, draftStorage: Storage) {
  const reducer = {
    connection: persisted(storage, connectionSlice, savedConnectionSchema),
    notifications: persisted(storage, notificationsSlice, savedNotificationsSchema),
    drafts: persisted(draftStorage, draftsSlice, savedDraftsSchema),
    preferences: persisted(storage, preferencesSlice, preferencesSchema),
    session: persisted(storage, sessionSlice, savedSessionSchema),
  };

  return configureStore({
    reducer,
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
}

type BareStore = ReturnType<typeof buildStore>;
export type Store = BareStore & { persistor: Persistor };

/** Open one for the screens and the background fetch together. Two would write over each other. */
export function openStore(storage: Storage): Store {
  const draftStorage = watchedStorage(storage, (isSaved) => store.dispatch(draftsWritten(isSaved)));
  const store: BareStore = buildStore(storage, draftStorage);
  return { ...store, persistor: persistStore(store) };
}

/** Resolves once the store holds what was saved. */
export function whenRestored({ persistor }: Store): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = persistor.subscribe(check);
    check();

    function check(): void {
      if (!persistor.getState().bootstrapped) return;
      unsubscribe();
      resolve();
    }
  });
}

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<ReturnType<Store['getState']>>();
export const useWholeStore = useStore.withTypes<Store>();
