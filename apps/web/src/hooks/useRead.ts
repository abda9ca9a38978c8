import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import type { Api } from '@/data/client';

export type Read<Data> = UseQueryResult<Data>;

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryFn'> & { read: (api: Api) => Promise<Data> };

export function useRead<Data>({ read, ...options }: Options<Data>): Read<Data> {
  const api = useApi();
  return useQuery({ ...options, queryFn: () => read(api) });
}
