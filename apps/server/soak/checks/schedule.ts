import type { Pool } from 'pg';

import { type Check, check } from './check';

/** Has the database note each spot at each commit, so that a fault that was later undone still shows. */
export async function recordSpots(pool: Pool): Promise<void> {
  await pool.query(`
    create table spot_states as select spots.*, statement_timestamp() as at from spots;
    alter table spot_states add number serial;
    create index on spot_states (seat_id, at);
    create index on spot_states (assignee_id, at);

    create function record_spot() returns trigger language plpgsql security definer as $$
    begin
      if tg_op = 'DELETE' then
        new := old;
        new.assignee_id := null;
      end if;
      insert into spot_states select new.*, statement_timestamp();
      return null;
    end $$;

    create constraint trigger records_spot after insert or update or delete on spots
    deferrable initially deferred for each row execute function record_spot();
  `);
}

// Worked out in SQL, apart from the server's own rules.
const EVERY_ASSIGNMENT = `
  with states as (
    select *, tstzrange(at, lead(at) over (partition by id order by number)) as lasted from spot_states
  ), assignments as (
    select states.*, tstzrange(starts_at, ends_at) as hours, account_id, active, qualifications, timezone
    from states
    join members on members.id = assignee_id
    join departments on departments.id = members.department_id
    where not isempty(lasted)
  ), clashes as (
    select one.number from assignments as one join assignments as other using (account_id)
    where one.id <> other.id and one.hours && other.hours and one.lasted && other.lasted
  )
  select
    id as spot, assignee_id as member, at,
    number not in (table clashes) as "isInOnePlace",
    active and required_quals <@ qualifications and not exists (
      select from certifications
      where member_id = assignee_id and qualification = any(required_quals)
        and expires_on < (ends_at at time zone timezone)::date
    ) as "isEligible"
  from assignments
`;

export async function checkSchedule(pool: Pool): Promise<Check[]> {
  const { rows } = await pool.query<{ isInOnePlace: boolean; isEligible: boolean }>(
    EVERY_ASSIGNMENT,
  );
  const { rows: statistics } = await pool.query<{ deadlocks: number }>(
    'select deadlocks::integer from pg_stat_database where datname = current_database()',
  );
  return [
    check('No assignment ever double-booked its member', rows, (row) => row.isInOnePlace),
    check('No assignment ever went to an ineligible member', rows, (row) => row.isEligible),
    check('PostgreSQL counted no deadlock', statistics, ({ deadlocks }) => deadlocks === 0),
  ];
}
