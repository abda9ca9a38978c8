import type {
  ApproveBody,
  DeclineBody,
  OfferBody,
  SpotSummary,
  SwapChoices,
  Trade,
  TradeList,
  TradePartners,
} from '@rigseat/domain';

import type { Api } from '../client';

/** What a member can do to a trade, by the last word of its address. */
export type TradeAction = 'pick-up' | 'turn-down' | 'back-out' | 'cancel';

/** A trade that waits for an officer always has its picker. */
export type PendingTrade = Trade & ApproveBody;
export type PendingTrades = { trades: PendingTrade[] };

export type Approval = ApproveBody & { tradeId: string };
export type Decline = DeclineBody & { tradeId: string };

export async function fetchGiveaways(api: Api): Promise<TradeList> {
  return (await api.get<TradeList>('/giveaways')).data;
}

export async function fetchMyTrades(api: Api): Promise<TradeList> {
  return (await api.get<TradeList>('/me/trades')).data;
}

export async function fetchApprovals(api: Api): Promise<PendingTrades> {
  return (await api.get<PendingTrades>('/approvals')).data;
}

export async function offerSpot(api: Api, body: OfferBody): Promise<Trade> {
  return (await api.post<Trade>('/trades', body)).data;
}

export async function actOnTrade(api: Api, tradeId: string, action: TradeAction): Promise<Trade> {
  return (await api.post<Trade>(`/trades/${tradeId}/${action}`)).data;
}

export async function approveTrade(api: Api, { tradeId, ...body }: Approval): Promise<Trade> {
  return (await api.post<Trade>(`/trades/${tradeId}/approve`, body)).data;
}

export async function declineTrade(api: Api, { tradeId, ...body }: Decline): Promise<Trade> {
  return (await api.post<Trade>(`/trades/${tradeId}/decline`, body)).data;
}

export async function fetchTrade(api: Api, tradeId: string): Promise<Trade> {
  return (await api.get<Trade>(`/trades/${tradeId}`)).data;
}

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
