import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import type { Api } from '@/data/client';

/** A read that is of use only while it is fresh, such as who is free for a spot. It is never kept. */
export function useLookup<Data>(
  queryKey: QueryKey,
  read: (api: Api) => Promise<Data>,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: () => read(api), staleTime: 0, gcTime: 0 });
}
