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

/** graphile-worker stamps its jobs by the database's clock, so ours has no say here. */
export async function tidyJobs(db: Db): Promise<void> {
  // Left alone, the jobs of a process that was killed would stay locked for four hours.
  // So would one whose start or end was lost with a connection. force_unlock_workers cannot free
  // that one without those that its process is still running, which would then be done twice.
  await sql`
    update graphile_worker._private_jobs set locked_at = null, locked_by = null
    where locked_at < now() - interval '1 minute'
  `.execute(db);
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - interval '7 days'
    ))
  `.execute(db);
}
