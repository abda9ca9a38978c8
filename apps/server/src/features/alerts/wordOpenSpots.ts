import {
  countOf,
  describeSpot,
  groupBy,
  spanOf,
  type SpotSummary,
  vacated,
  type WantedSpot,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { loadAwayCheck } from '../timeAway/loadAwayCheck';
import { listLines, MOST_LINES } from './listLines';
import type { NewAlert } from './queries';

export type OpenSpot = SpotSummary & WantedSpot & { required: boolean };

/** One alert for each member who could take any of the spots, and is not away for it. */
export async function wordOpenSpots(tx: Tx, spots: OpenSpot[]): Promise<NewAlert[]> {
  if (!spots[0]) return [];
  const roster = await loadCandidates(tx, spots.reduce(spanOf, spots[0]));
  const isAway = await loadAwayCheck(tx, roster);

  // Thirty stations have the same few spots, and a member who can take one can take its like.
  const kinds = groupBy(spots.map(vacated), (spot) =>
    JSON.stringify([spot.start, spot.end, spot.isHomeShift, spot.required, spot.requiredQuals]),
  );

  const alerts: NewAlert[] = [];
  for (const member of roster.filter(({ canSignIn }) => canSignIn)) {
    const theirs = [...kinds.values()]
      .filter(([spot]) => canBeAsked(tx, member, spot) && !isAway(member.id, spot))
      .flat();
    if (!theirs[0]) continue;
    alerts.push({
      memberId: member.id,
      type: 'openSpot',
      title: `${theirs.length === 1 ? 'Open spot' : countOf(theirs.length, 'open spot')} you can take`,
      body: listLines(theirs, (spot) => describeSpot(spot, tx.department.timezone)),
      shiftId: theirs[0].shiftId,
      spotId: theirs[0].id,
      listedSpotIds: theirs.slice(0, MOST_LINES).map(({ id }) => id),
    });
  }
  return alerts;
}
