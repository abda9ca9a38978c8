import {
  concerning,
  movedOff,
  offeredToAnother,
  ownOffer,
  ownTrade,
  type Reason,
  stateAt,
  tradeChanged,
  vacated,
  type WantedSpot,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { refusalFor } from '../eligibility/candidates';
import type { Caller } from '../sessions/authenticate';
import { type Exchange, isParty, type Parties, partyOf } from './parties';
import type { TradeRow } from './queries';

/** Each side is judged as if they had already left the hours that they give up. */
export function findExchangeRefusal(
  tx: Tx,
  caller: Caller,
  exchange: Exchange,
  parties: Parties,
): Reason | null {
  function judge(
    memberId: string | null,
    takes: WantedSpot | null,
    givesUp: WantedSpot | null,
  ): Reason | null {
    if (!memberId || !takes) return null;
    const party = partyOf(parties, memberId);
    const candidate = givesUp ? movedOff(party, givesUp.id, givesUp) : party;
    if (memberId === caller.memberId) return refusalFor(tx, candidate, vacated(takes), 'self');

    const refusal = refusalFor(tx, candidate, vacated(takes), 'other');
    return refusal && concerning(candidate.displayName, refusal);
  }

  const { fromMemberId, toMemberId, spot, returnSpot } = exchange;
  return judge(toMemberId, spot, returnSpot) ?? judge(fromMemberId, returnSpot, spot);
}

/** Drives both the "Pick up" button and the pick-up itself. */
export function findPickUpRefusal(
  tx: Tx,
  caller: Caller,
  trade: TradeRow,
  parties: Parties,
): Reason | null {
  if (trade.fromMemberId === caller.memberId) return ownOffer();
  const state = stateAt(trade, tx.now);
  if (state !== 'offered') return tradeChanged(state);
  if (trade.isToOnePerson && trade.toMemberId !== caller.memberId) return offeredToAnother();
  return findExchangeRefusal(tx, caller, { ...trade, toMemberId: caller.memberId }, parties);
}

/** The officers outside a trade decide it. Those inside do only when there is nobody else. */
export function decidersOf(trade: Exchange, officerIds: string[]): string[] {
  const outsiders = officerIds.filter((id) => !isParty(id, trade));
  return outsiders.length > 0 ? outsiders : officerIds;
}

export function findDeciderRefusal(
  caller: Caller,
  trade: Exchange,
  officerIds: string[],
): Reason | null {
  return decidersOf(trade, officerIds).includes(caller.memberId) ? null : ownTrade();
}
