// Columns for a query on `alerts`, which say where an alert's help request stands now.
import { type RawBuilder, sql } from 'kysely';

import type { Alert, Instant } from '@rigseat/domain';

const requestedParts = sql`
  help_requests as request
  join spots as seat on seat.id = request.seat_id
  join shifts on shifts.id = seat.shift_id and shifts.cancelled_at is null
  join spots as part on part.shift_id = seat.shift_id and part.seat_id = seat.id
  where request.id = alerts.help_request_id
    and part.starts_at < request.ends_at and part.ends_at > request.starts_at
`;

function isStillWanted(now: Instant): RawBuilder<boolean> {
  return sql`request.filled_at is null and part.assignee_id is null and part.ends_at > ${now}`;
}

/** Once someone takes some of the hours, the rest is no longer the spot that the alert named. */
export function wantedSpotIds(now: Instant): RawBuilder<string[]> {
  return sql`array(select part.id from ${requestedParts} and ${isStillWanted(now)} order by part.starts_at)`;
}

export function helpStanding(now: Instant): RawBuilder<Alert['help']> {
  return sql`case when alerts.help_request_id is not null then (
    select case
      when bool_or(part.assignee_id = alerts.member_id) then 'yours'
      when bool_or(${isStillWanted(now)}) is not true then 'closed'
      when bool_or(alerts.member_id = any(request.cant_ids)) then 'saidCant'
      else 'open'
    end
    from ${requestedParts}
  ) end`;
}
