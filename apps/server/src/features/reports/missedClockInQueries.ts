import { sql } from 'kysely';

import type { MissedClockInsRow, MissedClockInsTotals, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { roundHours, sumOf } from './figures';
import type { Listing } from './listing';
import { asMoment, hoursOf, matchesSearch, rowsOf, spotHours, startsDuring } from './queries';

type MemberTotal = { name: string; missed: number; hours: number };

/** A member may clock in until the spot ends, and need not for a Home Shift. */
export async function listMissedClockIns(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<MissedClockInsRow, MissedClockInsTotals>> {
  const missedSpots = sql`
    scheduled_spots as spot
    where assignee_id is not null and clocked_in_at is null and "end" <= ${tx.now} and not is_home_shift
      and ${startsDuring(hoursOf(tx, filter))}
      and ${matchesSearch(filter, sql`station, shift_name, label, assignee_name`)}
  `;
  const { rows: members } = await sql<MemberTotal>`
    select assignee_name as name, count(*) as missed, sum(${spotHours}) as hours
    from ${missedSpots}
    group by assignee_id, assignee_name order by missed desc, assignee_name
  `.execute(tx.db);
  const newestFirst = sql`
    select
      ${asMoment(tx, sql`start`)} as start, station, shift_name, label, assignee_name as member,
      round((${spotHours})::numeric, 2) as hours
    from ${missedSpots}
    order by spot.start desc, station, position, id
  `;

  return {
    totals: {
      hours: roundHours(sumOf(members, 'hours')),
      members: members.map(({ name, missed }) => ({ name, missed })),
    },
    rowCount: sumOf(members, 'missed'),
    rows: rowsOf(tx, newestFirst),
  };
}
