import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Instant, Membership } from '@rigseat/domain';

import { anyOf } from '../../db/anyOf';
import type { Db } from '../../db/connect';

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

/** The departments that an account may enter. Until one is enabled, only its admins may. */
function membershipsOf(accountId: Expression<string>): RawBuilder<MembershipRow[]> {
  return sql`(
    select coalesce(json_agg(membership), '[]') from (
      select
        members.id as member_id, department_id, role, display_name,
        departments.name as department_name, set_up_version
      from members
      join departments on departments.id = members.department_id
      where members.account_id = ${accountId} and removed_at is null and (enabled or role = 'admin')
      order by departments.name
    ) as membership
  )`;
}

export async function listMemberships(db: Db, accountId: string): Promise<Membership[]> {
  const row = await db
    .selectNoFrom(membershipsOf(sql.val(accountId)).as('memberships'))
    .executeTakeFirstOrThrow();
  return row.memberships;
}

function selectSessions(db: Db) {
  return db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['sessions.id', 'accountId', 'email', 'passedSecondStep', 'lastUsedAt'])
    .select(membershipsOf(sql.ref('accounts.id')).as('memberships'));
}

export function findSession(db: Db, sessionId: string): Promise<Session | undefined> {
  return selectSessions(db).where('sessions.id', '=', sessionId).executeTakeFirst();
}

export function listSessions(db: Db, sessionIds: string[]): Promise<Session[]> {
  return selectSessions(db).where('sessions.id', '=', anyOf(sessionIds)).execute();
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
