import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

/** The department's or, given a station, one that sign-ups, trades and duty at the others leave alone. */
export async function readScheduleVersion(tx: Tx, station: string): Promise<string> {
  const stationId = sql`(select id from stations where name = ${station})`;
  const version = station
    ? sql`concat(by_scope ->> department_id::text, by_scope ->> ${stationId}::text)`
    : sql`version`;
  const { rows } = await sql<{ version: string }>`
    select ${version} as version from schedule_versions where department_id = ${tx.department.id}
  `.execute(tx.db);
  if (!rows[0]) throw new Error(`Department ${tx.department.id} has no schedule version`);
  return rows[0].version;
}
