import { randomBytes } from 'node:crypto';

import { notFound, unknownKey } from '@rigseat/domain';
import { listFull, type NewTrackerKey } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { fingerprint } from '../auth/secrets';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { deleteKey, insertKey, listKeys, markKeyUsed } from './keyQueries';

const MOST_KEYS = 10;

export async function createKey(tx: Tx, caller: Caller, name: string): Promise<NewTrackerKey> {
  const existing = await listKeys(tx);
  if (existing.length >= MOST_KEYS) throw new Refused(listFull(MOST_KEYS, 'tracker keys'));

  const key = `rigseat_${randomBytes(32).toString('hex')}`;
  const saved = await insertKey(tx, name, fingerprint(key));
  recordHistory(tx, { actorId: caller.memberId, summary: `Created the tracker key ${name}` });
  return { ...saved, key };
}

export async function revokeKey(tx: Tx, caller: Caller, id: string): Promise<void> {
  const key = await deleteKey(tx, id);
  if (!key) throw new Refused(notFound('key'));
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Revoked the tracker key ${key.name}`,
  });
}

export async function authenticateKey(
  { db, clock }: Services,
  key: string,
): Promise<{ departmentId: string }> {
  const owner = await markKeyUsed(db, fingerprint(key), clock.now());
  if (!owner) throw new Refused(unknownKey());
  return owner;
}
