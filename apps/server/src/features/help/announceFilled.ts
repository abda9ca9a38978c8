import { describeSpot, groupBy, listOf } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';
import { closeFilledRequests } from './queries';

/** For spots that were empty: tells each officer who asked for help, once all those hours are taken. */
export async function announceFilled(tx: Tx, spotIds: string[]): Promise<void> {
  if (spotIds.length === 0) return;
  const requests = await closeFilledRequests(tx, spotIds);

  // An officer may have asked more than once.
  const news = groupBy(
    requests.filter((request) => !request.isOfficersOwnDoing && request.names.length > 0),
    ({ id, officerId }) => `${id} ${officerId}`,
  );
  const alerts = [...news.values()].map(([request]) => ({
    memberId: request.officerId,
    type: 'scheduleChange' as const,
    title: `${request.label} spot filled by ${listOf(request.names)}`,
    body: describeSpot(request, tx.department.timezone),
    shiftId: request.shiftId,
    spotId: request.id,
  }));
  sendAlerts(tx, alerts);
}
