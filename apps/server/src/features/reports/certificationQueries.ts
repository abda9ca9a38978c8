import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';

const columns = [
  'id',
  'shiftId',
  'assigneeId',
  'start',
  'end',
  'requiredQuals',
  'isHomeShift',
  'shiftName',
  'label',
  'station',
] as const;

export type QualifiedSpot = Pick<SpotRow, (typeof columns)[number]>;

/** The spots that these members hold, that need a qualification and have not ended. */
export function listQualifiedSpots(tx: Tx, memberIds: string[]): Promise<QualifiedSpot[]> {
  return tx.db
    .selectFrom('scheduledSpots')
    .select(columns)
    .where('assigneeId', '=', anyOf(memberIds))
    .where('end', '>', tx.now)
    .where((where) => where(where.fn('cardinality', ['requiredQuals']), '>', 0))
    .orderBy('start')
    .execute();
}
