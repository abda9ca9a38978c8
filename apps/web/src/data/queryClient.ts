import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { refusalCodeOf } from './client';
import { queryKeys } from './queryKeys';

export function createQueryClient(): QueryClient {
  function onError(error: Error): void {
    if (refusalCodeOf(error) === 'not_signed_in') queryClient.setQueryData(queryKeys.me, null);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Offline, a call fails at once and says so. The default would hold it and send it later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
