import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/context/ApiContext';
import { byCursor } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchMonthHours, fetchPastShifts } from '@/data/services/duty';
import { fetchMyTrades } from '@/data/services/trades';

/** Puts the rest of My shifts on the phone, in case the tab is first opened where there is no signal. */
export function useMyShiftsPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    const { monthHours, myTrades, pastShifts } = queryKeys;
    void queryClient.prefetchQuery({ queryKey: monthHours, queryFn: () => fetchMonthHours(api) });
    void queryClient.prefetchQuery({ queryKey: myTrades, queryFn: () => fetchMyTrades(api) });
    void queryClient.prefetchInfiniteQuery({
      queryKey: pastShifts,
      queryFn: ({ pageParam }) => fetchPastShifts(api, pageParam),
      ...byCursor,
    });
  }, [api, queryClient]);
}
