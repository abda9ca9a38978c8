import type { Tx } from '../../db/transaction';

/** Sign-ups, trades and duty at the other stations leave a station's version alone. */
export type StationVersion = { station: string; version: string };

/** Of one station, or of all by name. A station that was removed may still have past shifts. */
export function listStationVersions(tx: Tx, station?: string): Promise<StationVersion[]> {
  return tx.query(
    `select name as station, concat(by_scope ->> department_id::text, by_scope ->> id::text) as version
    from stations join schedule_versions using (department_id)
    where department_id = $1 and name = coalesce($2, name)
    order by name`,
    [tx.department.id, station || null],
  );
}
