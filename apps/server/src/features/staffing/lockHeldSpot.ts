import { scheduleChanged } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { getSpot, lockPeopleThenSpots, type SpotRow } from '../spots/queries';

export type HeldSpotRow = SpotRow & { assigneeId: string };

/** Locks a spot and its assignee, or refuses if that is not who the caller saw on it. */
export async function lockHeldSpot(
  tx: Tx,
  spotId: string,
  seenMemberId?: string,
): Promise<HeldSpotRow> {
  const assigneeId = seenMemberId ?? (await getSpot(tx, spotId)).assigneeId;
  lockPeopleThenSpots(tx, [assigneeId], [spotId]);

  const spot = await getSpot(tx, spotId);
  if (assigneeId === null || spot.assigneeId !== assigneeId) throw new Refused(scheduleChanged());
  return { ...spot, assigneeId };
}
