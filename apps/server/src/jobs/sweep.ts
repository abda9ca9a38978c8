import { z } from 'zod';

import type { Instant } from '@rigseat/domain';

import type { Db } from '../db/connect';
import { inDepartment, type Tx } from '../db/transaction';
import { enqueueJobs, PRIORITY } from './queries';
import type { Task } from './tasks';

const workSchema = z.object({ departmentId: z.string(), ids: z.array(z.string()) });

/** Some rows of one department that a sweep found. */
export type Work = z.infer<typeof workSchema>;

type Sweep = {
  find(db: Db, now: Instant): Promise<Work[]>;
  /** Two workers may be handed the same work, and must leave the same result as one. */
  act(tx: Tx, ids: string[]): Promise<void>;
  priority?: number;
};

/**
 * Two tasks: `name` searches all departments at once, and `name:act` does each piece of work as a
 * job of its own, so that one department's failure stops no other.
 */
export function sweep(
  name: string,
  { find, act, priority = PRIORITY.normal }: Sweep,
): Record<string, Task> {
  return {
    async [name]({ db, clock }) {
      // One try, because the next sweep finds the work again.
      await enqueueJobs(db, `${name}:act`, await find(db, clock.now()), {
        priority,
        maxAttempts: 1,
      });
    },
    async [`${name}:act`](services, payload) {
      const work = workSchema.parse(payload);
      await inDepartment(services, work, (tx) => act(tx, work.ids));
    },
  };
}
