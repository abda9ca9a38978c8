import { sql } from 'kysely';

import type { Hours, TradeState } from '@rigseat/domain';
import type { ReportFilter, TradesRow } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import type { Rows } from './listing';
import {
  asMoment,
  everySpot,
  hoursOf,
  matchesSearch,
  rowsOf,
  spotHours,
  type Sql,
  startsDuring,
} from './queries';

/** What `stateAt` needs. */
type StoredState = { state: TradeState; spot: Hours; returnSpot: Hours | null };
export type StoredTrade = Omit<TradesRow, 'state'> & StoredState;

const storedState = sql`
  state,
  json_build_object('start', as_instant(start), 'end', as_instant("end")) as spot,
  case when back.starts_at is not null then
    json_build_object('start', as_instant(back.starts_at), 'end', as_instant(back.ends_at))
  end as return_spot
`;

function tradesIn(tx: Tx, filter: ReportFilter): Sql {
  return sql`
    ${everySpot} as offered
    join trades on trades.spot_id = offered.id
    join members as giver on giver.id = from_member_id
    left join members as taker on taker.id = to_member_id
    left join spots as back on back.id = return_spot_id
    where ${startsDuring(hoursOf(tx, filter))}
      and ${matchesSearch(filter, sql`station, shift_name, offered.label, giver.display_name, taker.display_name`)}
  `;
}

export async function countTrades(
  tx: Tx,
  filter: ReportFilter,
): Promise<(StoredState & { count: number })[]> {
  const { rows } = await sql<StoredState & { count: number }>`
    select ${storedState}, count(*) from ${tradesIn(tx, filter)}
    group by state, start, "end", back.starts_at, back.ends_at
  `.execute(tx.db);
  return rows;
}

export function storedTrades(tx: Tx, filter: ReportFilter): Rows<StoredTrade> {
  const newestFirst = sql`
    select
      ${asMoment(tx, sql`start`)} as start, station, shift_name, offered.label,
      round((${spotHours})::numeric, 2) as hours,
      giver.display_name as giver, taker.display_name as taker,
      ${asMoment(tx, sql`back.starts_at`)} as return_start,
      ${storedState},
      (
        select case step
          when 'approved' then 'Approved by ' || (select display_name from members where id = actor_id)
          when 'declined' then 'Declined: ' || reason
          when 'turnedDown' then 'Turned down'
          else reason
        end
        from trade_events where trade_id = trades.id order by at desc, id desc limit 1
      ) as outcome
    from ${tradesIn(tx, filter)}
    order by offered.start desc, trades.created_at desc, trades.id
  `;
  return rowsOf(tx, newestFirst);
}
