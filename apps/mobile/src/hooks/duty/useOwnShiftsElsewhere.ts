import { type QueryClient, queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import type { Api } from '@/data/client';
import { isSavedMonth } from '@/data/offline/savedQueries';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonth, type TaggedMonth } from '@/data/services/shifts';
import { findShiftInMonths } from '@/data/shiftCache';
import { isOnShift } from '@/utils/shifts';
import { type Assignment, DAY, homeShiftsBeside, localDate, monthOf } from '@rigseat/domain';

import { useStationFilter } from '../month/useStationFilter';
import { useToday } from '../time/useNow';
import { usePastShifts, useUpcomingShifts } from './useMyShifts';

type StationMonth = { station: string; month: string };

/** A station's month, cut down to what Shift detail shows for the member's own shifts. */
function ownShiftsQuery(api: Api, memberId: string, { station, month }: StationMonth) {
  return queryOptions({
    queryKey: queryKeys.ownShiftsAt(month, station),
    async queryFn({ client, queryKey }): Promise<TaggedMonth> {
      const held = client.getQueryData<TaggedMonth>(queryKey);
      const { shifts, etag } = await fetchMonth(api, month, station, held);
      const own = shifts.filter((shift) => isOnShift(shift, memberId));
      const shown = new Set(own.flatMap((shift) => [shift, ...homeShiftsBeside(shift, shifts)]));
      return { shifts: shifts.filter((shift) => shown.has(shift)), etag };
    },
  });
}

/** Whether the phone has read this spot's shift within a day, and with the spot as it is listed now. */
function isUpToDate(queryClient: QueryClient, memberId: string, listed: Assignment): boolean {
  const saved = findShiftInMonths(queryClient, listed.shiftId);
  if (!saved || Date.now() - saved.updatedAt > DAY) return false;
  return saved.detail.spots.some(
    ({ assigneeId, start, end, clockedInAt = null, hasReport = false, offer }) =>
      assigneeId === memberId &&
      start === listed.start &&
      end === listed.end &&
      clockedInAt === listed.clockedInAt &&
      hasReport === listed.hasReport &&
      offer?.state === listed.offer?.state,
  );
}

/**
 * With many stations, Month saves only one. This saves the member's own shifts at the others.
 * That can take dozens of calls, so they do not follow each change to the schedule.
 */
export function useOwnShiftsElsewhere(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { timezone } = useDepartment();
  const { memberId } = useCurrentMember();
  const today = useToday();
  const { fetchedStation, hasMany } = useStationFilter();
  const upcoming = useUpcomingShifts().data;
  const past = usePastShifts({ enabled: false }).data?.pages[0];

  useEffect(() => {
    if (!hasMany) return;
    let isStopped = false;

    async function saveOneByOne(): Promise<void> {
      for (const listed of [upcoming, past].flatMap((list) => list?.assignments ?? [])) {
        const { station } = listed;
        const month = monthOf(localDate(listed.start, timezone));
        const isWanted = station !== fetchedStation && isSavedMonth(month, monthOf(today));
        if (!isWanted || isUpToDate(queryClient, memberId, listed)) continue;

        await queryClient.prefetchQuery(ownShiftsQuery(api, memberId, { station, month }));
        if (isStopped) return;
      }
    }
    void saveOneByOne();

    return () => {
      isStopped = true;
    };
  }, [api, fetchedStation, hasMany, memberId, past, queryClient, timezone, today, upcoming]);
}
