import { sql } from 'kysely';

import type { Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';

type NewReset = { id: string; email: string; tokenHash: string; expiresAt: Instant };

/** Adds nothing when the address has no account. */
export async function insertReset(
  db: Db,
  { id, email, tokenHash, expiresAt }: NewReset,
): Promise<void> {
  await sql`
    insert into password_resets (id, account_id, token_hash, expires_at)
    select ${id}, accounts.id, ${tokenHash}, ${expiresAt} from accounts where email = ${email}
  `.execute(db);
}

export function findLiveReset(
  db: Db,
  tokenHash: string,
  now: Instant,
): Promise<{ accountId: string; email: string } | undefined> {
  return db
    .selectFrom('passwordResets')
    .innerJoin('accounts', 'accounts.id', 'passwordResets.accountId')
    .select(['accountId', 'email'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteResetsOf(db: Db, accountId: string): Promise<void> {
  await db.deleteFrom('passwordResets').where('accountId', '=', accountId).execute();
}
