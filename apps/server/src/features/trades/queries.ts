import { type Insertable, sql } from 'kysely';

import {
  type Instant,
  notFound,
  type SpotSummary,
  type TradeEvent,
  type TradeState,
  type TradeStep,
  type WantedSpot,
} from '@rigseat/domain';

import type { Trades } from '../../db/tables';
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

const IS_LIVE = "state in ('offered', 'pending')";

// Not from scheduled_spots, because a trade can be read after its shift is cancelled.
const spotIn = (column: string): string => `(
  select to_json(spot) from (
    select
      spots.id, shift_id as "shiftId", seat_id as "seatId", label, required,
      required_quals as "requiredQuals", assignee_id as "assigneeId",
      as_instant(spots.starts_at) as start, as_instant(spots.ends_at) as "end",
      shifts.name as "shiftName", is_home_shift as "isHomeShift", stations.name as station
    from spots
    join shifts on shifts.id = spots.shift_id
    join stations on stations.id = shifts.station_id
    where spots.id = ${column}
  ) as spot
)`;

const tradesWhere = (condition: string): string => `
  select
    id, spot_id as "spotId", return_spot_id as "returnSpotId",
    from_member_id as "fromMemberId", to_member_id as "toMemberId", is_to_one_person as "isToOnePerson",
    state, decline_reason as "declineReason", created_at as "createdAt",
    (select display_name from members where id = trades.from_member_id) as "fromName",
    (select display_name from members where id = trades.to_member_id) as "toName",
    ${spotIn('trades.spot_id')} as spot,
    ${spotIn('trades.return_spot_id')} as "returnSpot",
    (
      select coalesce(json_agg(event), '[]') from (
        select step, as_instant(at) as at, display_name as "actorName", picker_id as "pickerId", reason
        from trade_events left join members on members.id = actor_id
        where trade_id = trades.id order by trade_events.id
      ) as event
    ) as history
  from trades where ${condition} order by id
`;

/** `lockPeopleThenSpots` for a trade's giver, a picker and its spots. */
export function lockPartiesAndSpots(tx: Tx, tradeId: string, pickerId: string | null): void {
  tx.send(
    `select lock_people_then_spots(array[from_member_id, $2], array[spot_id, return_spot_id])
    from trades where id = $1`,
    [tradeId, pickerId],
  );
}

export async function getTrade(tx: Tx, tradeId: string): Promise<TradeRow> {
  const [trade] = await tx.query<TradeRow>(tradesWhere('id = $1'), [tradeId]);
  if (!trade) throw new Refused(notFound('trade'));
  return trade;
}

export function listLiveTrades(tx: Tx, state: 'offered' | 'pending'): Promise<TradeRow[]> {
  return tx.query(tradesWhere(`${IS_LIVE} and state = $1`), [state]);
}

export async function listLiveTradesOn(tx: Tx, spotIds: string[]): Promise<TradeRow[]> {
  if (spotIds.length === 0) return [];
  const isOnThem = '(spot_id = any($1) or return_spot_id = any($1))';
  return tx.query(tradesWhere(`${IS_LIVE} and ${isOnThem}`), [spotIds]);
}

/** The live trades that give these spots away. Most spots have none, and cost no look-up. */
export function listLiveOffersOf(tx: Tx, spots: SpotRow[]): Promise<TradeRow[]> {
  const spotIds = spots.filter((spot) => spot.hasLiveTrade).map(({ id }) => id);
  return listLiveTradesOn(tx, spotIds);
}

/** Offers that were made to the member, and their pick-ups that wait for approval. */
export function listLiveTradesTo(tx: Tx, memberId: string): Promise<TradeRow[]> {
  return tx.query(tradesWhere(`${IS_LIVE} and to_member_id = $1`), [memberId]);
}

/** Trades that the member gave, took or once picked up: those that are live or changed after `since`. */
export function listTradesOf(tx: Tx, memberId: string, since: Instant): Promise<TradeRow[]> {
  const isTheirsAndRecent = `
    id = any(array(select trade_id from trade_events where picker_id = $1
      union select id from trades where from_member_id = $1))
    and (${IS_LIVE} or exists (select from trade_events where trade_id = trades.id and at > $2))
  `;
  return tx.query(tradesWhere(isTheirsAndRecent), [memberId, since]);
}

export async function insertTrade(tx: Tx, trade: Insertable<Trades>): Promise<string> {
  const { id } = await tx.db
    .insertInto('trades')
    .values(trade)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function updateLiveTrade(tx: Tx, trade: TradeRow): void {
  tx.send(
    `update trades set state = $2, to_member_id = $3, decline_reason = $4 where id = $1 and ${IS_LIVE}`,
    [trade.id, trade.state, trade.toMemberId, trade.declineReason],
  );
}

/** False when the trade is no longer live. */
export async function cancelLiveTrade(tx: Tx, tradeId: string): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('trades')
    .set({ state: 'cancelled' })
    .where('id', '=', tradeId)
    .where(sql.raw<boolean>(IS_LIVE))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

type NewEvent = { step: TradeStep; actorId: string | null; reason?: string };

export function insertTradeEvent(tx: Tx, trade: TradeRow, event: NewEvent): void {
  tx.send(
    'insert into trade_events (trade_id, picker_id, at, step, actor_id, reason) values ($1, $2, $3, $4, $5, $6)',
    [trade.id, trade.toMemberId, tx.now, event.step, event.actorId, event.reason],
  );
}
