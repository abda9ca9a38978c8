import { sql } from 'kysely';

import type { Alert } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { helpStanding, wantedSpotIds } from '../help/alertQueries';

/** Newest first, starting at a position. */
export function listAlerts(
  tx: Tx,
  memberId: string,
  { from, limit }: { from: number; limit: number },
): Promise<(Alert & { position: number })[]> {
  return tx.db
    .selectFrom('alerts')
    .select(['id', 'position', 'memberId', 'type', 'title', 'body', 'shiftId', 'createdAt', 'read'])
    .select(sql<string | null>`coalesce((${wantedSpotIds(tx.now)})[1], spot_id)`.as('spotId'))
    .select(helpStanding(tx.now).as('help'))
    .where('memberId', '=', memberId)
    .where('position', '<=', from)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
}

export async function countUnread(tx: Tx, memberId: string): Promise<number> {
  const { count } = await tx.db
    .selectFrom('alerts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((where) => where.and({ memberId, read: false }))
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns how many alerts matched. */
export async function markRead(
  tx: Tx,
  memberId: string,
  which: { id: string } | { read: false },
): Promise<number> {
  const { numUpdatedRows } = await tx.db
    .updateTable('alerts')
    .set({ read: true })
    .where((where) => where.and({ ...which, memberId }))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
