import type { SpotSummary, SwapChoices, Trade, TradePartners } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchPartners(
  api: Api,
  { id, start, end }: SpotSummary,
): Promise<TradePartners> {
  return (await api.get<TradePartners>(`/spots/${id}/partners`, { params: { start, end } })).data;
}

export async function fetchSwapChoices(
  api: Api,
  { id, start, end }: SpotSummary,
  partnerId: string,
): Promise<SwapChoices> {
  const path = `/spots/${id}/partners/${partnerId}`;
  return (await api.get<SwapChoices>(path, { params: { start, end } })).data;
}

export async function fetchTrade(api: Api, tradeId: string): Promise<Trade> {
  return (await api.get<Trade>(`/trades/${tradeId}`)).data;
}
