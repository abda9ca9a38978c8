import { useApi } from '@/context/ApiContext';
import { revokeSession } from '@/data/services/auth';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { accountForgotten } from '@/store/slices/session';

import { useEndSession } from './useEndSession';

type Options = {
  /** For a screen that cannot warn of unsent reports. */
  keepsDrafts?: boolean;
};

/** Signs out at once, offline too, and clears the account's data from the phone. */
export function useSignOut({ keepsDrafts }: Options = {}): () => void {
  const api = useApi();
  const dispatch = useStoreDispatch();
  const endSession = useEndSession();
  const accountId = useStoreSelector((state) => state.session.account?.id);

  return () => {
    // If the server does not hear of it, the token is gone from the phone all the same.
    revokeSession(api).catch(() => undefined);
    if (accountId && !keepsDrafts) dispatch(accountForgotten({ accountId }));
    void endSession();
  };
}
