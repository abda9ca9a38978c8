import { addTime, DAY, type Gap, soonestFirst, spanOf, vacated } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { listGapSpotsDuring, type SpotRow } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';
import { listBestQualifiedIds } from './queries';

const LOOK_AHEAD = 14 * DAY;
const ASKED_FIRST = 20;

export async function listGaps(tx: Tx): Promise<Gap[]> {
  const spots = (await listGapSpotsDuring(tx, { start: tx.now, end: addTime(tx.now, LOOK_AHEAD) }))
    .filter((spot) => tx.now < spot.end)
    .sort(soonestFirst);

  // A few members settle nearly every gap, so the whole roster is read only for those left over.
  const leftOver = await keepUncovered(tx, spots, await listBestQualifiedIds(tx, ASKED_FIRST));
  const uncoveredIds = new Set((await keepUncovered(tx, leftOver)).map(({ id }) => id));

  return spots.map(({ flag, assigneeName, ...spot }) => ({
    spot: toSpotSummary(spot),
    flagged: flag && assigneeName ? { displayName: assigneeName, reason: flag } : null,
    nobodyFree: uncoveredIds.has(spot.id),
  }));
}

/** The spots that none of these members, or else nobody on the roster, can be asked to take. */
async function keepUncovered(tx: Tx, spots: SpotRow[], memberIds?: string[]): Promise<SpotRow[]> {
  if (!spots[0]) return [];
  const members = await loadCandidates(tx, spots.reduce(spanOf, spots[0]), memberIds);
  return spots.map(vacated).filter((open) => !members.some((each) => canBeAsked(tx, each, open)));
}
