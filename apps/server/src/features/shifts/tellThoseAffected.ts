import { describeSpot, formatDay, lengthInHours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';
import { listLiveTradesOn } from '../trades/queries';
import { sendShiftNews } from './sendShiftNews';

/** `after` is missing for a spot that an edit drops. */
export type SpotChange = { before: SpotRow; after: SpotRow | undefined };

/** Tells the assignees, and anyone who is about to take one of the spots in a trade. */
export async function tellThoseAffected(tx: Tx, changes: SpotChange[]): Promise<void> {
  const { timezone } = tx.department;
  const spotIds = changes.map(({ before }) => before.id);
  const takers = new Map<string | null, string | null>();
  for (const trade of await listLiveTradesOn(tx, spotIds)) {
    takers.set(trade.spotId, trade.toMemberId).set(trade.returnSpotId, trade.fromMemberId);
  }

  const news = changes.flatMap(({ before, after }) => {
    const was = describeInFull(before, timezone);
    const is = after && describeInFull(after, timezone);
    if (is === was) return [];

    const line = is ? `Now ${is} (was ${was})` : `No longer needed: ${was}`;
    const memberIds = [before.assigneeId, takers.get(before.id) ?? null];
    return memberIds.map((memberId) => ({ memberId, shiftId: before.shiftId, line }));
  });
  sendShiftNews(tx, 'changed', news);
}

// Without its last day, 24 hours from 07:00 would read the same as 48.
function describeInFull(spot: SpotRow, zone: string): string {
  const lastDay = lengthInHours(spot) > 24 ? ` on ${formatDay(spot.end, zone)}` : '';
  return describeSpot(spot, zone) + lastDay;
}
