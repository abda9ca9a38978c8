import { sql } from 'kysely';

import type { Db } from '../db/connect';

/** Given a transaction, the jobs commit or roll back with it. */
export async function enqueueJobs(db: Db, task: string, payloads: object[]): Promise<void> {
  await sql`select enqueue_jobs(${task}, ${JSON.stringify(payloads)})`.execute(db);
}
