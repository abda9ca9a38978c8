import type { Db } from '../../db/connect';

type Link = { accountId: string; token: string };

export function findLink(db: Db, by: keyof Link, value: string): Promise<Link | undefined> {
  return db.selectFrom('calendarLinks').selectAll().where(by, '=', value).executeTakeFirst();
}

/** An account that has a link keeps it, since a calendar may be subscribed to it. */
export async function insertLink(db: Db, link: Link): Promise<void> {
  await db
    .insertInto('calendarLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('accountId').doNothing())
    .execute();
}

export async function deleteLink(db: Db, accountId: string): Promise<void> {
  await db.deleteFrom('calendarLinks').where('accountId', '=', accountId).execute();
}
