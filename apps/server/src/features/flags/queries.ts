import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

export async function updateFlags(
  tx: Tx,
  flags: { id: string; flag: string | null }[],
): Promise<void> {
  await sql`
    update spots set flag = next.flag
    from json_to_recordset(${JSON.stringify(flags)}) as next (id uuid, flag text)
    where spots.id = next.id and spots.id = any(${flags.map(({ id }) => id)})
  `.execute(tx.db);
}
