import type { Selectable } from 'kysely';

import {
  addTime,
  DAY,
  type Hours,
  type Instant,
  LIMITS,
  notFound,
  type SpotSummary,
  type WantedSpot,
} from '@rigseat/domain';

import type { ScheduledSpots } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';

export type SpotRow = Selectable<ScheduledSpots> & {
  /** Only `getSpot` reads it. It spares the look for requests to close when the spot is filled. */
  hasNoHelpRequest?: boolean;
};

/** With a day for clock changes. It gives a search by time a second bound, for the index. */
export const LONGEST_SHIFT = (LIMITS.shiftDays + 1) * DAY;

/** Every change to who holds what starts here. Read afterwards, and lock no person after a spot. */
export function lockPeopleThenSpots(
  tx: Tx,
  memberIds: (string | null)[],
  spotIds: (string | null)[],
): void {
  tx.send('select lock_people_then_spots($1, $2)', [memberIds, spotIds]);
}

/** Enough to name a spot, and to judge who could take it. */
type BriefSpotRow = SpotSummary & WantedSpot & Pick<SpotRow, 'required' | 'endedAt'>;

const BRIEF_COLUMNS = `
  id, label, required_quals as "requiredQuals", required, start, "end", assignee_id as "assigneeId",
  ended_at as "endedAt", shift_id as "shiftId", shift_name as "shiftName", is_home_shift as "isHomeShift", station
`;
const ALL_COLUMNS = `
  ${BRIEF_COLUMNS}, seat_id as "seatId", position, shift_start as "shiftStart", shift_end as "shiftEnd",
  assignee_name as "assigneeName", signed_up_at as "signedUpAt", flag,
  clocked_in_at as "clockedInAt", has_report as "hasReport", has_live_trade as "hasLiveTrade"
`;

const ONE_SPOT = `
  select ${ALL_COLUMNS},
    not exists (select from help_requests where seat_id = spot.seat_id) as "hasNoHelpRequest"
  from scheduled_spots as spot where id = $1
`;

export async function getSpot(tx: Tx, spotId: string): Promise<SpotRow> {
  const [spot] = await tx.query<SpotRow>(ONE_SPOT, [spotId]);
  if (!spot) throw new Refused(notFound('spot'));
  return spot;
}

const spotsWhere = (condition: string, columns = ALL_COLUMNS): string => `
  select ${columns} from scheduled_spots where ${condition}
  order by shift_start, is_home_shift, station, shift_id, position, start
`;

export function listSpotsOfShifts(tx: Tx, shiftIds: string[]): Promise<SpotRow[]> {
  return tx.query(spotsWhere('shift_id = any($1)'), [shiftIds]);
}

/** For a query on `scheduled_spots` whose values start with `boundsOf(hours)`: the spot's shift overlaps them. */
export const IS_SHIFT_DURING = 'shift_end > $1 and shift_start < $2 and shift_start > $3';

export function boundsOf({ start, end }: Hours): Instant[] {
  return [start, end, addTime(start, -LONGEST_SHIFT)];
}

/** Every spot of the shifts that overlap `hours`. */
export function listSpotsDuring(tx: Tx, hours: Hours, station?: string): Promise<SpotRow[]> {
  return station
    ? tx.query(spotsWhere(`${IS_SHIFT_DURING} and station = $4`), [...boundsOf(hours), station])
    : tx.query(spotsWhere(IS_SHIFT_DURING), boundsOf(hours));
}

/** Of the shifts that overlap `hours`, the spots that someone holds. */
export function listHeldSpotsDuring(tx: Tx, hours: Hours): Promise<BriefSpotRow[]> {
  const isHeld = `${IS_SHIFT_DURING} and assignee_id is not null`;
  return tx.query(spotsWhere(isHeld, BRIEF_COLUMNS), boundsOf(hours));
}

/** Of the shifts that overlap `hours`, the spots that are flagged, or required and empty. */
export function listGapSpotsDuring(tx: Tx, hours: Hours): Promise<SpotRow[]> {
  const isGap = '(flag is not null or (required and assignee_id is null))';
  return tx.query(spotsWhere(`${IS_SHIFT_DURING} and ${isGap}`), boundsOf(hours));
}

/** The spots that these members hold and that have not ended. */
export function listSpotsHeldBy(tx: Tx, memberIds: string[]): Promise<SpotRow[]> {
  return tx.query(spotsWhere('assignee_id = any($1) and "end" > $2'), [memberIds, tx.now]);
}

type NewAssignee = { spotId: string; memberId: string | null; signedUpAt?: Instant | null };

export function updateAssignees(tx: Tx, assignees: NewAssignee[]): void {
  tx.send(
    `update spots set assignee_id = next."memberId", signed_up_at = next."signedUpAt", flag = null
    from json_to_recordset($1) as next ("spotId" uuid, "memberId" uuid, "signedUpAt" timestamptz)
    where spots.id = next."spotId" and spots.id = any($2)`,
    [JSON.stringify(assignees), assignees.map(({ spotId }) => spotId)],
  );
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
