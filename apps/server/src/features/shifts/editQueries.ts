import { sql } from 'kysely';

import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';
import type { WholeShift } from './wholeShifts';

/** The shifts that this one's pattern published for later days, and that have not started. */
export function listLaterShifts(tx: Tx, shiftId: string): Promise<{ id: string; day: string }[]> {
  return tx.db
    .selectFrom('publishedShifts as chosen')
    .innerJoin('publishedShifts as later', 'later.patternId', 'chosen.patternId')
    .innerJoin('shifts', 'shifts.id', 'later.shiftId')
    .select(['shifts.id', 'later.day'])
    .where('chosen.shiftId', '=', shiftId)
    .whereRef('later.day', '>', 'chosen.day')
    .where('shifts.cancelledAt', 'is', null)
    .where('shifts.startsAt', '>', tx.now)
    .orderBy('later.day')
    .execute();
}

export async function listClockedInSpotIds(tx: Tx, spots: SpotRow[]): Promise<string[]> {
  const clockIns = await tx.db
    .selectFrom('clockIns')
    .select('spotId')
    .where('spotId', '=', anyOf(spots.map(({ id }) => id)))
    .execute();
  return clockIns.map(({ spotId }) => spotId);
}

/** Saves each shift and its spots, new ones included. It changes no assignee. */
export async function updateShifts(
  tx: Tx,
  shifts: WholeShift[],
  newStationId: string | null,
): Promise<void> {
  await sql`
    update shifts
    set name = next.name, starts_at = next.start, ends_at = next."end",
      station_id = coalesce(${newStationId}, station_id)
    from json_to_recordset(${JSON.stringify(shifts.map(({ spots, ...shift }) => shift))})
      as next (id uuid, name text, start timestamptz, "end" timestamptz)
    where shifts.id = next.id and shifts.id = any(${shifts.map(({ id }) => id)})
  `.execute(tx.db);
  await sql`
    insert into spots (id, shift_id, seat_id, position, label, required_quals, required, starts_at, ends_at)
    select * from json_to_recordset(${JSON.stringify(shifts.flatMap(({ spots }) => spots))}) as spot (
      id uuid, "shiftId" uuid, "seatId" uuid, position integer, label text,
      "requiredQuals" text[], required boolean, start timestamptz, "end" timestamptz
    )
    on conflict (id) do update
    set label = excluded.label, required_quals = excluded.required_quals, required = excluded.required,
      starts_at = excluded.starts_at, ends_at = excluded.ends_at
  `.execute(tx.db);
}

export async function markCancelled(tx: Tx, shiftIds: string[]): Promise<void> {
  await tx.db
    .updateTable('shifts')
    .set({ cancelledAt: tx.now })
    .where('id', '=', anyOf(shiftIds))
    .execute();
}

/** Trades and help requests point to spots, so these move to a cancelled copy of their shift. */
export async function cancelSpots(tx: Tx, spots: SpotRow[]): Promise<void> {
  await sql`
    with originals as materialized (
      select *, gen_random_uuid() as copy_id
      from shifts where id = any(${spots.map(({ shiftId }) => shiftId)})
    ), copies as (
      insert into shifts (id, station_id, name, is_home_shift, starts_at, ends_at, cancelled_at)
      select copy_id, station_id, name, is_home_shift, starts_at, ends_at, ${tx.now} from originals
    )
    update spots set shift_id = originals.copy_id
    from originals
    where spots.shift_id = originals.id and spots.id = any(${spots.map(({ id }) => id)})
  `.execute(tx.db);
}
