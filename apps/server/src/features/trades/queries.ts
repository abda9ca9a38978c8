import { type Insertable, type RawBuilder, sql } from 'kysely';

import {
  type Instant,
  notFound,
  type SpotSummary,
  type TradeEvent,
  type TradeState,
  type WantedSpot,
} from '@rigseat/domain';

import type { TradeEvents, Trades } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { SpotRow } from '../spots/queries';

type TradeSpot = SpotSummary & WantedSpot & { seatId: string; required: boolean };

export type TradeRow = {
  id: string;
  spotId: string;
  returnSpotId: string | null;
  fromMemberId: string;
  fromName: string;
  toMemberId: string | null;
  toName: string | null;
  isToOnePerson: boolean;
  /** As stored. `stateAt` gives the state that counts. */
  state: TradeState;
  declineReason: string | null;
  createdAt: Instant;
  spot: TradeSpot;
  returnSpot: TradeSpot | null;
  history: TradeEvent[];
};

const isLive = sql<boolean>`state in ('offered', 'pending')`;

// Not from scheduled_spots, because a trade can be read after its shift is cancelled.
function spotIn(column: string): RawBuilder<unknown> {
  return sql`(
    select to_json(spot) from (
      select
        spots.id, shift_id, seat_id, label, required, required_quals, assignee_id,
        as_instant(spots.starts_at) as start, as_instant(spots.ends_at) as "end",
        shifts.name as shift_name, is_home_shift, stations.name as station
      from spots
      join shifts on shifts.id = spots.shift_id
      join stations on stations.id = shifts.station_id
      where spots.id = ${sql.ref(column)}
    ) as spot
  )`;
}

async function listTrades(tx: Tx, condition: RawBuilder<unknown>): Promise<TradeRow[]> {
  const { rows } = await sql<TradeRow>`
    select
      id, spot_id, return_spot_id, from_member_id, to_member_id,
      is_to_one_person, state, decline_reason, created_at,
      (select display_name from members where id = trades.from_member_id) as from_name,
      (select display_name from members where id = trades.to_member_id) as to_name,
      ${spotIn('trades.spotId')} as spot,
      ${spotIn('trades.returnSpotId')} as return_spot,
      (
        select coalesce(json_agg(event), '[]') from (
          select step, as_instant(at) as at, display_name as actor_name, picker_id, reason
          from trade_events left join members on members.id = actor_id
          where trade_id = trades.id order by trade_events.id
        ) as event
      ) as history
    from trades where ${condition} order by id
  `.execute(tx.db);
  return rows;
}

export async function getTrade(tx: Tx, tradeId: string): Promise<TradeRow> {
  const [trade] = await listTrades(tx, sql`id = ${tradeId}`);
  if (!trade) throw new Refused(notFound('trade'));
  return trade;
}

export function listLiveTrades(tx: Tx, state: 'offered' | 'pending'): Promise<TradeRow[]> {
  return listTrades(tx, sql`${isLive} and state = ${state}`);
}

export async function listLiveTradesOn(tx: Tx, spotIds: string[]): Promise<TradeRow[]> {
  if (spotIds.length === 0) return [];
  return listTrades(
    tx,
    sql`${isLive} and (spot_id = any(${spotIds}) or return_spot_id = any(${spotIds}))`,
  );
}

/** The live trades that give these spots away. Most spots have none, and cost no look-up. */
export function listLiveOffersOf(tx: Tx, spots: SpotRow[]): Promise<TradeRow[]> {
  const spotIds = spots.filter((spot) => spot.hasLiveTrade).map(({ id }) => id);
  return listLiveTradesOn(tx, spotIds);
}

/** Offers that were made to the member, and their pick-ups that wait for approval. */
export function listLiveTradesTo(tx: Tx, memberId: string): Promise<TradeRow[]> {
  return listTrades(tx, sql`${isLive} and to_member_id = ${memberId}`);
}

/** Trades that the member gave, took or once picked up: those that are live or changed after `since`. */
export function listTradesOf(tx: Tx, memberId: string, since: Instant): Promise<TradeRow[]> {
  return listTrades(
    tx,
    sql`
      id = any(array(select trade_id from trade_events where picker_id = ${memberId}
        union select id from trades where from_member_id = ${memberId}))
      and (${isLive} or exists (select from trade_events where trade_id = trades.id and at > ${since}))
    `,
  );
}

export async function insertTrade(tx: Tx, trade: Insertable<Trades>): Promise<string> {
  const { id } = await tx.db
    .insertInto('trades')
    .values(trade)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** False when the trade is no longer live. */
export async function updateLiveTrade(tx: Tx, trade: TradeRow): Promise<boolean> {
  const { state, toMemberId, declineReason } = trade;
  const { numUpdatedRows } = await tx.db
    .updateTable('trades')
    .set({ state, toMemberId, declineReason })
    .where('id', '=', trade.id)
    .where(isLive)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function insertTradeEvent(tx: Tx, event: Insertable<TradeEvents>): void {
  tx.send(tx.db.insertInto('tradeEvents').values(event));
}
