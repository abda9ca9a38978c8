import {
  addTime,
  DAY,
  notYourSpot,
  type Part,
  type RefusalCode,
  type SwapChoices,
  type TradePartners,
  vacated,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { canBeAsked, loadCandidates, refusalFor } from '../eligibility/candidates';
import { findPart } from '../parts/findPart';
import type { Caller } from '../sessions/authenticate';
import { listSpotsEndingAfter, type SpotRow } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';
import { canStillBeTraded } from './offerSpot';
import { loadParties } from './parties';
import { listLiveTradesOn } from './queries';
import { findExchangeRefusal } from './refusals';

const SWAPS_LISTED_FOR = 90 * DAY;

// The reasons that giving up another spot could lift.
const ABOUT_OTHER_SPOTS: RefusalCode[] = [
  'already_on_shift',
  'overlapping_shift',
  'too_many_hours',
  'too_little_rest',
];

export async function findPartners(
  tx: Tx,
  caller: Caller,
  spotId: string,
  part: Part,
): Promise<TradePartners> {
  const spot = vacated(await ownHours(tx, caller, spotId, part));
  const others = (await loadCandidates(tx, spot)).filter(
    (each) => each.canSignIn && each.id !== caller.memberId,
  );

  const members = others.flatMap((candidate) => {
    const refusal = refusalFor(tx, candidate, spot, 'other');
    const onlyBySwap = refusal !== null && ABOUT_OTHER_SPOTS.includes(refusal.code);
    if (!onlyBySwap && !canBeAsked(tx, candidate, spot)) return [];
    return [{ id: candidate.id, displayName: candidate.displayName, onlyBySwap }];
  });
  return { members };
}

export async function findSwapChoices(
  tx: Tx,
  caller: Caller,
  { spotId, partnerId, part }: { spotId: string; partnerId: string; part: Part },
): Promise<SwapChoices> {
  const spot = await ownHours(tx, caller, spotId, part);
  const theirs = await listSpotsEndingAfter(tx, partnerId, tx.now);
  const liveTrades = await listLiveTradesOn(
    tx,
    theirs.map(({ id }) => id),
  );
  const alreadyTraded = liveTrades.flatMap((trade) => [trade.spotId, trade.returnSpotId]);

  const swaps = theirs
    .filter((each) => canStillBeTraded(tx, each) && !alreadyTraded.includes(each.id))
    .filter((each) => each.start < addTime(spot.start, SWAPS_LISTED_FOR))
    .map((returnSpot) => ({
      fromMemberId: caller.memberId,
      toMemberId: partnerId,
      spot,
      returnSpot,
    }));
  const parties = await loadParties(tx, caller, swaps);
  const allowed = swaps.filter((swap) => findExchangeRefusal(tx, caller, swap, parties) === null);
  return { spots: allowed.map((swap) => toSpotSummary(swap.returnSpot)) };
}

async function ownHours(tx: Tx, caller: Caller, spotId: string, part: Part): Promise<SpotRow> {
  const { wanted } = await findPart(tx, spotId, part);
  if (wanted.assigneeId !== caller.memberId) throw new Refused(notYourSpot());
  return wanted;
}
