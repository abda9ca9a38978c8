import {
  addTime,
  countOf,
  DAY,
  describeSpot,
  spanOf,
  type SpotSummary,
  vacated,
  type WantedSpot,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { listLines } from './listLines';
import type { NewAlert } from './queries';
import { sendAlerts } from './sendAlerts';

const SOON = 7 * DAY;

type OpenedSpot = SpotSummary & WantedSpot & { required: boolean };

/** For spots that were just vacated or offered: one alert to each member who could take any of them. */
export async function alertOpenSpots(
  tx: Tx,
  spots: OpenedSpot[],
  exceptMemberIds: string[],
): Promise<void> {
  const urgent = spots
    .filter((spot) => spot.required && spot.start <= addTime(tx.now, SOON))
    .map(vacated);
  if (!urgent[0]) return;

  const roster = await loadCandidates(tx, urgent.reduce(spanOf, urgent[0]));
  const alerts: NewAlert[] = [];
  for (const candidate of roster.filter(({ id }) => !exceptMemberIds.includes(id))) {
    const theirs = urgent.filter((spot) => canBeAsked(tx, candidate, spot));
    if (!theirs[0]) continue;
    alerts.push({
      memberId: candidate.id,
      type: 'openSpot',
      title: `${theirs.length === 1 ? 'Open spot' : countOf(theirs.length, 'open spot')} you can take`,
      body: listLines(theirs, (spot) => describeSpot(spot, tx.department.timezone)),
      shiftId: theirs[0].shiftId,
      spotId: theirs[0].id,
    });
  }
  await sendAlerts(tx, alerts);
}
