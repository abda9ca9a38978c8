import { findRefusal, leaving, type Reader, soonestFirst, spanOf, vacated } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import { listSpotsHeldBy, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { alertNewFlags, type NewFlag } from './alertNewFlags';
import { updateFlags } from './queries';

// A whole roster's year of spots would take hundreds of megabytes, and hold up other requests.
const MEMBERS_AT_ONCE = 50;

type FlagChange = { spot: SpotRow; assignee: RosterCandidate; flag: string | null };

/**
 * Flags the spots whose assignees are no longer eligible, and clears the flags that no longer
 * hold. Call it, with these members locked, after any change that eligibility reads.
 */
export async function reviewAssignments(tx: Tx, memberIds: string[]): Promise<void> {
  const changes: FlagChange[] = [];
  const ids = [...new Set(memberIds)];
  for (let first = 0; first < ids.length; first += MEMBERS_AT_ONCE) {
    changes.push(...(await findChanges(tx, ids.slice(first, first + MEMBERS_AT_ONCE))));
  }
  if (changes.length === 0) return;

  const flags = changes.map(({ spot, flag }) => ({ id: spot.id, flag }));
  const spotIds = flags.map(({ id }) => id);
  lockPeopleThenSpots(tx, [], spotIds);
  await updateFlags(tx, flags);
  await alertNewFlags(tx, newFlagsAmong(tx, changes));
}

async function findChanges(tx: Tx, memberIds: string[]): Promise<FlagChange[]> {
  const spots = await listSpotsHeldBy(tx, memberIds);
  if (!spots[0]) return [];
  const candidates = await loadCandidates(tx, spots.reduce(spanOf, spots[0]), memberIds);
  const assignees = new Map<string | null, RosterCandidate>(
    candidates.map((each) => [each.id, each]),
  );

  return spots.flatMap((spot) => {
    const assignee = assignees.get(spot.assigneeId);
    if (!assignee) return [];
    const flag = findFlag(tx, assignee, spot, 'other');
    return flag === spot.flag ? [] : { spot, assignee, flag };
  });
}

/** Soonest first. */
function newFlagsAmong(tx: Tx, changes: FlagChange[]): NewFlag[] {
  return changes
    .flatMap(({ spot, assignee, flag }) => {
      if (!flag || spot.flag) return [];
      return { spot, assignee, flag, ownWords: findFlag(tx, assignee, spot, 'self') ?? flag };
    })
    .sort((a, b) => soonestFirst(a.spot, b.spot));
}

// An officer may have let them past an hour limit, so those raise no flag.
function findFlag(tx: Tx, assignee: RosterCandidate, spot: SpotRow, reader: Reader): string | null {
  const rules = { ...tx.department, maxConsecutiveHours: null };
  const candidate = leaving(assignee, spot.id);
  return (
    findRefusal({ candidate, spot: vacated(spot), rules, now: tx.now, reader })?.message ?? null
  );
}
