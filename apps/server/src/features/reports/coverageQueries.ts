import { sql } from 'kysely';

import type { ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { hoursOf, matchesSearch, spotHours, startsDuring } from './queries';

/** The hours of the station spots that share a station, a weekday and their needs. */
export type SpotTotal = {
  station: string;
  /** Monday is 1. */
  weekday: number;
  requiredQuals: string[];
  filledHours: number;
  openHours: number;
  ineligibleHours: number;
  optionalHours: number;
};

export async function listSpotTotals(tx: Tx, filter: ReportFilter): Promise<SpotTotal[]> {
  const { rows } = await sql<SpotTotal>`
    select
      station,
      date_part('isodow', start at time zone ${tx.department.timezone}) as weekday,
      required_quals,
      coalesce(sum(${spotHours}) filter (where required and assignee_id is not null and flag is null), 0) as filled_hours,
      coalesce(sum(${spotHours}) filter (where required and assignee_id is null), 0) as open_hours,
      coalesce(sum(${spotHours}) filter (where required and flag is not null), 0) as ineligible_hours,
      coalesce(sum(${spotHours}) filter (where not required and assignee_id is not null), 0) as optional_hours
    from scheduled_spots
    where not is_home_shift and ${startsDuring(hoursOf(tx, filter))}
      and ${matchesSearch(filter, sql`station, shift_name, label`)}
    group by station, weekday, required_quals
  `.execute(tx.db);
  return rows;
}
