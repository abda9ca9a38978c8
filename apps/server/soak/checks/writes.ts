import type { Pool } from 'pg';

import { groupBy } from '@rigseat/domain';

import type { Tally } from '../crowd';
import { type Check, check } from './check';

// The database has a clock of its own.
const SLACK_MS = 250;

// A fact that can come true more than once has a time, so that one write cannot vouch for another.
const EVERY_FACT = `
  select concat(assignee_id, ' holds ', seat_id) as fact, at from spot_states
  union all
  select concat_ws(' ', actor_id, replace(step::text, 'completed', 'pickedUp'), trade_id), at from trade_events
  union all select concat(member_id, ' is asked ', help_request_id), null from alerts
  union all select reason, null from history
  union all select id::text, null from trades
  union all select id::text, null from clock_ins
  union all select id::text, null from shift_reports
`;

export async function checkWrites(pool: Pool, { receipts }: Tally): Promise<Check> {
  const { rows } = await pool.query<{ fact: string; at: Date | null }>(EVERY_FACT);
  const facts = groupBy(rows, ({ fact }) => fact);
  return check('Every acknowledged write is there', receipts, ({ fact, from, to }) =>
    (facts.get(fact) ?? []).some(
      ({ at }) => !at || (at.getTime() >= from - SLACK_MS && at.getTime() <= to + SLACK_MS),
    ),
  );
}
