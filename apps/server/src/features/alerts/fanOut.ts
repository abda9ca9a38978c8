import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { inDepartment, type Tx } from '../../db/transaction';
import { enqueueJobs } from '../../jobs/queries';
import type { Services } from '../../services';
import { rowsOfRoster } from '../eligibility/rowsOfRoster';
import { emptyOutbox, type NewAlert } from './queries';
import { sendAlerts } from './sendAlerts';

export const LARGE_ROSTER = 200;

/** Alerts that may go to most of a roster. `task` is the name of its `finishFanOut` among the tasks. */
export type FanOut<Cause> = {
  task: string;
  priority: number;
  causeSchema: z.ZodType<Cause>;
  word(tx: Tx, cause: Cause): Promise<NewAlert[]>;
};

/** A large roster's alerts are left to a job, so that the change does not hold its locks for them. */
export async function startFanOut<Cause>(
  tx: Tx,
  { task, priority, word }: FanOut<Cause>,
  cause: Cause,
): Promise<void> {
  if ((await rowsOfRoster(tx)).length < LARGE_ROSTER) {
    sendAlerts(tx, await word(tx, cause), priority);
  } else {
    const job = { departmentId: tx.department.id, key: randomUUID(), cause };
    await enqueueJobs(tx.db, task, [job], { priority });
  }
}

export async function finishFanOut<Cause>(
  services: Services,
  { priority, causeSchema, word }: FanOut<Cause>,
  payload: unknown,
): Promise<void> {
  const jobSchema = z.object({ departmentId: z.string(), key: z.string(), cause: causeSchema });
  const job = jobSchema.parse(payload);

  await inDepartment(services, job, async (tx) => {
    const alerts = await word(tx, job.cause);
    const onceEach = alerts.map((alert) => ({
      eventKey: `${job.key}:${alert.memberId}`,
      ...alert,
    }));
    sendAlerts(tx, onceEach, priority);
  });
  await emptyOutbox(services.db);
}
