import type { QueryClient } from '@tanstack/react-query';

import {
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

/** Shows a write's answer wherever the shift is drawn. */
export function storeShift(queryClient: QueryClient, changed: Shift): void {
  const isChanged = (shift: Shift) => shift.id === changed.id;
  const swapIn = (shifts: Shift[]) => shifts.map((shift) => (isChanged(shift) ? changed : shift));

  queryClient.setQueriesData<MonthSchedule>({ queryKey: queryKeys.months }, (month) =>
    month?.shifts.some(isChanged) ? { shifts: swapIn(month.shifts) } : undefined,
  );

  queryClient.setQueriesData<ShiftDetail>({ queryKey: queryKeys.shifts }, (detail) => {
    if (detail && isChanged(detail)) return { ...detail, ...changed };
    if (detail?.homeShifts.some(isChanged))
      return { ...detail, homeShifts: swapIn(detail.homeShifts) };
    return undefined;
  });
}
