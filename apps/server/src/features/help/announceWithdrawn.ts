import { describeSpot } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';
import { listWithdrawals } from './queries';

/** For spots about to be emptied. An officer who was told "filled" must hear when the taker backs out. */
export async function announceWithdrawn(tx: Tx, spotIds: string[]): Promise<void> {
  if (spotIds.length === 0) return;
  const alerts = (await listWithdrawals(tx, spotIds)).map((spot) => ({
    memberId: spot.officerId,
    type: 'scheduleChange' as const,
    title: `${spot.assigneeName} withdrew from the ${spot.label} spot`,
    body: describeSpot(spot, tx.department.timezone),
    shiftId: spot.shiftId,
    spotId: spot.id,
  }));
  sendAlerts(tx, alerts);
}
