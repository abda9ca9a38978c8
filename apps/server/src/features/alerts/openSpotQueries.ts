import { sql } from 'kysely';

import { addTime, DAY, type Instant, LIMITS } from '@rigseat/domain';

import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';

/** Spots that are empty and have not ended, or are on offer to anyone. Required ones come first. */
function selectOpenSpots(tx: Tx) {
  const isOnOffer = sql<boolean>`start > ${tx.now} and exists (
    select from trades where spot_id = spot.id and state = 'offered' and not is_to_one_person
  )`;
  return tx.db
    .selectFrom('scheduledSpots as spot')
    .selectAll()
    .where('end', '>', tx.now)
    .where((where) => where('assigneeId', 'is', null).or(isOnOffer))
    .orderBy(sql`required desc, start, station, position`);
}

export function listOpenSpotsAmong(tx: Tx, spotIds: string[]): Promise<SpotRow[]> {
  return selectOpenSpots(tx).where('id', '=', anyOf(spotIds)).execute();
}

export function listOpenSpotsUntil(tx: Tx, time: Instant): Promise<SpotRow[]> {
  return (
    selectOpenSpots(tx)
      .where('start', '<', time)
      // These two change no answer, but let the index on a shift's start be used.
      .where('shiftStart', '<', time)
      .where('shiftStart', '>', addTime(tx.now, -(LIMITS.shiftDays + 1) * DAY))
      .execute()
  );
}
