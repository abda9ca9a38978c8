import { sql } from 'kysely';

import type { Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';
import type { Work } from '../../jobs/sweep';

export async function listZones(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('departments').select('timezone').distinct().execute();
  return rows.map(({ timezone }) => timezone);
}

export async function listDepartmentsOwedRound(
  db: Db,
  mornings: { zone: string; date: string }[],
): Promise<Work[]> {
  const { rows } = await sql<Work>`
    select id as department_id, '{}'::uuid[] as ids
    from departments
    join json_to_recordset(${JSON.stringify(mornings)}) as morning (zone text, date date) on zone = timezone
    where enabled and not exists (
      select from morning_rounds where department_id = departments.id and day >= morning.date
    )
  `.execute(db);
  return rows;
}

/** False when the department has already had that day's round. */
export async function claimMorningRound(tx: Tx, day: string): Promise<boolean> {
  const { rows } = await sql`
    insert into morning_rounds (day) values (${day})
    on conflict (department_id) do update set day = excluded.day where morning_rounds.day < excluded.day
    returning day
  `.execute(tx.db);
  return rows.length > 0;
}

/** One trade a job, because each takes its own locks. */
export async function listStartedTrades(db: Db, now: Instant): Promise<Work[]> {
  const { rows } = await sql<Work>`
    select department_id, array[id] as ids
    from trades
    where state in ('offered', 'pending') and exists (
      select from spots where id in (trades.spot_id, trades.return_spot_id) and starts_at <= ${now}
    )
  `.execute(db);
  return rows;
}

/** Those whose flags can change from outside: they have one, or are booked in two departments at once. */
export async function listMembersToReview(db: Db, now: Instant): Promise<Work[]> {
  const { rows } = await sql<Work>`
    with twice as materialized (
      select here.id as here_id, there.id as there_id
      from members as here
      join members as there on there.account_id = here.account_id and there.id <> here.id
      where here.removed_at is null and there.removed_at is null
    )
    select department_id, array_agg(assignee_id) as ids from (
      select department_id, assignee_id from spots where flag is not null and ends_at > ${now}
      union
      select spots.department_id, spots.assignee_id
      from twice
      join spots on spots.assignee_id = here_id and spots.ends_at > ${now}
      join spots as other on other.assignee_id = there_id
        and tstzrange(other.starts_at, other.ends_at) && tstzrange(spots.starts_at, spots.ends_at)
    ) as doubtful
    group by department_id
  `.execute(db);
  return rows;
}

export async function deleteOlderThan(db: Db, time: Instant): Promise<void> {
  await db.deleteFrom('alerts').where('createdAt', '<', time).execute();
  await db.deleteFrom('helpRequests').where('endsAt', '<', time).execute();
  await db.deleteFrom('timeAway').where('lastDay', '<', time).execute();
}
