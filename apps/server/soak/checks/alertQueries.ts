import type { Pool } from 'pg';

export type RaisedAlert = {
  id: string;
  noticeId: string;
  type: string;
  memberId: string;
  /** False where it may have been out of date when its turn came, so that dropping it was right. */
  stayedTrue: boolean;
};

/** Has the database note each commit that raises an alert about a seat, or that can make one untrue. */
export async function recordSeatEvents(pool: Pool): Promise<void> {
  await pool.query(`
    create table seat_events (source name, row_id uuid, seat_id uuid, at timestamptz);
    create index on seat_events (seat_id, at);

    create function record_seat_event() returns trigger language plpgsql security definer as $$
    begin
      insert into seat_events
      select tg_table_name, new.id, seat_id, statement_timestamp() from spots where id = new.spot_id;
      return null;
    end $$;

    create constraint trigger records_seat_event after insert on alerts
    deferrable initially deferred for each row execute function record_seat_event();
    create constraint trigger records_seat_event after update on trades
    deferrable initially deferred for each row execute function record_seat_event();
  `);
}

// One that asks or reminds is surely true until another commit changes its seat, moves a trade of
// that seat, or gives its member a spot in the same hours. A help request counts from when it was sent:
// on a large roster, its spot may be taken and joined to another part before its alerts are added.
const EVERY_ALERT = `
  select
    alerts.id, coalesce(event_key, alerts.id::text) as "noticeId", type, member_id as "memberId", created_at,
    type not in ('reminder', 'openSpot', 'helpRequest') or not exists (
      select from (
        select at from spot_states where seat_id = about.seat_id
        union all
        select at from seat_events where seat_id = about.seat_id and source = 'trades'
        union all
        select at from spot_states as held join members as same on same.id = held.assignee_id
        where same.account_id = members.account_id
          and held.starts_at < shifts.ends_at and held.ends_at > shifts.starts_at
      ) as change
      where change.at >= coalesce(request.sent_at, alerts.created_at) and change.at is distinct from raised.at
    ) as "stayedTrue"
  from alerts
  join members on members.id = member_id
  left join shifts on shifts.id = shift_id
  left join help_requests as request on request.id = help_request_id
  left join seat_events as raised on raised.row_id = alerts.id
  cross join lateral (select coalesce(request.seat_id, raised.seat_id) as seat_id) as about
`;

export async function listAlerts(pool: Pool): Promise<RaisedAlert[]> {
  await pool.query('analyze');
  return (await pool.query(EVERY_ALERT)).rows;
}

/** The held spots whose reminder has fallen due. A part that continues its member's last has none. */
export async function listDueReminders(pool: Pool): Promise<{ wasRaised: boolean }[]> {
  const { rows } = await pool.query(`
    select id as spot, exists (
      select from alerts
      where type = 'reminder' and member_id = assignee_id and shift_id = spots.shift_id
    ) as "wasRaised"
    from spots
    where assignee_id is not null and starts_at between now() and now() + interval '11 hours'
      and (seat_id, assignee_id, starts_at) not in (
        select seat_id, assignee_id, ends_at from spots where assignee_id is not null
      )
  `);
  return rows;
}

export async function listHelpRequests(
  pool: Pool,
): Promise<{ recipients: number; alerts: number }[]> {
  const { rows } = await pool.query(`
    select request.id, cardinality(recipient_ids) as recipients, count(alerts.id)::integer as alerts
    from help_requests as request left join alerts on alerts.help_request_id = request.id
    group by request.id
  `);
  return rows;
}

export async function countWaitingDeliveries(pool: Pool): Promise<number> {
  const { rows } = await pool.query(`
    select count(*)::integer from (
      select from graphile_worker.jobs
      where task_identifier in ('alertHelpers', 'alertOpenSpots', 'mailAlerts', 'pushAlerts')
      union all
      select from outbox
    ) as waiting
  `);
  return rows[0].count;
}
