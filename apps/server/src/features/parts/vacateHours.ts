import type { Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { changeAssignees } from '../spots/changeAssignees';
import type { SpotRow } from '../spots/queries';
import { lapseTradesOn } from '../trades/lapseTrades';
import { splitOff } from './splitSpot';

/** Empties some hours of a locked spot, and returns them as an open part. The assignee keeps the rest. */
export async function vacateHours(tx: Tx, spot: SpotRow, hours: Hours): Promise<SpotRow> {
  await lapseTradesOn(tx, [spot], 'The schedule changed');

  const part = await splitOff(tx, spot, hours);
  await changeAssignees(tx, [{ spot: part, memberId: null }]);
  return { ...part, assigneeId: null };
}
