import { queryKeys } from '@/data/queryKeys';
import { type CrewedShift, fetchLaterShifts, fetchShifts } from '@/data/services/shifts';
import type { LaterShifts } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

export function useShifts(month: string, station?: string): Read<CrewedShift[]> {
  return useRead({
    queryKey: queryKeys.shifts(month, station),
    read: (api) => fetchShifts(api, month, station),
  });
}

export function useLaterShifts(shiftId: string): Read<LaterShifts> {
  return useRead({
    queryKey: queryKeys.laterShifts(shiftId),
    read: (api) => fetchLaterShifts(api, shiftId),
    // Read anew for each dialog, and never refreshed: once cancelled, the shift is not found.
    staleTime: 'static',
    gcTime: 0,
  });
}
