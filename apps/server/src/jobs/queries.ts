import { sql } from 'kysely';

import type { Db } from '../db/connect';

/** Lower goes first. */
export const PRIORITY = { urgent: -1, normal: 0, bulk: 1 };

/** Given a transaction, the jobs commit or roll back with it. */
export async function enqueueJobs(
  db: Db,
  task: string,
  payloads: object[],
  { priority, maxAttempts }: { priority?: number; maxAttempts?: number } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: task,
    payload,
    priority,
    max_attempts: maxAttempts,
  }));
  await sql`select enqueue_jobs(${JSON.stringify(specs)})`.execute(db);
}
