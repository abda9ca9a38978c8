import { addTime, DAY } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { sendAlerts } from './sendAlerts';
import { type OpenSpot, wordOpenSpots } from './wordOpenSpots';

const SOON = 7 * DAY;

/** For spots that were just vacated or offered: one alert to each member who could take any of them. */
export async function alertOpenSpots(
  tx: Tx,
  spots: OpenSpot[],
  exceptMemberIds: string[],
): Promise<void> {
  const urgent = spots.filter((spot) => spot.required && spot.start <= addTime(tx.now, SOON));
  const alerts = await wordOpenSpots(tx, urgent);
  sendAlerts(
    tx,
    alerts.filter(({ memberId }) => !exceptMemberIds.includes(memberId)),
  );
}
