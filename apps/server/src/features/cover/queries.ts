import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

/** The members who hold the most qualifications. */
export async function listBestQualifiedIds(tx: Tx, count: number): Promise<string[]> {
  const members = await tx.db
    .selectFrom('members')
    .select('id')
    .where('removedAt', 'is', null)
    .orderBy(sql`active desc, cardinality(qualifications) desc`)
    .limit(count)
    .execute();
  return members.map(({ id }) => id);
}
