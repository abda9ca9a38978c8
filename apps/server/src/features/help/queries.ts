import { type Insertable, type RawBuilder, sql } from 'kysely';

import { addTime, DAY, type Instant, type SpotSummary } from '@rigseat/domain';

import { anyOf } from '../../db/anyOf';
import type { HelpRequests } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { LONGEST_SHIFT, type SpotRow } from '../spots/queries';

const RECENT = 30 * DAY;

export type RequestRow = {
  id: string;
  officerName: string;
  recipientIds: string[];
  cantIds: string[];
  sentAt: Instant;
  filledAt: Instant | null;
};

/** The requests for any of a spot's hours, newest first. */
export function listRequestsFor(tx: Tx, spot: SpotRow): Promise<RequestRow[]> {
  return tx.db
    .selectFrom('helpRequests')
    .innerJoin('members', 'members.id', 'officerId')
    .select(['helpRequests.id', 'displayName as officerName'])
    .select(['recipientIds', 'cantIds', 'sentAt', 'filledAt'])
    .where('seatId', '=', spot.seatId)
    .where('startsAt', '<', spot.end)
    .where('endsAt', '>', spot.start)
    .orderBy('sentAt', 'desc')
    .execute();
}

export async function insertRequest(tx: Tx, request: Insertable<HelpRequests>): Promise<string> {
  const { id } = await tx.db
    .insertInto('helpRequests')
    .values(request)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function listRecipientIds(tx: Tx, requestId: string): Promise<string[]> {
  const request = await tx.db
    .selectFrom('helpRequests')
    .select('recipientIds')
    .where('id', '=', requestId)
    .executeTakeFirst();
  // A request goes with its seat, which an edit of the shift may have removed.
  return request?.recipientIds ?? [];
}

export async function addCant(tx: Tx, requestIds: string[], memberId: string): Promise<void> {
  await tx.db
    .updateTable('helpRequests')
    .set({ cantIds: sql`array_append(cant_ids, ${memberId})` })
    .where('id', '=', anyOf(requestIds))
    .where(sql<boolean>`${memberId} <> all(cant_ids)`)
    .execute();
}

type Contact = { id: string; displayName: string; phone: string | null; recentHours: number };

/** Fewest station hours in the last 30 days first. */
export async function listContacts(tx: Tx, memberIds: string[]): Promise<Contact[]> {
  const since = addTime(tx.now, -RECENT);
  const { rows } = await sql<Contact>`
    with home_shifts as (
      select id from shifts
      where is_home_shift and starts_at between ${addTime(since, -LONGEST_SHIFT)} and ${tx.now}
    )
    select id, display_name, phone, (
      select coalesce(round(extract(epoch from
        sum(least(spots.ends_at, ${tx.now}) - greatest(spots.starts_at, ${since}))
      ) / 3600, 1), 0)
      from spots
      where assignee_id = members.id and spots.starts_at < ${tx.now}
        and spots.ends_at > ${since} and spots.ends_at < ${addTime(tx.now, LONGEST_SHIFT)}
        and shift_id not in (select id from home_shifts)
    ) as recent_hours
    from members
    where id = any(${memberIds})
    order by recent_hours, display_name, id
  `.execute(tx.db);
  return rows;
}

type FilledRequest = SpotSummary & {
  officerId: string;
  isOfficersOwnDoing: boolean;
  names: string[];
};

/** Closes the requests on these spots' seats whose hours are now all taken. */
export async function closeFilledRequests(tx: Tx, spotIds: string[]): Promise<FilledRequest[]> {
  const isPartOfRequest = sql`
    part.shift_id = seat.shift_id and part.seat_id = seat.seat_id
    and part.starts_at < request.ends_at and part.ends_at > greatest(request.starts_at, ${tx.now})
  `;
  const { rows } = await sql<FilledRequest>`
    update help_requests as request set filled_at = ${tx.now}
    from scheduled_spots as seat
    where seat.id = any(${spotIds}) and request.seat_id = seat.seat_id and filled_at is null
      and not exists (select from spots as part where ${isPartOfRequest} and part.assignee_id is null)
    returning
      seat.id, shift_id, shift_name, station, is_home_shift, label, officer_id,
      request.starts_at as start, request.ends_at as "end",
      ${isCaller('officerId')} as is_officers_own_doing,
      array(
        select display_name from spots as part join members on members.id = part.assignee_id
        where ${isPartOfRequest} group by members.id order by min(part.starts_at)
      ) as names
  `.execute(tx.db);
  return rows;
}

type Withdrawal = SpotSummary & { officerId: string; assigneeName: string };

/** The officers whose help requests were filled by those of these spots that the caller holds. */
export async function listWithdrawals(tx: Tx, spotIds: string[]): Promise<Withdrawal[]> {
  const { rows } = await sql<Withdrawal>`
    select distinct spot.*, officer_id
    from scheduled_spots as spot
    join help_requests as request on request.seat_id = spot.seat_id
    where spot.id = any(${spotIds}) and filled_at is not null
      and request.starts_at < spot."end" and request.ends_at > spot.start
      and assignee_id <> officer_id and ${isCaller('assigneeId')}
  `.execute(tx.db);
  return rows;
}

function isCaller(memberColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from members
    where id = ${sql.ref(memberColumn)} and account_id::text = current_setting('rigseat.account_id')
  )`;
}
