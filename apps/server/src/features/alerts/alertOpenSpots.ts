import { z } from 'zod';

import { addTime, DAY } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { PRIORITY } from '../../jobs/queries';
import { type FanOut, startFanOut } from './fanOut';
import { listOpenSpotsAmong } from './openSpotQueries';
import { type OpenSpot, wordOpenSpots } from './wordOpenSpots';

const SOON = 7 * DAY;

export const openSpotFanOut: FanOut<{ spotIds: string[]; exceptMemberIds: string[] }> = {
  task: 'alertOpenSpots',
  priority: PRIORITY.normal,
  causeSchema: z.object({ spotIds: z.array(z.string()), exceptMemberIds: z.array(z.string()) }),
  async word(tx, { spotIds, exceptMemberIds }) {
    const alerts = await wordOpenSpots(tx, await listOpenSpotsAmong(tx, spotIds));
    return alerts.filter(({ memberId }) => !exceptMemberIds.includes(memberId));
  },
};

/** For spots that were just vacated or offered: one alert to each member who could take any of them. */
export async function alertOpenSpots(
  tx: Tx,
  spots: OpenSpot[],
  exceptMemberIds: string[],
): Promise<void> {
  const spotIds = spots
    .filter((spot) => spot.required && spot.start <= addTime(tx.now, SOON))
    .map(({ id }) => id);
  if (spotIds.length > 0) await startFanOut(tx, openSpotFanOut, { spotIds, exceptMemberIds });
}
