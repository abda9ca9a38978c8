import type { Department, Instant } from '@rigseat/domain';

import { enterDepartment } from '../features/departments/queries';
import type { Services } from '../services';
import type { Db } from './connect';

/** One transaction that sees one department's rows, at one time on the clock. */
export type Tx = { db: Db; department: Department; scheduleVersion: string; now: Instant };

export function inDepartment<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { departmentId, accountId }: { departmentId: string; accountId?: string },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { scheduleVersion, ...department } = await enterDepartment(
      transaction,
      departmentId,
      accountId,
    );
    return work({ db: transaction, department, scheduleVersion, now: clock.now() });
  });
}
