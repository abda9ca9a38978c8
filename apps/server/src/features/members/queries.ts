import { type Insertable, sql, type Updateable } from 'kysely';

import type { CertificationRecord } from '@rigseat/domain';
import type { CertificationsBody, Member } from '@rigseat/domain/admin';

import type { Db } from '../../db/connect';
import type { Members } from '../../db/tables';
import type { Tx } from '../../db/transaction';

export type MemberRow = Omit<Member, 'certifications'> & { onFile: CertificationRecord[] };

/** One member, or the whole roster. Never a removed one. */
export async function listMemberRows(tx: Tx, memberId?: string): Promise<MemberRow[]> {
  const { rows } = await sql<MemberRow>`
    select
      id, department_id, display_name, email, phone, role, qualifications, active,
      (
        select to_json(prefs) from (
          select reminder_push, reminder_email, open_spot_push, open_spot_email, lead_hours
        ) as prefs
      ) as notify_prefs,
      coalesce(
        (
          select case
            when expires_at is null then 'waiting'
            when expires_at > ${tx.now} then 'invited'
            else 'expired'
          end
          from invitations where member_id = members.id
        ),
        case when account_id is null then 'notInvited' else 'accepted' end
      ) as invitation,
      (
        select coalesce(json_agg(certification), '[]') from (
          select qualification, expires_on, source, withdrawn_on
          from certifications where member_id = members.id
        ) as certification
      ) as on_file
    from members
    where removed_at is null and ${memberId ? sql`id = ${memberId}` : sql`true`}
    order by lower(display_name), id
  `.execute(tx.db);
  return rows;
}

export async function insertMember(db: Db, member: Insertable<Members>): Promise<string> {
  const { id } = await db
    .insertInto('members')
    .values(member)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateMember(
  tx: Tx,
  memberId: string,
  changes: Updateable<Members>,
): Promise<void> {
  await tx.db.updateTable('members').set(changes).where('id', '=', memberId).execute();
}

export async function hasAdminWhoCanSignIn(tx: Tx): Promise<boolean> {
  const admin = await tx.db
    .selectFrom('members')
    .select('id')
    .where('role', '=', 'admin')
    .where('accountId', 'is not', null)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  return admin !== undefined;
}

export async function replaceTypedCertifications(
  tx: Tx,
  memberId: string,
  certifications: CertificationsBody['certifications'],
): Promise<void> {
  await tx.db
    .deleteFrom('certifications')
    .where('memberId', '=', memberId)
    .where('source', '=', 'manual')
    .execute();
  if (certifications.length === 0) return;
  await tx.db
    .insertInto('certifications')
    .values(certifications.map((certification) => ({ ...certification, memberId })))
    .execute();
}

export async function listRosterIds(tx: Tx): Promise<string[]> {
  const members = await tx.db
    .selectFrom('members')
    .select('id')
    .where('removedAt', 'is', null)
    .execute();
  return members.map(({ id }) => id);
}

/** The officers and admins who can sign in. */
export async function listOfficerIds(tx: Tx): Promise<string[]> {
  const officers = await tx.db
    .selectFrom('members')
    .select('id')
    .where('role', '<>', 'member')
    .where('accountId', 'is not', null)
    .where('removedAt', 'is', null)
    .execute();
  return officers.map(({ id }) => id);
}
