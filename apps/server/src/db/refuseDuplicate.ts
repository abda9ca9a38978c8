import pg from 'pg';

import type { Reason } from '@rigseat/domain';

import { Refused } from '../refused';

const UNIQUE_VIOLATION = '23505';

/** Lets a unique index decide, which a look beforehand cannot do under a race. */
export async function refuseDuplicate<Result>(
  write: Promise<Result>,
  reason: Reason,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const isDuplicate = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isDuplicate ? new Refused(reason) : error;
  }
}
