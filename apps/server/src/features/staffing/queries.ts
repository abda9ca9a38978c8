import type { Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

export async function insertAbsence(tx: Tx, memberId: string, hours: Hours): Promise<void> {
  await tx.db
    .insertInto('absences')
    .values({ memberId, startsAt: hours.start, endsAt: hours.end })
    .execute();
}
