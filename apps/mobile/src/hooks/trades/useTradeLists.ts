import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { useCurrentMember } from '@/context/DepartmentContext';
import { queryKeys } from '@/data/queryKeys';
import {
  fetchApprovals,
  fetchGiveaways,
  fetchMyTrades,
  type PendingTrades,
} from '@/data/services/trades';
import { isOwnTrade } from '@/utils/trades/isOwnTrade';
import type { TradeList } from '@rigseat/domain';

export function useGiveaways(): UseQueryResult<TradeList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.giveaways, queryFn: () => fetchGiveaways(api) });
}

export function useMyTrades(): UseQueryResult<TradeList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.myTrades, queryFn: () => fetchMyTrades(api) });
}

export function useApprovals(): UseQueryResult<PendingTrades> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.approvals,
    queryFn: () => fetchApprovals(api),
    enabled: useCurrentMember().isOfficer,
  });
}

/** How many trades wait for this member's decision. */
export function useApprovalCount(): number {
  const { isOfficer } = useCurrentMember();
  const trades = useApprovals().data?.trades ?? [];
  return isOfficer ? trades.filter((trade) => !isOwnTrade(trade)).length : 0;
}
