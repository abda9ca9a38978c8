import type { Department, Instant } from '@rigseat/domain';

import type { Services } from '../services';
import type { Db } from './connect';
import { enterDepartment } from './walls';

/** One transaction that sees one department's rows, at one time on the clock. */
export type Tx = { db: Db; department: Department; scheduleVersion: string; now: Instant };

export function inDepartment<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { departmentId, accountId }: { departmentId: string; accountId?: string },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const entered = await enterDepartment(transaction, departmentId, accountId);
    return work({ ...entered, db: transaction, now: clock.now() });
  });
}
