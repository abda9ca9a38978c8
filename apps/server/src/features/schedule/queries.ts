import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

/** Like the department's version, but sign-ups, trades and duty at other stations leave it alone. */
export async function readStationVersion(tx: Tx, station: string): Promise<string> {
  const stationId = sql`(select id from stations where name = ${station})`;
  const versions = sql<string>`concat(by_scope ->> department_id::text, by_scope ->> ${stationId}::text)`;
  const { version } = await tx.db
    .selectFrom('scheduleVersions')
    .select(versions.as('version'))
    .executeTakeFirstOrThrow();
  return version;
}
