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

type Store = ReturnType<typeof buildStore>;

export function openStore(storage: Storage): { store: Store; persistor: Persistor } {
  const draftStorage = watchedStorage(storage, (isSaved) => store.dispatch(draftsWritten(isSaved)));
  const store: Store = buildStore(storage, draftStorage);
  return { store, persistor: persistStore(store) };
}

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<ReturnType<Store['getState']>>();
export const useWholeStore = useStore.withTypes<Store>();
