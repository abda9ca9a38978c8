import { countOf, groupBy, overlaps, remainderOf, stateAt } from '@rigseat/domain';
import type { RemovalPreview } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { alertOpenSpots } from '../alerts/alertOpenSpots';
import { recordHistory } from '../history/queries';
import { voidInvitations } from '../invitations/queries';
import { joinParts } from '../parts/joinParts';
import { vacateHours } from '../parts/vacateHours';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import { listSpotsHeldBy, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';
import { announceStep } from '../trades/announceStep';
import { lapseTrade } from '../trades/lapseTrades';
import { listLiveTradesTo, updateLiveTrade } from '../trades/queries';
import { keepAnAdmin } from './keepAnAdmin';
import { updateMember } from './queries';
import { readMember } from './readMembers';

export async function previewRemoval(tx: Tx, memberId: string): Promise<RemovalPreview> {
  const member = await readMember(tx, memberId);
  const spots = await listSpotsHeldBy(tx, [member.id]);
  return { spots: spots.map((spot) => toSpotSummary(remainderOf(spot, tx.now))) };
}

export async function removeMember(tx: Tx, caller: Caller, memberId: string): Promise<void> {
  await lockWithSpots(tx, memberId);
  const { displayName } = await readMember(tx, memberId);

  await updateMember(tx, memberId, { removedAt: tx.now });
  await keepAnAdmin(tx);
  await voidInvitations(tx, [memberId]);
  await unwindTradesTo(tx, memberId, `${displayName} is no longer on the roster`);
  const opened = await openSpotsOf(tx, memberId);

  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Removed ${displayName} from the roster, which opened ${countOf(opened.length, 'spot')}`,
  });
  await alertOpenSpots(tx, opened, [caller.memberId]);
}

// Once the member is locked, no further spot or pick-up can come to them.
async function lockWithSpots(tx: Tx, memberId: string): Promise<void> {
  lockPeopleThenSpots(tx, [memberId], []);
  const held = await listSpotsHeldBy(tx, [memberId]);
  const trades = await listLiveTradesTo(tx, memberId);
  lockPeopleThenSpots(tx, [], [...held.map(({ id }) => id), ...trades.map(({ spotId }) => spotId)]);
}

/** An offer that was made to them is cancelled. One that they picked up is open to all again. */
async function unwindTradesTo(tx: Tx, memberId: string, reason: string): Promise<void> {
  for (const trade of await listLiveTradesTo(tx, memberId)) {
    if (trade.isToOnePerson || stateAt(trade, tx.now) === 'cancelled') {
      await lapseTrade(tx, trade, reason, [memberId]);
    } else {
      updateLiveTrade(tx, { ...trade, state: 'offered', toMemberId: null });
      await announceStep(tx, trade, {
        step: 'backedOut',
        actorId: null,
        reason,
        alreadyTold: [memberId],
      });
    }
  }
}

async function openSpotsOf(tx: Tx, memberId: string): Promise<SpotRow[]> {
  const held = await listSpotsHeldBy(tx, [memberId]);
  const toCome = held.filter(({ start }) => start >= tx.now);
  await changeAssignees(
    tx,
    toCome.map((spot) => ({ spot, memberId: null })),
  );

  const underWay = held.find(({ start }) => start < tx.now);
  const emptied = underWay
    ? [await vacateHours(tx, underWay, remainderOf(underWay, tx.now)), ...toCome]
    : toCome;

  const opened: SpotRow[] = [];
  for (const ofSeat of groupBy(emptied, ({ seatId }) => seatId).values()) {
    const [first] = ofSeat;
    const isWholeSeat = first.start === first.shiftStart && first.end === first.shiftEnd;
    const parts = isWholeSeat ? ofSeat : await joinParts(tx, first);
    opened.push(...parts.filter((part) => ofSeat.some((spot) => overlaps(spot, part))));
  }
  return opened;
}
