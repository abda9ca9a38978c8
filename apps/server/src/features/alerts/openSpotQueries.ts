import { sql } from 'kysely';

import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';

/** Spots that are empty and have not ended, or are on offer to anyone. Required ones come first. */
export function listOpenSpotsAmong(tx: Tx, spotIds: string[]): Promise<SpotRow[]> {
  const isOnOffer = sql<boolean>`start > ${tx.now} and exists (
    select from trades where spot_id = spot.id and state = 'offered' and not is_to_one_person
  )`;
  return tx.db
    .selectFrom('scheduledSpots as spot')
    .selectAll()
    .where('id', '=', anyOf(spotIds))
    .where('end', '>', tx.now)
    .where((where) => where('assigneeId', 'is', null).or(isOnOffer))
    .orderBy(sql`required desc, start, station, position`)
    .execute();
}
