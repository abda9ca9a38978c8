import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember } from '@/context/DepartmentContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonth } from '@/data/services/shifts';
import { type DaySummaries, summarizeDays } from '@/utils/month/daySummary';
import { filterShifts, type ShiftFilter } from '@/utils/month/shiftFilter';
import type { MonthSchedule } from '@rigseat/domain';

import type { StationFilter } from './useStationFilter';

export type MonthFilter = ShiftFilter & Pick<StationFilter, 'fetchedStation'>;

export function useMonth<Data = MonthSchedule>(
  month: string,
  { fetchedStation }: MonthFilter,
  select?: (schedule: MonthSchedule) => Data,
): UseQueryResult<Data> {
  const api = useApi();
  const station = fetchedStation ?? null;

  return useQuery({
    queryKey: queryKeys.month(month, station),
    queryFn: () => fetchMonth(api, month, station),
    enabled: fetchedStation !== undefined,
    select,
  });
}

/** What the grid draws. A day's summary keeps its identity until that day looks different. */
export function useDaySummaries(month: string, filter: MonthFilter): DaySummaries | undefined {
  const { memberId } = useCurrentMember();
  const { station, onlyTakeable } = filter;

  const summarize = useCallback(
    ({ shifts }: MonthSchedule) =>
      summarizeDays(filterShifts(shifts, { station, onlyTakeable }), memberId),
    [memberId, onlyTakeable, station],
  );

  return useMonth(month, filter, summarize).data;
}
