import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

type Change = {
  /** Null when Rigseat or the certification tracker made the change. */
  actorId: string | null;
  /** Reads after the actor's name: "Signed up for …". */
  summary: string;
  reason?: string | null;
};

export function recordHistory(tx: Tx, change: Change): void {
  const row = { ...change, reason: change.reason || null, at: tx.now };
  tx.send(tx.db.insertInto('history').values(row));
}

export function recordHistories(tx: Tx, actorId: string | null, summaries: string[]): void {
  tx.send(sql`
    insert into history (at, actor_id, summary) select ${tx.now}, ${actorId}, unnest(${summaries}::text[])
  `);
}
