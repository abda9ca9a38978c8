import { type RawBuilder, sql } from 'kysely';

import { addTime, type Hours, hoursOfDays } from '@rigseat/domain';
import type { ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { LONGEST_SHIFT } from '../spots/queries';
import type { Rows } from './listing';

export type Sql = RawBuilder<unknown>;

const BATCH_SIZE = 1000;

export const spotHours = sql`date_part('epoch', "end" - start) / 3600`;

/** With the columns of `scheduled_spots`, but cancelled shifts too: their trades and reports stay. */
export const everySpot = sql`(
  select
    spots.id, position, label, spots.starts_at as start, spots.ends_at as "end",
    shifts.name as shift_name, shifts.starts_at as shift_start, stations.name as station
  from spots
  join shifts on shifts.id = spots.shift_id
  join stations on stations.id = shifts.station_id
)`;

export function hoursOf(tx: Tx, { from, to }: ReportFilter): Hours {
  return hoursOfDays(from, to, tx.department.timezone);
}

/** A spot belongs to the day on which it starts. The bounds on its shift let the index be used. */
export function startsDuring({ start, end }: Hours): Sql {
  return sql`
    start >= ${start} and start < ${end}
    and shift_start > ${addTime(start, -LONGEST_SHIFT)} and shift_start < ${end}
  `;
}

export function matchesSearch({ search }: ReportFilter, columns: Sql): Sql {
  return search ? sql`strpos(lower(concat_ws(' ', ${columns})), lower(${search})) > 0` : sql`true`;
}

/** In SQL, because luxon takes seconds over a year of rows. */
export function asMoment(tx: Tx, instant: Sql): Sql {
  return sql`to_char(${instant} at time zone ${tx.department.timezone}, 'YYYY-MM-DD HH24:MI')`;
}

/** The query's order must leave no ties, or a row could show on two pages. */
export function rowsOf<Row>(tx: Tx, query: Sql): Rows<Row> {
  return {
    read: async (offset, count) =>
      (await sql<Row>`${query} limit ${count} offset ${offset}`.execute(tx.db)).rows,

    async *inBatches() {
      await sql`declare report_rows no scroll cursor for ${query}`.execute(tx.db);
      const fetchBatch = sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from report_rows`;
      for (;;) {
        const { rows } = await fetchBatch.execute(tx.db);
        yield rows;
        if (rows.length < BATCH_SIZE) return;
      }
    },
  };
}

/** Held until the transaction ends. False while another of the department's transactions holds it. */
export async function claimLargeDownload(tx: Tx): Promise<boolean> {
  const { rows } = await sql`
    select where pg_try_advisory_xact_lock(hashtext('download'), hashtext(${tx.department.id}))
  `.execute(tx.db);
  return rows.length > 0;
}
