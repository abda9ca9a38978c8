import type { QueryClient } from '@tanstack/react-query';

import {
  type AssignmentList,
  type ClockIn,
  homeShiftsBeside,
  type MonthSchedule,
  type Shift,
  type ShiftDetail,
} from '@rigseat/domain';

import { queryKeys } from './queryKeys';

/** A month holds all that Shift detail shows, so any of its shifts opens at once, offline too. */
export function findShiftInMonths(
  queryClient: QueryClient,
  shiftId: string,
): { detail: ShiftDetail; updatedAt: number } | undefined {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.months })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  for (const { queryKey, state } of newestFirst) {
    const shifts = queryClient.getQueryData<MonthSchedule>(queryKey)?.shifts ?? [];
    const shift = shifts.find(({ id }) => id === shiftId);
    if (shift) {
      const detail = { ...shift, homeShifts: homeShiftsBeside(shift, shifts) };
      return { detail, updatedAt: state.dataUpdatedAt };
    }
  }
  return undefined;
}

/** Changes a shift wherever it is drawn. */
function changeShift(
  queryClient: QueryClient,
  shiftId: string,
  change: (shift: Shift) => Shift,
): void {
  const isChanged = (shift: Shift) => shift.id === shiftId;
  const swapIn = (shifts: Shift[]) =>
    shifts.map((shift) => (isChanged(shift) ? change(shift) : shift));

  // The month loses its ETag, since it is no longer the one that the server sent.
  queryClient.setQueriesData<MonthSchedule>({ queryKey: queryKeys.months }, (month) =>
    month?.shifts.some(isChanged) ? { shifts: swapIn(month.shifts) } : undefined,
  );

  queryClient.setQueriesData<ShiftDetail>({ queryKey: queryKeys.shifts }, (detail) => {
    if (detail && isChanged(detail)) return { ...detail, ...change(detail) };
    if (detail?.homeShifts.some(isChanged))
      return { ...detail, homeShifts: swapIn(detail.homeShifts) };
    return undefined;
  });
}

export function cacheShift(queryClient: QueryClient, changed: Shift): void {
  changeShift(queryClient, changed.id, () => changed);
}

/** The signal may end at the station's door, and a report can be written only after a clock-in. */
export function cacheClockIn(
  queryClient: QueryClient,
  { spotId, at }: ClockIn,
  { shiftId }: { shiftId: string },
): void {
  function clockedIn<Spot extends { id: string }>(spots: Spot[]): Spot[] {
    return spots.map((spot) => (spot.id === spotId ? { ...spot, clockedInAt: at } : spot));
  }

  changeShift(queryClient, shiftId, (shift) => ({ ...shift, spots: clockedIn(shift.spots) }));
  queryClient.setQueryData<AssignmentList>(
    queryKeys.upcomingShifts,
    (list) => list && { assignments: clockedIn(list.assignments) },
  );
}
