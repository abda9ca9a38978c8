import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchMe } from '@/data/services/auth';
import { useStoreDispatch } from '@/store';
import { accountRefreshed } from '@/store/slices/session';

/** Keeps the saved account's roles and departments in step with the server. */
export function useAccountRefresh(): void {
  const api = useApi();
  const dispatch = useStoreDispatch();
  const { data: account } = useQuery({ queryKey: queryKeys.me, queryFn: () => fetchMe(api) });

  useEffect(() => {
    if (account) dispatch(accountRefreshed(account));
  }, [account, dispatch]);
}
