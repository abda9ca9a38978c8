import type { Tx } from '../../db/transaction';

type Change = {
  /** Null when Rigseat or the certification tracker made the change. */
  actorId: string | null;
  /** Reads after the actor's name: "Signed up for …". */
  summary: string;
  reason?: string | null;
};

export function recordHistory(tx: Tx, { actorId, summary, reason }: Change): void {
  const values = [tx.now, actorId, summary, reason || null];
  tx.send('insert into history (at, actor_id, summary, reason) values ($1, $2, $3, $4)', values);
}

export function recordHistories(tx: Tx, actorId: string | null, summaries: string[]): void {
  const values = [tx.now, actorId, summaries];
  tx.send('insert into history (at, actor_id, summary) select $1, $2, unnest($3::text[])', values);
}
