import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchShift } from '@/data/services/shifts';
import { findShiftInMonths } from '@/data/shiftCache';
import type { ShiftDetail } from '@rigseat/domain';

export function useShift(shiftId: string): UseQueryResult<ShiftDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  // Looked up once, because initial data that comes later would wipe out a "not found".
  const saved = useMemo(() => findShiftInMonths(queryClient, shiftId), [queryClient, shiftId]);

  return useQuery({
    queryKey: queryKeys.shift(shiftId),
    queryFn: () => fetchShift(api, shiftId),
    initialData: saved?.detail,
    initialDataUpdatedAt: saved?.updatedAt,
    // Reasons depend on the clock, so each visit asks again and starts from the newest month.
    staleTime: 0,
    gcTime: 0,
  });
}
