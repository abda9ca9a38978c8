import type { Hours, Instant } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

export async function insertAbsence(tx: Tx, memberId: string, hours: Hours): Promise<void> {
  await tx.db
    .insertInto('absences')
    .values({ memberId, startsAt: hours.start, endsAt: hours.end })
    .execute();
}

type Times = { spotId: string; memberId: string; at: Instant; correctedEndAt?: Instant };

export async function saveClockIn(tx: Tx, times: Times): Promise<void> {
  const { at, correctedEndAt } = times;
  await tx.db
    .insertInto('clockIns')
    .values(times)
    .onConflict((conflict) =>
      conflict.columns(['spotId', 'memberId']).doUpdateSet({ at, correctedEndAt }),
    )
    .execute();
}
