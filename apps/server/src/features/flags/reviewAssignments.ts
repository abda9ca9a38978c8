import { findRefusal, leaving, type Reader, spanOf, vacated } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import { listSpotsHeldBy, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { alertNewFlags, type NewFlag } from './alertNewFlags';
import { updateFlags } from './queries';

/**
 * Flags the spots whose assignees are no longer eligible, and clears the flags that no longer
 * hold. Call it, with these members locked, after any change that eligibility reads.
 */
export async function reviewAssignments(tx: Tx, memberIds: string[]): Promise<void> {
  const spots = await listSpotsHeldBy(tx, memberIds);
  if (!spots[0]) return;
  const candidates = await loadCandidates(tx, spots.reduce(spanOf, spots[0]), memberIds);
  const assignees = new Map<string | null, RosterCandidate>(
    candidates.map((each) => [each.id, each]),
  );

  const changes: { id: string; flag: string | null }[] = [];
  const newFlags: NewFlag[] = [];
  for (const spot of spots) {
    const assignee = assignees.get(spot.assigneeId);
    if (!assignee) continue;

    const flag = findFlag(tx, assignee, spot, 'other');
    if (flag !== spot.flag) changes.push({ id: spot.id, flag });
    if (flag && !spot.flag) {
      newFlags.push({
        spot,
        assignee,
        flag,
        ownWords: findFlag(tx, assignee, spot, 'self') ?? flag,
      });
    }
  }
  if (changes.length === 0) return;

  await lockPeopleThenSpots(
    tx,
    [],
    changes.map(({ id }) => id),
  );
  await updateFlags(tx, changes);
  await alertNewFlags(tx, newFlags);
}

// An officer may have let them past an hour limit, so those raise no flag.
function findFlag(tx: Tx, assignee: RosterCandidate, spot: SpotRow, reader: Reader): string | null {
  const rules = { ...tx.department, maxConsecutiveHours: null };
  const candidate = leaving(assignee, spot.id);
  return (
    findRefusal({ candidate, spot: vacated(spot), rules, now: tx.now, reader })?.message ?? null
  );
}
