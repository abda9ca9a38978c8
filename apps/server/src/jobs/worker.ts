import { Logger, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { Services } from '../services';
import { tasks } from './tasks';

export function workerOptions(services: Services): RunnerOptions {
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(tasks)) {
    taskList[name] = (payload) => task(services, payload);
  }

  const logger = new Logger(() => (level, message) => {
    if (level === 'error') services.logger.error(message);
    if (level === 'warning') services.logger.warn(message);
  });
  return { pgPool: services.pool, taskList, logger, noHandleSignals: true };
}
