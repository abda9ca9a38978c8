import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { byCursor } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonthHours, fetchPastShifts, fetchUpcomingShifts } from '@/data/services/duty';
import type { AssignmentList, AssignmentPage, MonthHours } from '@rigseat/domain';

export function useUpcomingShifts(): UseQueryResult<AssignmentList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.upcomingShifts, queryFn: () => fetchUpcomingShifts(api) });
}

export function usePastShifts({ enabled = true } = {}): UseInfiniteQueryResult<
  InfiniteData<AssignmentPage>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.pastShifts,
    queryFn: ({ pageParam }) => fetchPastShifts(api, pageParam),
    enabled,
    ...byCursor,
  });
}

export function useMonthHours(): UseQueryResult<MonthHours> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.monthHours, queryFn: () => fetchMonthHours(api) });
}
