import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

/** What the tracker last said of one qualification of one member. */
export type Tracked = {
  memberId: string;
  qualification: string;
  expiresOn: string;
  withdrawnOn: string | null;
};

export function listTracked(tx: Tx): Promise<Tracked[]> {
  return tx.db
    .selectFrom('certifications')
    .select(['memberId', 'qualification', 'expiresOn', 'withdrawnOn'])
    .where('source', '=', 'tracker')
    .execute();
}

export async function saveTracked(tx: Tx, certifications: Tracked[]): Promise<void> {
  await sql`
    insert into certifications (source, member_id, qualification, expires_on, withdrawn_on)
    select 'tracker', * from json_to_recordset(${JSON.stringify(certifications)})
      as tracked ("memberId" uuid, qualification text, "expiresOn" date, "withdrawnOn" date)
    on conflict (member_id, qualification) where source = 'tracker'
      do update set expires_on = excluded.expires_on, withdrawn_on = excluded.withdrawn_on
  `.execute(tx.db);
}
