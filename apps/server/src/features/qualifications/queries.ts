import { sql } from 'kysely';

import type { Qualification } from '@rigseat/domain';
import type { QualificationChanges } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';

export async function insertQualification(tx: Tx, qualification: Qualification): Promise<void> {
  await tx.db.insertInto('qualifications').values(qualification).execute();
}

export async function updateQualification(
  tx: Tx,
  key: string,
  changes: QualificationChanges,
): Promise<void> {
  await tx.db.updateTable('qualifications').set(changes).where('key', '=', key).execute();
}

/** What still refers to a qualification. Past shifts count, since they show its name. */
export async function listUses(tx: Tx, key: string): Promise<{ noun: string; count: number }[]> {
  const { rows } = await sql<{ noun: string; count: number }>`
    select 'member' as noun, count(*) from members
    where removed_at is null and (
      ${key} = any(qualifications)
      or id in (select member_id from certifications where qualification = ${key})
    )
    union all
    select 'shift', count(distinct shift_id) from spots where ${key} = any(required_quals)
    union all
    select 'shift template', count(distinct template_id) from template_spots where ${key} = any(required_quals)
    order by noun
  `.execute(tx.db);
  return rows.filter(({ count }) => count > 0);
}

/** With it go the certifications of removed members, and its place in what others cover. */
export async function deleteQualification(tx: Tx, key: string): Promise<void> {
  await tx.db.deleteFrom('certifications').where('qualification', '=', key).execute();
  await tx.db.deleteFrom('qualifications').where('key', '=', key).execute();
  await sql`update qualifications set covers = array_remove(covers, ${key})`.execute(tx.db);
}
