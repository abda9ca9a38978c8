import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { fetchPartners, fetchSwapChoices, fetchTrade } from '@/data/services/trades';
import type { SpotSummary, SwapChoices, Trade, TradePartners } from '@rigseat/domain';

import { useLookup } from '../useLookup';

export type Partner = TradePartners['members'][number];

export function usePartners(spot: SpotSummary): UseQueryResult<TradePartners> {
  return useLookup(queryKeys.partners(spot), (api) => fetchPartners(api, spot));
}

export function useSwapChoices(spot: SpotSummary, partnerId: string): UseQueryResult<SwapChoices> {
  return useLookup(queryKeys.swapChoices(spot, partnerId), (api) =>
    fetchSwapChoices(api, spot, partnerId),
  );
}

export function useTrade(tradeId: string): UseQueryResult<Trade> {
  return useLookup(queryKeys.trade(tradeId), (api) => fetchTrade(api, tradeId));
}
