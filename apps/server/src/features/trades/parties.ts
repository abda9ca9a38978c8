import { type Hours, isOfficer, notFound, spanOf } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import type { Caller } from '../sessions/authenticate';
import type { TradeRow } from './queries';

/** Who gives which spot to whom, and for which spot in return. */
export type Exchange = Pick<TradeRow, 'fromMemberId' | 'toMemberId' | 'spot' | 'returnSpot'>;

/** The caller and the people in some trades, by member id. */
export type Parties = Map<string, RosterCandidate>;

export async function loadParties(
  tx: Tx,
  caller: Caller,
  trades: Exchange[],
  otherHours: Hours[] = [],
): Promise<Parties> {
  const hours = [...otherHours];
  const memberIds = [caller.memberId];
  for (const { spot, returnSpot, fromMemberId, toMemberId } of trades) {
    hours.push(spot);
    if (toMemberId) memberIds.push(toMemberId);
    if (returnSpot) {
      hours.push(returnSpot);
      memberIds.push(fromMemberId);
    }
  }
  if (hours.length === 0) return new Map();

  const candidates = await loadCandidates(tx, hours.reduce(spanOf), memberIds);
  return new Map(candidates.map((candidate) => [candidate.id, candidate]));
}

export function partyOf(parties: Parties, memberId: string): RosterCandidate {
  const candidate = parties.get(memberId);
  if (!candidate) throw new Refused(notFound('member'));
  return candidate;
}

export function isParty(memberId: string, trade: Exchange): boolean {
  return memberId === trade.fromMemberId || memberId === trade.toMemberId;
}

export function maySee(caller: Caller, trade: TradeRow): boolean {
  return !trade.isToOnePerson || isParty(caller.memberId, trade) || isOfficer(caller.role);
}
