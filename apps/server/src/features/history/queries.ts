import { sql } from 'kysely';

import type { Tx } from '../../db/transaction';

type Change = {
  /** Null when Rigseat or the certification tracker made the change. */
  actorId: string | null;
  /** Reads after the actor's name: "Signed up for …". */
  summary: string;
  reason?: string | null;
};

export async function recordHistory(tx: Tx, change: Change): Promise<void> {
  const row = { ...change, reason: change.reason || null, at: tx.now };
  await tx.db.insertInto('history').values(row).execute();
}

export async function recordHistories(
  tx: Tx,
  actorId: string | null,
  summaries: string[],
): Promise<void> {
  await sql`
    insert into history (at, actor_id, summary) select ${tx.now}, ${actorId}, unnest(${summaries}::text[])
  `.execute(tx.db);
}
