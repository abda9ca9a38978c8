import type { Selectable } from 'kysely';

import type { Db } from '../../db/connect';
import type { Accounts } from '../../db/tables';

export type Account = Selectable<Accounts>;

export function findAccount(db: Db, email: string): Promise<Account | undefined> {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Keeps the password as it was read until the transaction ends. False if it has already changed. */
export async function holdPassword(db: Db, account: Account): Promise<boolean> {
  const held = await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', account.id)
    .where('passwordHash', '=', account.passwordHash)
    .forShare()
    .executeTakeFirst();
  return held !== undefined;
}

/** Returns nothing, and changes nothing, when the address already has an account. */
export function insertNewAccount(
  db: Db,
  account: Omit<Account, 'id'>,
): Promise<Account | undefined> {
  return db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updatePassword(
  db: Db,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await db.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
}
