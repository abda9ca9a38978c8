import { LRUCache } from 'lru-cache';

import type { Tx } from '../../db/transaction';
import { listMemberRows, type MemberRow, readSetUpVersion } from './queries';

const MOST_SAVED_MEMBERS = 20_000;

const savedRosters = new LRUCache<string, MemberRow[]>({
  maxSize: MOST_SAVED_MEMBERS,
  sizeCalculation: (rows) => rows.length + 1,
});

/** The version is read now, since this transaction may have changed the roster or waited for a lock. */
export async function rowsOfRoster(tx: Tx): Promise<MemberRow[]> {
  const version = await readSetUpVersion(tx);
  const saved = savedRosters.get(tx.department.id);
  if (saved?.[0]?.setUpVersion === version) return saved;

  const rows = await listMemberRows(tx);
  savedRosters.set(tx.department.id, rows);
  return rows;
}
