import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import type { Api } from '@/data/client';
import { isSavedMonth } from '@/data/offline/savedQueries';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonth, type TaggedMonth } from '@/data/services/shifts';
import { isOnShift } from '@/utils/shifts';
import { homeShiftsBeside, localDate, monthOf } from '@rigseat/domain';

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
    // The caller draws none of it.
    notifyOnChangeProps: [],
  });
}

/** Each station and month in which My shifts lists a spot, once. */
function useOwnStationMonths(): StationMonth[] {
  const { timezone } = useDepartment();
  const upcoming = useUpcomingShifts().data;
  const past = usePastShifts({ enabled: false }).data?.pages[0];

  return useMemo(() => {
    const all = [past, upcoming]
      .flatMap((list) => list?.assignments ?? [])
      .map(({ station, start }) => ({ station, month: monthOf(localDate(start, timezone)) }));
    return [...new Map(all.map((each) => [`${each.month} ${each.station}`, each])).values()];
  }, [past, timezone, upcoming]);
}

/** With many stations, Month saves only one. This saves the member's own shifts at the others. */
export function useOwnShiftsElsewhere(): void {
  const api = useApi();
  const { memberId } = useCurrentMember();
  const thisMonth = monthOf(useToday());
  const { fetchedStation, hasMany } = useStationFilter();

  const queries = useOwnStationMonths()
    .filter(({ station }) => hasMany && station !== fetchedStation)
    .filter(({ month }) => isSavedMonth(month, thisMonth))
    .map((stationMonth) => ownShiftsQuery(api, memberId, stationMonth));
  useQueries({ queries });
}
