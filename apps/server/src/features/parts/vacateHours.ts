import type { Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { changeAssignees } from '../spots/changeAssignees';
import type { SpotRow } from '../spots/queries';
import { lapseTradesOn } from '../trades/lapseTrades';
import { splitSpot } from './splitSpot';

/** Empties some hours of a locked spot, and returns them as an open part. The assignee keeps the rest. */
export async function vacateHours(tx: Tx, spot: SpotRow, { start, end }: Hours): Promise<SpotRow> {
  await lapseTradesOn(tx, [spot], 'The schedule changed');

  // The first hours keep the spot's id, which the clock-in and the report point to.
  const [rest = spot] =
    spot.start < start ? await splitSpot(tx, spot, { start: spot.start, end: start }) : [];
  await splitSpot(tx, rest, { start, end });

  await changeAssignees(tx, [{ spot: rest, memberId: null }]);
  return { ...rest, start, end, assigneeId: null };
}
