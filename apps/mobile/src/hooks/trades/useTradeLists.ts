import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember } from '@/context/DepartmentContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchApprovals, fetchGiveaways, fetchMyTrades } from '@/data/services/trades';
import type { TradeList } from '@rigseat/domain';

export function useGiveaways(): UseQueryResult<TradeList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.giveaways, queryFn: () => fetchGiveaways(api) });
}

export function useMyTrades(): UseQueryResult<TradeList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.myTrades, queryFn: () => fetchMyTrades(api) });
}

export function useApprovals(): UseQueryResult<TradeList> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.approvals,
    queryFn: () => fetchApprovals(api),
    enabled: useCurrentMember().isOfficer,
  });
}
