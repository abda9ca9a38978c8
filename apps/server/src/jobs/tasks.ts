import type { Services } from '../services';

/** What a job does. It may run more than once, and is retried with back-off when it throws. */
export type Task = (services: Services, payload: unknown) => Promise<void>;

export const tasks: Record<string, Task> = {};
