import { sql } from 'kysely';

import type { PlannedMember } from '@rigseat/domain/admin';

import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';

export type ImportedMember = PlannedMember & { id: string };

export async function saveMembers(tx: Tx, members: ImportedMember[]): Promise<void> {
  await sql`
    insert into members (added_at, id, display_name, email, phone, role, active, qualifications)
    select ${tx.now}::timestamptz, * from json_to_recordset(${JSON.stringify(members)}) as imported (
      id uuid, "displayName" text, email text, phone text, role member_role, active boolean,
      qualifications text[]
    )
    on conflict (id) do update set
      display_name = excluded.display_name,
      email = excluded.email,
      phone = excluded.phone,
      role = excluded.role,
      active = excluded.active,
      qualifications = excluded.qualifications
  `.execute(tx.db);
}

export type Expiry = { memberId: string; qualification: string; expiresOn: string };

export function listCertifications(tx: Tx): Promise<(Expiry & { id: string; source: string })[]> {
  return tx.db
    .selectFrom('certifications')
    .select(['id', 'memberId', 'qualification', 'expiresOn', 'source'])
    .execute();
}

export async function replaceCertifications(
  tx: Tx,
  oldIds: string[],
  expiries: Expiry[],
): Promise<void> {
  await tx.db.deleteFrom('certifications').where('id', '=', anyOf(oldIds)).execute();
  await sql`
    insert into certifications (member_id, qualification, expires_on)
    select * from json_to_recordset(${JSON.stringify(expiries)})
      as imported ("memberId" uuid, qualification text, "expiresOn" date)
  `.execute(tx.db);
}
