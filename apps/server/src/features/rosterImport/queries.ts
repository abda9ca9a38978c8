import { sql } from 'kysely';

import type { PlannedMember } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';

type ImportedMember = PlannedMember & { id: string };

export async function saveMembers(tx: Tx, members: ImportedMember[]): Promise<void> {
  await sql`
    insert into members (id, display_name, email, phone, role, active, qualifications)
    select * from json_to_recordset(${JSON.stringify(members)}) as imported (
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

/** Replaces the typed dates of these qualifications, except where the tracker supplies one. */
export async function saveExpiries(tx: Tx, members: ImportedMember[]): Promise<void> {
  const expiries = members.flatMap(({ id, certifications }) =>
    certifications.map((certification) => ({ memberId: id, ...certification })),
  );
  await sql`
    with typed as (
      select * from json_to_recordset(${JSON.stringify(expiries)})
        as imported ("memberId" uuid, qualification text, "expiresOn" date)
      where ("memberId", qualification) not in (
        select member_id, qualification from certifications where source = 'tracker'
      )
    ), replaced as (
      delete from certifications
      where source = 'manual'
        and (member_id, qualification) in (select "memberId", qualification from typed)
    )
    insert into certifications (member_id, qualification, expires_on) select * from typed
  `.execute(tx.db);
}
