import type { Services } from '../../services';
import { insertSession, listMemberships } from './queries';
import { signToken } from './token';

/** Returns the new session's token. */
export async function startSession(
  { db, clock, sessionSecret }: Pick<Services, 'db' | 'clock' | 'sessionSecret'>,
  { accountId, passedSecondStep }: { accountId: string; passedSecondStep: boolean },
): Promise<string> {
  const sessionId = await insertSession(db, {
    accountId,
    passedSecondStep,
    lastUsedAt: clock.now(),
  });
  const memberships = await listMemberships(db, accountId);
  const departmentIds = memberships.map(({ departmentId }) => departmentId);
  return signToken(sessionSecret, { sessionId, accountId, departmentIds });
}
