import { sql, type Updateable } from 'kysely';

import type { Station } from '@rigseat/domain';
import { compareNames } from '@rigseat/domain/admin';

import type { Stations } from '../../db/tables';
import type { Tx } from '../../db/transaction';

export async function listStations(tx: Tx): Promise<Station[]> {
  const stations = await tx.db
    .selectFrom('stations')
    .select(['id', 'name'])
    .where('removedAt', 'is', null)
    .execute();
  return stations.sort((a, b) => compareNames(a.name, b.name));
}

/** A name that is new adds the station, and one that was removed brings it back. */
export function findOrAddStation(tx: Tx, name: string): Promise<Station> {
  return tx.db
    .insertInto('stations')
    .values({ name })
    .onConflict((conflict) =>
      conflict.expression(sql`department_id, lower(name)`).doUpdateSet({ removedAt: null }),
    )
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export async function updateStation(
  tx: Tx,
  stationId: string,
  changes: Updateable<Stations>,
): Promise<void> {
  await tx.db.updateTable('stations').set(changes).where('id', '=', stationId).execute();
}

export async function countUpcomingShiftsAt(tx: Tx, stationId: string): Promise<number> {
  const { count } = await tx.db
    .selectFrom('shifts')
    .select(tx.db.fn.countAll<number>().as('count'))
    .where('stationId', '=', stationId)
    .where('cancelledAt', 'is', null)
    .where('endsAt', '>', tx.now)
    .executeTakeFirstOrThrow();
  return count;
}

/** Whoever adds a shift takes this lock, before any person's. False when the station was removed. */
export async function lockStation(tx: Tx, stationId: string): Promise<boolean> {
  const { rows } = await sql`
    select id from stations where id = ${stationId} and removed_at is null for no key update
  `.execute(tx.db);
  return rows.length > 0;
}
