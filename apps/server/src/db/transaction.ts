import type { Instant } from '@rigseat/domain';

import type { Clock } from '../clock';
import type { Services } from '../services';
import { inTransaction, type Transaction } from './pipeline';
import { readSetUp, type SetUp } from './setUp';
import { wallIn } from './walls';

/** One transaction that sees one department's rows, at one time on the clock. */
export type Tx = Transaction & SetUp & { now: Instant };

type Entry = { departmentId: string; accountId?: string; setUpVersion?: string };

export function inDepartment<Result>(
  { pool, clock }: Pick<Services, 'pool' | 'clock'>,
  entry: Entry,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, async (transaction) =>
    work(await enterDepartment(transaction, clock, entry)),
  );
}

export async function enterDepartment(
  transaction: Transaction,
  clock: Clock,
  { departmentId, accountId, setUpVersion }: Entry,
): Promise<Tx> {
  wallIn(transaction, departmentId, accountId);
  const setUp = await readSetUp(transaction.db, departmentId, setUpVersion);
  return { ...transaction, ...setUp, now: clock.now() };
}

/** Brings `tx.department` up to date. */
export async function rereadSetUp(tx: Tx): Promise<void> {
  Object.assign(tx, await readSetUp(tx.db, tx.department.id));
}
