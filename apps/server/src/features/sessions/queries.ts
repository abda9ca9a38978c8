import { sql } from 'kysely';
import type { Pool } from 'pg';

import type { Instant, Membership } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import { prepared } from '../../db/preparedStatements';

/** With the version under which the department's settings are saved. */
type MembershipRow = Membership & { setUpVersion: string };

export type Session = {
  id: string;
  accountId: string;
  email: string;
  passedSecondStep: boolean;
  lastUsedAt: Instant;
  memberships: MembershipRow[];
};

/** For a query on `accounts`: the departments that it may enter. Until one is enabled, only its admins may. */
const MEMBERSHIPS = `to_json(array(
  select json_build_object(
    'memberId', members.id, 'departmentId', department_id, 'role', role, 'displayName', display_name,
    'departmentName', departments.name, 'setUpVersion', set_up_version
  )
  from members
  -- With a plain join, the planner reads a small table of departments whole for each account.
  cross join lateral (select * from departments where id = members.department_id limit 1) as departments
  where members.account_id = accounts.id and removed_at is null and (enabled or role = 'admin')
  order by departments.name
))`;

export async function listMemberships(db: Db, accountId: string): Promise<MembershipRow[]> {
  const { memberships } = await db
    .selectFrom('accounts')
    .select(sql.raw<MembershipRow[]>(MEMBERSHIPS).as('memberships'))
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return memberships;
}

const sessionsWhere = (condition: string): string => `
  select
    sessions.id, account_id as "accountId", email, passed_second_step as "passedSecondStep",
    last_used_at as "lastUsedAt", ${MEMBERSHIPS} as memberships
  from sessions join accounts on accounts.id = sessions.account_id
  where ${condition}
`;
const ONE_SESSION = sessionsWhere('sessions.id = $1');
const SOME_SESSIONS = sessionsWhere('sessions.id = any($1)');

export async function findSession(pool: Pool, sessionId: string): Promise<Session | undefined> {
  const { rows } = await pool.query<Session>(prepared(ONE_SESSION, [sessionId]));
  return rows[0];
}

export async function listSessions(pool: Pool, sessionIds: string[]): Promise<Session[]> {
  const { rows } = await pool.query<Session>(prepared(SOME_SESSIONS, [sessionIds]));
  return rows;
}

export async function insertSession(
  db: Db,
  session: Pick<Session, 'accountId' | 'passedSecondStep' | 'lastUsedAt'>,
): Promise<string> {
  const { id } = await db
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markSessionUsed(db: Db, sessionId: string, now: Instant): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute();
}

export async function deleteSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteSessionsOf(db: Db, accountId: string): Promise<void> {
  await db.deleteFrom('sessions').where('accountId', '=', accountId).execute();
}
