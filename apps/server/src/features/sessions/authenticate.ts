import {
  DAY,
  departmentRequired,
  HOUR,
  type Instant,
  isOfficer,
  type Membership,
  notSignedIn,
  timeBetween,
} from '@rigseat/domain';

import { Refused } from '../../refused';
import type { Services } from '../../services';
import { findSession, markSessionUsed, type Session } from './queries';
import { sessionIdOf } from './token';

export const LONGEST_IDLE = 60 * DAY;

/** The signed-in person, as a member of the department that they are working in. */
export type Caller = Membership & { accountId: string };

/** The token only names a session. The database says who that is now, and what they may enter. */
export async function authenticate(services: Services, token: string): Promise<Session> {
  const sessionId = sessionIdOf(services.sessionSecret, token);
  const session = sessionId && (await findSession(services.pool, sessionId));
  const now = services.clock.now();
  if (!session || !isSignedIn(session, now)) throw new Refused(notSignedIn());

  if (timeBetween(session.lastUsedAt, now) >= HOUR) {
    await markSessionUsed(services.db, session.id, now);
  }
  return session;
}

export function isSignedIn(
  { memberships, passedSecondStep, lastUsedAt }: Session,
  now: Instant,
): boolean {
  const lacksSecondStep = !passedSecondStep && memberships.some(({ role }) => isOfficer(role));
  return memberships.length > 0 && !lacksSecondStep && timeBetween(lastUsedAt, now) < LONGEST_IDLE;
}

export function callerIn(session: Session, departmentId: string | undefined): Caller {
  const { accountId, memberships } = session;
  if (!departmentId && memberships.length > 1) throw new Refused(departmentRequired());

  const membership = memberships.find(
    (each) => !departmentId || each.departmentId === departmentId,
  );
  if (!membership) throw new Refused(notSignedIn());
  return { ...membership, accountId };
}
