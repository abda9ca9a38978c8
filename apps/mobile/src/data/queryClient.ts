import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const FRESH_MS = 30_000;

/** The part of a query's result that a screen's frame needs. */
export type ScreenQuery<Data = unknown> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function createQueryClient(onError?: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // What was once read stays, since the phone may be offline for days.
      queries: { networkMode: 'always', retry: false, staleTime: FRESH_MS, gcTime: Infinity },
      // The default would hold a write while offline and send it, stale, on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
