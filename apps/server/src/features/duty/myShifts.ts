import {
  addTime,
  type Assignment,
  type AssignmentList,
  type AssignmentPage,
  hoursOfMonth,
  type Instant,
  isLive,
  isWithin,
  lengthInHours,
  localDate,
  type MonthHours,
  monthOf,
  REPORT_TIME,
  stateAt,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import { listSpotsEndedBy, listSpotsEndingAfter, type SpotRow } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';
import { listLiveOffersOf } from '../trades/queries';

const PAGE_SIZE = 30;

export async function readUpcomingShifts(tx: Tx, caller: Caller): Promise<AssignmentList> {
  const recent = await listSpotsEndingAfter(tx, caller.memberId, addTime(tx.now, -REPORT_TIME));
  const spots = recent.filter((spot) => tx.now < spot.end || (spot.clockedInAt && !spot.hasReport));
  return { assignments: await presentAssignments(tx, spots) };
}

/** A member's spots never overlap, so an end time names one of them and can be the cursor. */
export async function readPastShifts(
  tx: Tx,
  caller: Caller,
  cursor?: Instant,
): Promise<AssignmentPage> {
  const spots = await listSpotsEndedBy(tx, caller.memberId, cursor ?? tx.now, PAGE_SIZE + 1);
  return {
    assignments: await presentAssignments(tx, spots.slice(0, PAGE_SIZE)),
    nextCursor: spots[PAGE_SIZE]?.end ?? null,
  };
}

export async function readMonthHours(tx: Tx, caller: Caller): Promise<MonthHours> {
  const { timezone, monthlyMinimumHours } = tx.department;
  const month = monthOf(localDate(tx.now, timezone));
  const hours = hoursOfMonth(month, timezone);

  const total = { month, stationHours: 0, homeHours: 0, minimumHours: monthlyMinimumHours };
  for (const spot of await listSpotsEndingAfter(tx, caller.memberId, hours.start)) {
    if (!isWithin(hours, spot.start)) continue;
    total[spot.isHomeShift ? 'homeHours' : 'stationHours'] += lengthInHours(spot);
  }
  return total;
}

async function presentAssignments(tx: Tx, spots: SpotRow[]): Promise<Assignment[]> {
  const offers = new Map<string, Assignment['offer']>();
  for (const trade of await listLiveOffersOf(tx, spots)) {
    const state = stateAt(trade, tx.now);
    if (isLive(state)) offers.set(trade.spotId, { tradeId: trade.id, state });
  }
  return spots.map((spot) => ({
    ...toSpotSummary(spot),
    clockedInAt: spot.clockedInAt,
    hasReport: spot.hasReport,
    flag: spot.flag,
    offer: offers.get(spot.id) ?? null,
  }));
}
