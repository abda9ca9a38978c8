import { sql } from 'kysely';

import type { ReportFilter, ShiftReportsRow, ShiftReportsTotals } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { sumOf } from './figures';
import type { Listing } from './listing';
import { asMoment, everySpot, hoursOf, matchesSearch, rowsOf, startsDuring } from './queries';

type StationTotal = { name: string; reports: number; calls: number; equipmentIssues: number };

export async function listShiftReports(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<ShiftReportsRow, ShiftReportsTotals>> {
  const filed = sql`
    ${everySpot} as spot
    join shift_reports as report on report.spot_id = spot.id
    join members on members.id = report.member_id
    left join clock_ins using (spot_id, member_id)
    where ${startsDuring(hoursOf(tx, filter))}
      and ${filter.only === 'equipment' ? sql`equipment_issue` : sql`true`}
      and ${matchesSearch(filter, sql`station, shift_name, label, display_name, notes`)}
  `;
  const { rows: stations } = await sql<StationTotal>`
    select
      station as name, count(*) as reports, sum(call_count) as calls,
      count(*) filter (where equipment_issue) as equipment_issues
    from ${filed}
    group by station order by calls desc, station
  `.execute(tx.db);
  const newestFirst = sql`
    select
      ${asMoment(tx, sql`start`)} as start, station, shift_name, label, display_name as member,
      ${asMoment(tx, sql`coalesce(corrected_end_at, end_at)`)} as ended_at,
      call_count as calls, equipment_issue, notes
    from ${filed}
    order by spot.start desc, station, position, report.id
  `;

  return {
    totals: {
      calls: sumOf(stations, 'calls'),
      equipmentIssues: sumOf(stations, 'equipmentIssues'),
      stations: stations.map(({ name, calls }) => ({ name, calls })),
    },
    rowCount: sumOf(stations, 'reports'),
    rows: rowsOf(tx, newestFirst),
  };
}
