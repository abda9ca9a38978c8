import { queryKeys } from '@/data/queryKeys';
import { countLaterShifts, type CrewedShift, listShifts } from '@/data/services/shifts';
import type { LaterShifts } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

export function useShifts(month: string, station?: string): Read<CrewedShift[]> {
  return useRead({
    queryKey: queryKeys.shifts(month, station),
    read: (api) => listShifts(api, month, station),
  });
}

export function useLaterShifts(shiftId: string): Read<LaterShifts> {
  return useRead({
    queryKey: queryKeys.laterShifts(shiftId),
    read: (api) => countLaterShifts(api, shiftId),
    // Read anew for each dialog, and never refreshed: once cancelled, the shift is not found.
    staleTime: 'static',
    gcTime: 0,
  });
}
