import { sql } from 'kysely';
import { v7 as orderedId } from 'uuid';

import type { Hours, Spot } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

type NewSpot = Pick<Spot, 'label' | 'requiredQuals' | 'required'> & { assigneeId?: string | null };

export type NewShift = Hours & {
  id: string;
  stationId: string;
  name: string;
  isHomeShift: boolean;
  spots: NewSpot[];
};

/** The caller has locked any assignees and checked that they are eligible. */
export async function insertShifts(tx: Tx, shifts: NewShift[]): Promise<void> {
  const shiftRows = shifts.map(({ spots, ...shift }) => shift);
  // Ids in order keep a month's spots together in the indexes, and compress better on the wire.
  const spotRows = shifts.flatMap(({ id: shiftId, start, end, spots }) =>
    spots.map((spot, position) => ({ ...spot, id: orderedId(), shiftId, position, start, end })),
  );

  await sql`
    insert into shifts (id, station_id, name, is_home_shift, starts_at, ends_at)
    select * from json_to_recordset(${JSON.stringify(shiftRows)}) as shift (
      id uuid, "stationId" uuid, name text, "isHomeShift" boolean, start timestamptz, "end" timestamptz
    )
  `.execute(tx.db);
  await sql`
    insert into spots (seat_id, id, shift_id, position, label, required_quals, required, assignee_id, starts_at, ends_at)
    select id, * from json_to_recordset(${JSON.stringify(spotRows)}) as spot (
      id uuid, "shiftId" uuid, position integer, label text, "requiredQuals" text[],
      required boolean, "assigneeId" uuid, start timestamptz, "end" timestamptz
    )
  `.execute(tx.db);
}
