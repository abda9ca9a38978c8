import type { Instant } from '@rigseat/domain';
import type { TrackerKey } from '@rigseat/domain/admin';

import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';

const SHOWN = ['id', 'name', 'createdAt', 'lastUsedAt'] as const;

export function listKeys(tx: Tx): Promise<TrackerKey[]> {
  return tx.db.selectFrom('trackerKeys').select(SHOWN).orderBy('createdAt').execute();
}

export function insertKey(tx: Tx, name: string, keyHash: string): Promise<TrackerKey> {
  return tx.db
    .insertInto('trackerKeys')
    .values({ name, keyHash, createdAt: tx.now })
    .returning(SHOWN)
    .executeTakeFirstOrThrow();
}

export function deleteKey(tx: Tx, id: string): Promise<TrackerKey | undefined> {
  return tx.db.deleteFrom('trackerKeys').where('id', '=', id).returning(SHOWN).executeTakeFirst();
}

export function markKeyUsed(
  db: Db,
  keyHash: string,
  now: Instant,
): Promise<{ departmentId: string } | undefined> {
  return db
    .updateTable('trackerKeys')
    .set({ lastUsedAt: now })
    .where('keyHash', '=', keyHash)
    .returning('departmentId')
    .executeTakeFirst();
}
