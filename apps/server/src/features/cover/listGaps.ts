import { addTime, DAY, type Gap, spanOf, timeBetween, vacated } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { listSpotsDuring } from '../spots/queries';
import { summarize } from '../spots/summarize';

const LOOK_AHEAD = 14 * DAY;

export async function listGaps(tx: Tx): Promise<Gap[]> {
  const spots = (await listSpotsDuring(tx, { start: tx.now, end: addTime(tx.now, LOOK_AHEAD) }))
    .filter((spot) => tx.now < spot.end)
    .filter((spot) => spot.flag !== null || (spot.required && spot.assigneeId === null))
    .sort((a, b) => timeBetween(b.start, a.start));
  if (!spots[0]) return [];

  const roster = await loadCandidates(tx, spots.reduce(spanOf, spots[0]));
  return spots.map(({ flag, assigneeName, ...spot }) => {
    const open = vacated(spot);
    return {
      spot: summarize(spot),
      flagged: flag && assigneeName ? { displayName: assigneeName, reason: flag } : null,
      nobodyFree: !roster.some((candidate) => canBeAsked(tx, candidate, open)),
    };
  });
}
