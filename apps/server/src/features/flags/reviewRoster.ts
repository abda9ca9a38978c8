import { idParamsSchema } from '@rigseat/domain';

import { inDepartment, type Tx } from '../../db/transaction';
import { enqueueJobs } from '../../jobs/queries';
import type { Services } from '../../services';
import { lockSetUp } from '../departments/queries';
import { listRosterIds } from '../members/queries';
import { lockAndReview } from './lockAndReview';

/** For a change of the rules that everyone is judged by. `tx.department` must hold the new ones. */
export async function reviewRoster(tx: Tx): Promise<void> {
  await reviewEveryone(tx);
  // A sign-up that is waiting for our locks has already read the old rules.
  await enqueueJobs(tx.db, 'reviewRosterAgain', [{ id: tx.department.id }]);
}

export async function reviewRosterAgain(services: Services, payload: unknown): Promise<void> {
  const { id: departmentId } = idParamsSchema.parse(payload);
  await inDepartment(services, { departmentId }, async (tx) => reviewEveryone(await lockSetUp(tx)));
}

async function reviewEveryone(tx: Tx): Promise<void> {
  await lockAndReview(tx, await listRosterIds(tx));
}
