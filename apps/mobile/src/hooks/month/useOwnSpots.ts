import { useEffect, useMemo } from 'react';

import { useDepartment } from '@/context/DepartmentContext';
import type { OwnSpot, ShiftFilter } from '@/utils/month/shiftFilter';
import { localDate, monthOf } from '@rigseat/domain';

import { usePastShifts, useUpcomingShifts } from '../duty/useMyShifts';

/**
 * The member's spots, which a filter must not hide. They come from My shifts,
 * because a month may have been fetched for one station only.
 */
export function useOwnSpots(month: string, { station, onlyTakeable }: ShiftFilter): OwnSpot[] {
  const { timezone } = useDepartment();
  const isFiltered = station !== null || onlyTakeable;
  const upcoming = useUpcomingShifts().data;
  const { data: past, isFetching, isError, fetchNextPage } = usePastShifts({ enabled: isFiltered });

  const oldestPage = past?.pages.at(-1);
  const oldest = oldestPage?.nextCursor ? oldestPage.assignments.at(-1) : undefined;
  const needsOlder = isFiltered && oldest && month <= monthOf(localDate(oldest.start, timezone));

  useEffect(() => {
    if (needsOlder && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, isError, isFetching, needsOlder]);

  return useMemo(() => {
    if (!isFiltered) return [];

    // A spot whose report is due is in both lists.
    const spots = [...(past?.pages ?? []), upcoming].flatMap((list) => list?.assignments ?? []);
    const byId = new Map(spots.map((spot) => [spot.id, spot]));
    return [...byId.values()].map((spot) => ({ ...spot, date: localDate(spot.start, timezone) }));
  }, [isFiltered, past, timezone, upcoming]);
}
