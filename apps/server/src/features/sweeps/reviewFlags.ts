import type { Tx } from '../../db/transaction';
import { reviewAssignments } from '../flags/reviewAssignments';
import { lockPeopleThenSpots } from '../spots/queries';

export async function reviewFlags(tx: Tx, memberIds: string[]): Promise<void> {
  await lockPeopleThenSpots(tx, memberIds, []);
  await reviewAssignments(tx, memberIds);
}
