import type { Selectable } from 'kysely';

import type { Db } from '../../db/connect';
import type { Challenges } from '../../db/tables';

type ChallengeRow = Selectable<Challenges>;
export type Challenge = ChallengeRow & { email: string };

export async function insertChallenge(db: Db, challenge: ChallengeRow): Promise<void> {
  await db.insertInto('challenges').values(challenge).execute();
}

/** In a transaction, the challenge stays locked to the end. */
export function findChallenge(db: Db, id: string): Promise<Challenge | undefined> {
  return db
    .selectFrom('challenges')
    .innerJoin('accounts', 'accounts.id', 'challenges.accountId')
    .selectAll('challenges')
    .select('email')
    .where('challenges.id', '=', id)
    .forUpdate('challenges')
    .executeTakeFirst();
}

export async function updateChallenge(
  db: Db,
  id: string,
  changes: Partial<ChallengeRow>,
): Promise<void> {
  await db.updateTable('challenges').set(changes).where('id', '=', id).execute();
}

export async function deleteChallenge(db: Db, id: string): Promise<void> {
  await db.deleteFrom('challenges').where('id', '=', id).execute();
}

export async function deleteChallengesOf(db: Db, accountId: string): Promise<void> {
  await db.deleteFrom('challenges').where('accountId', '=', accountId).execute();
}
