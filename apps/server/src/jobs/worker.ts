import { Logger, parseCronItems, run, type RunnerOptions, type TaskList } from 'graphile-worker';

import { isUnreachable } from '../db/isUnreachable';
import { emptyOutbox } from '../features/alerts/queries';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { schedule } from './schedule';
import { mailTasks, type Task, tasks } from './tasks';

const JOBS_AT_ONCE = 4;
const OUTBOX_CHECK_MS = 250;

export function workerOptions(services: Services, chosen: Record<string, Task>): RunnerOptions {
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(chosen)) {
    taskList[name] = (payload) => task(services, payload);
  }

  const logger = new Logger(() => (level, message) => {
    if (level === 'error') services.logger.error(message);
    if (level === 'warning') services.logger.warn(message);
  });
  return { pgPool: services.pool, taskList, logger, noHandleSignals: true, parsedCronItems: [] };
}

/** Runs jobs and the schedule, and empties the outbox. Stopping waits for the jobs that have begun. */
export async function startWorkers(services: Services): Promise<{ stop(): Promise<void> }> {
  // graphile-worker does not await its record of a job's end, so an outage would end the process.
  function surviveOutage(error: unknown): void {
    if (!isUnreachable(error)) throw error;
    services.logger.warn({ err: error }, "A job's end could not be recorded");
  }
  process.on('unhandledRejection', surviveOutage);

  const parsedCronItems = parseCronItems(
    Object.entries(schedule).map(([task, match]) => ({
      task,
      match,
      options: { backfillPeriod: 0, maxAttempts: 1 },
    })),
  );
  const runners = await Promise.all([
    run({ ...workerOptions(services, tasks), concurrency: JOBS_AT_ONCE, parsedCronItems }),
    run({ ...workerOptions(services, mailTasks), concurrency: JOBS_AT_ONCE }),
  ]);

  const stopping = new AbortController();
  const emptying = repeat(() => emptyOutbox(services.db), {
    pauseMs: OUTBOX_CHECK_MS,
    signal: stopping.signal,
    onError: (err) => services.logger.warn({ err }, 'The outbox could not be emptied'),
  });

  return {
    async stop() {
      stopping.abort();
      await Promise.all([emptying, ...runners.map((runner) => runner.stop())]);
      process.off('unhandledRejection', surviveOutage);
    },
  };
}
