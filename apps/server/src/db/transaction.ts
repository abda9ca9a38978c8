import type { Department, Instant } from '@rigseat/domain';

import type { Clock } from '../clock';
import type { Services } from '../services';
import { inTransaction, type Transaction } from './pipeline';
import { readDepartment } from './readDepartment';
import { wallIn } from './walls';

/** One transaction that sees one department's rows, at one time on the clock. */
export type Tx = Transaction & { department: Department; now: Instant };

type Entry = { departmentId: string; accountId?: string; setUpVersion?: string };

export function inDepartment<Result>(
  { pool, clock }: Pick<Services, 'pool' | 'clock'>,
  entry: Entry,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  // The rules may change during a wait for a connection, so they are then read afresh.
  const isConnectionFree = pool.idleCount > pool.waitingCount;
  const setUpVersion = isConnectionFree ? entry.setUpVersion : undefined;
  return inTransaction(pool, async (transaction) =>
    work(await enterDepartment(transaction, clock, { ...entry, setUpVersion })),
  );
}

export async function enterDepartment(
  transaction: Transaction,
  clock: Clock,
  { departmentId, accountId, setUpVersion }: Entry,
): Promise<Tx> {
  wallIn(transaction, departmentId, accountId);
  const department = await readDepartment(transaction.db, departmentId, setUpVersion);
  return { ...transaction, department, now: clock.now() };
}
