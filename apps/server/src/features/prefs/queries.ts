import type { Prefs } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

const columns = [
  'reminderPush',
  'reminderEmail',
  'openSpotPush',
  'openSpotEmail',
  'leadHours',
] as const;

export function getPrefs(tx: Tx, memberId: string): Promise<Prefs> {
  return tx.db
    .selectFrom('members')
    .select(columns)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}

export function updatePrefs(tx: Tx, memberId: string, prefs: Prefs): Promise<Prefs> {
  return tx.db
    .updateTable('members')
    .set(prefs)
    .where('id', '=', memberId)
    .returning(columns)
    .executeTakeFirstOrThrow();
}
