import type { Tx } from '../../db/transaction';

export type StationVersion = {
  station: string;
  /** Changes with sign-ups, trades and duty at this station. */
  own: string | null;
  /** Changes with all else that the schedule shows, at any station. */
  shared: string;
};

/** Of one station, or of all by name. A station that was removed may still have past shifts. */
export function listStationVersions(tx: Tx, station?: string): Promise<StationVersion[]> {
  return tx.query(
    `select name as station, by_scope ->> id::text as own, by_scope ->> department_id::text as shared
    from stations join schedule_versions using (department_id)
    where department_id = $1 and name = coalesce($2, name)
    order by name`,
    [tx.department.id, station || null],
  );
}
