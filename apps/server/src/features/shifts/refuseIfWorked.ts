import { alreadyWorked, localDate } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { SpotRow } from '../spots/queries';
import { listClockedInSpotIds } from './editQueries';

/** For spots about to leave their hours. One was worked if anyone clocked in, or held it to its end. */
export async function refuseIfWorked(tx: Tx, spots: SpotRow[]): Promise<void> {
  const clockedIn = new Set(await listClockedInSpotIds(tx, spots));
  const worked = spots.find(
    (spot) => clockedIn.has(spot.id) || (spot.assigneeId !== null && spot.end <= tx.now),
  );
  if (!worked) return;
  throw new Refused(alreadyWorked(worked.label, localDate(worked.start, tx.department.timezone)));
}
