import {
  alreadyInTrade,
  findPartRefusal,
  notTheirSpot,
  notYourSpot,
  type OfferBody,
  ownOffer,
  tooLateToTrade,
  type Trade,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { alertOpenSpots } from '../alerts/alertOpenSpots';
import { findPart } from '../parts/findPart';
import { splitOff } from '../parts/splitSpot';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { announceStep } from './announceStep';
import { loadParties } from './parties';
import { getTrade, insertTrade, listLiveTradesOn } from './queries';
import { readTrade } from './readTrades';
import { findExchangeRefusal } from './refusals';

export async function offerSpot(tx: Tx, caller: Caller, offer: OfferBody): Promise<Trade> {
  const returnSpotId = offer.returnSpotId ?? null;
  lockPeopleThenSpots(
    tx,
    [caller.memberId, offer.toMemberId ?? null],
    [offer.spotId, returnSpotId],
  );
  const { spot, wanted: offered } = await findPart(tx, offer.spotId, offer);
  const returnSpot = returnSpotId ? await getSpot(tx, returnSpotId) : null;
  const traded = returnSpot ? [offered, returnSpot] : [offered];

  if (spot.assigneeId !== caller.memberId) throw new Refused(notYourSpot());
  if (!traded.every((each) => canStillBeTraded(tx, each))) throw new Refused(tooLateToTrade());
  const liveTrades = await listLiveTradesOn(
    tx,
    traded.map(({ id }) => id),
  );
  if (liveTrades.length > 0) throw new Refused(alreadyInTrade());

  const people = { fromMemberId: caller.memberId, toMemberId: takerOf(caller, offer, returnSpot) };
  const exchange = { ...people, spot: offered, returnSpot };
  const parties = await loadParties(tx, caller, [exchange]);
  const refusal =
    findPartRefusal(spot, offered, tx.department) ??
    findExchangeRefusal(tx, caller, exchange, parties);
  if (refusal) throw new Refused(refusal);

  const part = await splitOff(tx, spot, offered);
  const isToOnePerson = people.toMemberId !== null;
  const tradeId = await insertTrade(tx, {
    ...people,
    spotId: part.id,
    returnSpotId,
    isToOnePerson,
    createdAt: tx.now,
  });
  await announceStep(tx, await getTrade(tx, tradeId), {
    step: 'offered',
    actorId: caller.memberId,
  });
  if (!isToOnePerson) await alertOpenSpots(tx, [part], [caller.memberId]);
  return readTrade(tx, caller, tradeId);
}

export function canStillBeTraded(tx: Tx, spot: SpotRow): boolean {
  return tx.now < spot.start && spot.clockedInAt === null;
}

/** The one person whom the offer is for, or null when it is for anyone. */
function takerOf(caller: Caller, offer: OfferBody, returnSpot: SpotRow | null): string | null {
  const takerId = offer.toMemberId ?? returnSpot?.assigneeId ?? null;
  if (takerId === caller.memberId) throw new Refused(ownOffer());
  if (returnSpot && (takerId === null || returnSpot.assigneeId !== takerId)) {
    throw new Refused(notTheirSpot());
  }
  return takerId;
}
