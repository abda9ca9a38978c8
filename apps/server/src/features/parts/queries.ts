import { sql } from 'kysely';

import type { Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';

export type Seat = Pick<SpotRow, 'shiftId' | 'seatId'>;
export type PartRow = SpotRow & { hasClockIn: boolean; isTradedOrAskedFor: boolean };

export function listParts(tx: Tx, seat: Seat): Promise<PartRow[]> {
  const hasClockIn = sql<boolean>`exists (select from clock_ins where spot_id = part.id)`;
  const isTradedOrAskedFor = sql<boolean>`
    exists (select from trades where state <> 'cancelled' and part.id in (spot_id, return_spot_id))
    or exists (
      select from help_requests
      where seat_id = part.seat_id and starts_at = part.start and ends_at = part."end" and filled_at is null
    )
  `;
  return tx.db
    .selectFrom('scheduledSpots as part')
    .selectAll()
    .select([hasClockIn.as('hasClockIn'), isTradedOrAskedFor.as('isTradedOrAskedFor')])
    .where('shiftId', '=', seat.shiftId)
    .where('seatId', '=', seat.seatId)
    .orderBy('start')
    .execute();
}

export async function setSpotHours(tx: Tx, spotId: string, hours: Hours): Promise<void> {
  await tx.db
    .updateTable('spots')
    .set({ startsAt: hours.start, endsAt: hours.end })
    .where('id', '=', spotId)
    .execute();
}

export async function insertPart(tx: Tx, like: SpotRow, hours: Hours): Promise<SpotRow> {
  const {
    shiftId,
    seatId,
    position,
    label,
    requiredQuals,
    required,
    assigneeId,
    signedUpAt,
    flag,
  } = like;
  const seat = { shiftId, seatId, position, label, requiredQuals, required };
  const { id } = await tx.db
    .insertInto('spots')
    .values({ ...seat, assigneeId, signedUpAt, flag, startsAt: hours.start, endsAt: hours.end })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...like, ...hours, id, clockedInAt: null, endedAt: null, hasReport: false };
}

/** Its cancelled trades pass to the part that takes over its hours. */
export async function deletePart(tx: Tx, partId: string, heirId: string): Promise<void> {
  await tx.db.updateTable('trades').set({ spotId: heirId }).where('spotId', '=', partId).execute();
  await tx.db
    .updateTable('trades')
    .set({ returnSpotId: heirId })
    .where('returnSpotId', '=', partId)
    .execute();
  await tx.db.deleteFrom('spots').where('id', '=', partId).execute();
}
