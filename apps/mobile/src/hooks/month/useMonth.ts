import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember } from '@/context/DepartmentContext';
import type { Api } from '@/data/client';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonth, type TaggedMonth } from '@/data/services/shifts';
import { type DaySummaries, summarizeDays } from '@/utils/month/daySummary';
import { filterShifts, type OwnSpot, type ShiftFilter } from '@/utils/month/shiftFilter';
import type { MonthSchedule } from '@rigseat/domain';

import type { StationFilter } from './useStationFilter';

export type MonthFilter = ShiftFilter & Pick<StationFilter, 'fetchedStation' | 'isHeavy'>;

function monthQuery(api: Api, month: string, { fetchedStation }: MonthFilter) {
  const station = fetchedStation ?? null;

  return queryOptions({
    queryKey: queryKeys.month(month, station),
    queryFn: ({ client, queryKey }) =>
      fetchMonth(api, month, station, client.getQueryData<TaggedMonth>(queryKey)),
    enabled: fetchedStation !== undefined,
  });
}

export function useMonth(month: string, filter: MonthFilter): UseQueryResult<MonthSchedule> {
  return useQuery(monthQuery(useApi(), month, filter));
}

/**
 * What a grid draws. A day's summary keeps its identity until that day looks different.
 * The grids on either side of the screen fetch their months ahead, unless those are heavy.
 */
export function useDaySummaries(
  month: string,
  filter: MonthFilter,
  ownSpots: OwnSpot[],
): DaySummaries | undefined {
  const query = monthQuery(useApi(), month, filter);
  const { memberId } = useCurrentMember();
  const { station, onlyTakeable, isHeavy } = filter;

  const select = useCallback(
    ({ shifts }: MonthSchedule) =>
      summarizeDays(filterShifts(shifts, { station, onlyTakeable }), memberId, ownSpots),
    [memberId, onlyTakeable, ownSpots, station],
  );

  return useQuery({ ...query, select, enabled: !isHeavy && query.enabled }).data;
}
