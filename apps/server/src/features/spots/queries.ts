import { type RawBuilder, type Selectable, sql } from 'kysely';

import { addTime, DAY, type Hours, type Instant, LIMITS, notFound } from '@rigseat/domain';

import { anyOf } from '../../db/anyOf';
import type { ScheduledSpots } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';

export type SpotRow = Selectable<ScheduledSpots>;

/** With a day for clock changes. It gives a search by time a second bound, for the index. */
export const LONGEST_SHIFT = (LIMITS.shiftDays + 1) * DAY;

/** Every change to who holds what starts here. Read afterwards, and lock no person after a spot. */
export function lockPeopleThenSpots(
  tx: Tx,
  memberIds: (string | null)[],
  spotIds: (string | null)[],
): void {
  tx.send(sql`select lock_people_then_spots(${memberIds}, ${spotIds})`);
}

function selectSpots(tx: Tx) {
  return tx.db
    .selectFrom('scheduledSpots')
    .selectAll()
    .orderBy(sql`shift_start, is_home_shift, station, shift_id, position, start`);
}

export async function getSpot(tx: Tx, spotId: string): Promise<SpotRow> {
  const spot = await selectSpots(tx).where('id', '=', spotId).executeTakeFirst();
  if (!spot) throw new Refused(notFound('spot'));
  return spot;
}

export function listSpotsOfShifts(tx: Tx, shiftIds: string[]): Promise<SpotRow[]> {
  return selectSpots(tx).where('shiftId', '=', anyOf(shiftIds)).execute();
}

/** For a query on `scheduled_spots`: the spot's shift overlaps these hours. */
export function isShiftDuring({ start, end }: Hours): RawBuilder<boolean> {
  const earliestStart = addTime(start, -LONGEST_SHIFT);
  return sql`shift_start > ${earliestStart} and shift_start < ${end} and shift_end > ${start}`;
}

/** Every spot of the shifts that overlap `hours`. */
export function listSpotsDuring(tx: Tx, hours: Hours, station?: string): Promise<SpotRow[]> {
  const during = selectSpots(tx).where(isShiftDuring(hours));
  return (station ? during.where('station', '=', station) : during).execute();
}

/** Of the shifts that overlap `hours`, the spots that are flagged, or required and empty. */
export function listGapSpotsDuring(tx: Tx, hours: Hours): Promise<SpotRow[]> {
  return selectSpots(tx)
    .where(isShiftDuring(hours))
    .where(sql<boolean>`(flag is not null or (required and assignee_id is null))`)
    .execute();
}

/** The spots that these members hold and that have not ended. */
export function listSpotsHeldBy(tx: Tx, memberIds: string[]): Promise<SpotRow[]> {
  return selectSpots(tx)
    .where('assigneeId', '=', anyOf(memberIds))
    .where('end', '>', tx.now)
    .execute();
}

type NewAssignee = { spotId: string; memberId: string | null; signedUpAt: Instant | null };

export function updateAssignees(tx: Tx, assignees: NewAssignee[]): void {
  tx.send(sql`
    update spots set assignee_id = next."memberId", signed_up_at = next."signedUpAt", flag = null
    from json_to_recordset(${JSON.stringify(assignees)})
      as next ("spotId" uuid, "memberId" uuid, "signedUpAt" timestamptz)
    where spots.id = next."spotId" and spots.id = any(${assignees.map(({ spotId }) => spotId)})
  `);
}

function selectSpotsOf(tx: Tx, memberId: string) {
  return tx.db.selectFrom('scheduledSpots').selectAll().where('assigneeId', '=', memberId);
}

export function listSpotsEndingAfter(tx: Tx, memberId: string, time: Instant): Promise<SpotRow[]> {
  return selectSpotsOf(tx, memberId).where('end', '>', time).orderBy('end').execute();
}

export function listSpotsEndedBy(
  tx: Tx,
  memberId: string,
  time: Instant,
  limit: number,
): Promise<SpotRow[]> {
  return selectSpotsOf(tx, memberId)
    .where('end', '<=', time)
    .orderBy('end', 'desc')
    .limit(limit)
    .execute();
}
