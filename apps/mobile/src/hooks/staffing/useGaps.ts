import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchGaps } from '@/data/services/staffing';
import type { GapList } from '@rigseat/domain';

export function useGaps(): UseQueryResult<GapList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.gaps, queryFn: () => fetchGaps(api) });
}
