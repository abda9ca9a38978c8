import { sql } from 'kysely';

import { addTime, type Hours, hoursOfMonth, monthOf, REPORT_TIME, spanOf } from '@rigseat/domain';
import type { HoursRow, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { LONGEST_SHIFT } from '../spots/queries';
import { hoursOf, matchesSearch, spotHours, type Sql, startsDuring } from './queries';

export type MemberHours = Omit<HoursRow, 'shortHours' | 'shortMonths'> & {
  id: string;
  firstMonth: string | null;
};
export type MonthTotal = { month: string; memberId: string | null; hours: number };

/** Everyone on the roster, and those who were removed but have hours in these days. */
export async function listMemberHours(tx: Tx, filter: ReportFilter): Promise<MemberHours[]> {
  const hours = hoursOf(tx, filter);
  const { rows } = await sql<MemberHours>`
    with scheduled as (
      select
        assignee_id as id,
        sum(${spotHours}) filter (where not is_home_shift) as station_hours,
        sum(${spotHours}) filter (where is_home_shift) as home_hours
      from scheduled_spots where ${startsDuring(hours)}
      group by assignee_id
    ), worked as (${workedHours(tx, hours)})
    select
      id,
      display_name as member,
      to_char(added_at at time zone ${tx.department.timezone}, 'YYYY-MM') as first_month,
      case when removed_at is not null then 'Removed' when active then 'Active' else 'Inactive' end as status,
      coalesce(station_hours, 0) as scheduled_hours,
      coalesce(worked.hours, 0) as worked_hours,
      coalesce(home_hours, 0) as home_hours
    from members left join scheduled using (id) left join worked using (id)
    where (removed_at is null or scheduled.id is not null) and ${matchesSearch(filter, sql`display_name`)}
    order by lower(display_name), id
  `.execute(tx.db);
  return rows;
}

/**
 * Minutes that two of a member's spots share count for the one that they clocked in to first.
 * That one may start outside `hours`, so the spots on both sides are read too.
 */
function workedHours(tx: Tx, hours: Hours): Sql {
  const reach = LONGEST_SHIFT + REPORT_TIME;
  const around = { start: addTime(hours.start, -reach), end: addTime(hours.end, reach) };
  return sql`
    with duty as (
      select assignee_id, start, clocked_in_at, coalesce(ended_at, least("end", ${tx.now})) as left_at
      from scheduled_spots
      where clocked_in_at is not null and not is_home_shift and ${startsDuring(around)}
    ), counted as (
      select *, greatest(clocked_in_at, max(left_at) over earlier) as counted_from
      from duty
      window earlier as (
        partition by assignee_id order by clocked_in_at, start
        rows between unbounded preceding and 1 preceding
      )
    )
    select assignee_id as id, sum(date_part('epoch', left_at - counted_from)) / 3600 as hours
    from counted
    where start >= ${hours.start} and start < ${hours.end} and counted_from < left_at
    group by assignee_id
  `;
}

/** Scheduled station hours in the whole of each month that the days touch. Open spots have no member. */
export async function listMonthTotals(tx: Tx, { from, to }: ReportFilter): Promise<MonthTotal[]> {
  const { timezone } = tx.department;
  const months = spanOf(hoursOfMonth(monthOf(from), timezone), hoursOfMonth(monthOf(to), timezone));
  const { rows } = await sql<MonthTotal>`
    select
      to_char(start at time zone ${timezone}, 'YYYY-MM') as month,
      assignee_id as member_id,
      sum(${spotHours}) as hours
    from scheduled_spots where not is_home_shift and ${startsDuring(months)}
    group by month, assignee_id
    order by month
  `.execute(tx.db);
  return rows;
}
