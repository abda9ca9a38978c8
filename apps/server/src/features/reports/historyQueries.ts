import { sql } from 'kysely';

import type { HistoryRow, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import type { Listing } from './listing';
import { asMoment, hoursOf, matchesSearch, rowsOf } from './queries';

export async function listHistory(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<HistoryRow, null>> {
  const { start, end } = hoursOf(tx, filter);
  const actor = sql`coalesce(display_name, 'Rigseat')`;
  const changes = sql`
    history left join members on members.id = actor_id
    where at >= ${start} and at < ${end} and ${matchesSearch(filter, sql`${actor}, summary, reason`)}
  `;
  const counted = await sql<{ count: number }>`select count(*) from ${changes}`.execute(tx.db);
  const newestFirst = sql`
    select ${asMoment(tx, sql`history.at`)} as at, ${actor} as actor, summary, reason
    from ${changes}
    order by history.at desc, history.id desc
  `;
  return { totals: null, rowCount: counted.rows[0]?.count ?? 0, rows: rowsOf(tx, newestFirst) };
}
