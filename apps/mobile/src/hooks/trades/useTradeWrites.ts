import {
  actOnTrade,
  type Approval,
  approveTrade,
  type Decline,
  declineTrade,
  offerSpot,
  type TradeAction,
} from '@/data/services/trades';
import type { OfferBody, Trade } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

const successOf: Record<TradeAction, string> = {
  'pick-up': 'The shift is yours',
  'turn-down': 'You turned the offer down',
  'back-out': 'You backed out',
  cancel: 'Your offer is cancelled',
};

export function useOfferSpot(): Write<OfferBody, Trade> {
  return useWrite({
    send: offerSpot,
    success: ({ toName }) => `Offered to ${toName ?? 'everyone'}`,
  });
}

/** `run` takes the trade's id. */
export function useTradeAction(action: TradeAction): Write<string, Trade> {
  return useWrite({
    send: (api, tradeId: string) => actOnTrade(api, tradeId, action),
    success: ({ state }) => (state === 'pending' ? 'Sent for approval' : successOf[action]),
  });
}

export function useApproveTrade(): Write<Approval, Trade> {
  return useWrite({ send: approveTrade, success: 'You approved the trade' });
}

export function useDeclineTrade(): Write<Decline, Trade> {
  return useWrite({ send: declineTrade, success: 'You declined the trade' });
}
