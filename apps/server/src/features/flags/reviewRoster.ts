import type { Tx } from '../../db/transaction';
import { listRosterIds } from '../members/queries';
import { lockAndReview } from './lockAndReview';

/** After a change of the rules that everyone is judged by. */
export async function reviewRoster(tx: Tx): Promise<void> {
  await lockAndReview(tx, await listRosterIds(tx));
}
