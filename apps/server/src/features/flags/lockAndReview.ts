import type { Tx } from '../../db/transaction';
import { lockPeopleThenSpots } from '../spots/queries';
import { reviewAssignments } from './reviewAssignments';

/** `reviewAssignments`, for a caller that has not locked these members. */
export async function lockAndReview(tx: Tx, memberIds: string[]): Promise<void> {
  lockPeopleThenSpots(tx, memberIds, []);
  await reviewAssignments(tx, memberIds);
}
