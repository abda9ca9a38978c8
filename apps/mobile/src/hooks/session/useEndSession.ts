import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStoreDispatch } from '@/store';
import { sessionEnded } from '@/store/slices/session';

/** Returns to Sign-in, as when the server no longer knows the token. Report drafts stay. */
export function useEndSession(): () => Promise<void> {
  const { tokenStore } = useServices();
  const dispatch = useStoreDispatch();

  return useCallback(async () => {
    dispatch(sessionEnded());
    await tokenStore.clear();
  }, [dispatch, tokenStore]);
}
