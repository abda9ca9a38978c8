import { addTime, type Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import { LONGEST_IDLE } from '../sessions/authenticate';
import { CHALLENGE_LIFE } from './secondStep';

/** Deletes the sessions, challenges, resets and counts that the clock has already ended. */
export async function deleteEndedSignIns(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', addTime(now, -LONGEST_IDLE)).execute();
  await db
    .deleteFrom('challenges')
    .where('startedAt', '<=', addTime(now, -CHALLENGE_LIFE))
    .execute();
  await db.deleteFrom('passwordResets').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', Date.parse(now)).execute();
}
