import { sql } from 'kysely';

import { type Hours, hoursOfDays, localDate } from '@rigseat/domain';
import type { ShiftCrews, ShiftIdentity } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { insertShifts } from '../shifts/queries';
import type { PlannedShift } from './planNewShifts';
import type { Step } from './step';

export type KnownShift = ShiftIdentity & { day: string; isCancelled: boolean };

/** The station's shifts on the step's days: as they were published, and as they stand now. */
export async function listKnownShifts(tx: Tx, { pattern, from, to }: Step): Promise<KnownShift[]> {
  const { timezone } = tx.department;
  const { start, end } = hoursOfDays(from, to, timezone);
  const { rows } = await sql<Omit<KnownShift, 'day'> & { day: string | null }>`
    select
      day, pattern_id, template_id, published.name, is_home_shift,
      published.starts_at as start, published.ends_at as "end", cancelled_at is not null as is_cancelled
    from published_shifts as published
    join shifts on shifts.id = shift_id
    where published.station_id = ${pattern.stationId} and day between ${from} and ${to}
    union all
    select null, null, null, name, is_home_shift, starts_at, ends_at, false
    from shifts
    where station_id = ${pattern.stationId} and starts_at >= ${start} and starts_at < ${end}
      and cancelled_at is null
  `.execute(tx.db);
  return rows.map((row) => ({ ...row, day: row.day ?? localDate(row.start, timezone) }));
}

/** The shifts whose open spots the step is to fill, each with the day for which it was published. */
export async function listShiftsToFill(tx: Tx, step: Step): Promise<Map<string, string>> {
  if (!step.fillOpenSpots) return new Map();
  const published = await tx.db
    .selectFrom('publishedShifts')
    .select(['shiftId', 'day'])
    .where('patternId', '=', step.pattern.id)
    .where('day', '>=', step.from)
    .where('day', '<=', step.to)
    .execute();
  return new Map(published.map(({ shiftId, day }) => [shiftId, day]));
}

export async function insertPublishedShifts(tx: Tx, shifts: PlannedShift[]): Promise<void> {
  await insertShifts(tx, shifts);
  await sql`
    insert into published_shifts
      (shift_id, pattern_id, template_id, station_id, day, name, starts_at, ends_at, crew_name)
    select * from json_to_recordset(${JSON.stringify(shifts.map(({ spots, ...shift }) => shift))}) as shift (
      id uuid, "patternId" uuid, "templateId" uuid, "stationId" uuid, day date, name text,
      start timestamptz, "end" timestamptz, "crewName" text
    )
  `.execute(tx.db);
}

/** The standing crew of each shift that starts within `hours` and has one. */
export function listShiftCrews(tx: Tx, hours: Hours): Promise<ShiftCrews['crews']> {
  return tx.db
    .selectFrom('publishedShifts')
    .innerJoin('shifts', 'shifts.id', 'shiftId')
    .select(['shiftId', 'crewName as name'])
    .where('shifts.startsAt', '>=', hours.start)
    .where('shifts.startsAt', '<', hours.end)
    .where('crewName', 'is not', null)
    .$narrowType<{ name: string }>()
    .execute();
}
