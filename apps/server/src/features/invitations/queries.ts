import { sql } from 'kysely';

import { addTime, DAY, type Instant } from '@rigseat/domain';
import type { Invitation } from '@rigseat/domain/admin';

import { anyOf } from '../../db/anyOf';
import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';

export const INVITATION_DAYS = 14;

export async function voidInvitations(tx: Tx, memberIds: string[]): Promise<void> {
  await tx.db.deleteFrom('invitations').where('memberId', '=', anyOf(memberIds)).execute();
}

/** Gives a waiting invitation to each member who has an address and no account. Returns how many. */
export async function replaceInvitations(tx: Tx, memberIds: string[]): Promise<number> {
  await voidInvitations(tx, memberIds);
  const { numAffectedRows } = await sql`
    insert into invitations (member_id, email)
    select id, email from members
    where id = any(${memberIds}) and email is not null and account_id is null and removed_at is null
  `.execute(tx.db);
  return Number(numAffectedRows);
}

/** Starts the days of the invitations that need wait no longer. An admin's never has to. */
export async function startInvitations(tx: Tx): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    update invitations set expires_at = ${addTime(tx.now, INVITATION_DAYS * DAY)}
    where expires_at is null
      and (${tx.department.enabled} or member_id in (select id from members where role = 'admin'))
    returning id
  `.execute(tx.db);
  return rows;
}

export async function storeTokenHash(db: Db, id: string, tokenHash: string): Promise<void> {
  await db.updateTable('invitations').set({ tokenHash }).where('id', '=', id).execute();
}

export type InvitationRow = Omit<Invitation, 'hasAccount'> & {
  departmentId: string;
  memberId: string;
};

export function findLiveInvitation(
  db: Db,
  tokenHash: string,
  now: Instant,
): Promise<InvitationRow | undefined> {
  return db
    .selectFrom('invitations')
    .innerJoin('members', 'members.id', 'invitations.memberId')
    .innerJoin('departments', 'departments.id', 'invitations.departmentId')
    .select(['invitations.departmentId', 'memberId', 'invitations.email', 'displayName', 'role'])
    .select('departments.name as departmentName')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}
