import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';
import type { z } from 'zod';

import type { Storage } from '@/services/types';

/** Keeps the fields that the schema names in a row of their own. A row that does not fit is dropped. */
export function persisted<State>(
  storage: Storage,
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodObject,
): Reducer<State & NonNullable<PersistedState>> {
  return persistReducer(
    {
      key: slice.name,
      storage,
      whitelist: Object.keys(schema.shape),
      migrate: async (saved) => (schema.safeParse(saved).success ? saved : undefined),
      // With a time limit, a slow read would be overwritten by the empty state.
      timeout: 0,
    },
    slice.reducer,
  );
}
