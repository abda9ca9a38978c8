import {
  type Candidate,
  contains,
  credentialsOf,
  findRefusal,
  type Hours,
  hoursThatMatter,
  hoursToTake,
  notFound,
  overlaps,
  type Reader,
  type Reason,
  type WantedSpot,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { type CandidateRow, listCandidateRows } from './queries';

export type RosterCandidate = Candidate & CandidateRow;

/** Ready for any question about a spot within `hours`. Without `memberIds`, the whole roster. */
export async function loadCandidates(
  tx: Tx,
  hours: Hours,
  memberIds?: string[],
): Promise<RosterCandidate[]> {
  const rows = await listCandidateRows(tx, hoursThatMatter(hours, tx.department), memberIds);
  const { qualifications } = tx.department;
  return rows.map((row) => Object.assign(row, { credentials: credentialsOf(row, qualifications) }));
}

export async function loadCandidate(
  tx: Tx,
  hours: Hours,
  memberId: string,
): Promise<RosterCandidate> {
  const [candidate] = await loadCandidates(tx, hours, [memberId]);
  if (!candidate) throw new Refused(notFound('member'));
  return candidate;
}

export function refusalFor(
  tx: Tx,
  candidate: Candidate,
  spot: WantedSpot,
  reader: Reader,
): Reason | null {
  return findRefusal({ candidate, spot, reader, rules: tx.department, now: tx.now });
}

/** Someone who has since been put on a spot for these hours is back. */
export function isMarkedOut({ markedOut, heldSpots }: RosterCandidate, hours: Hours): boolean {
  return (
    markedOut.some((out) => overlaps(out, hours)) &&
    !heldSpots.some((held) => contains(held, hours))
  );
}

/** Whether to alert, list or suggest a member for a spot: they may take it, and are not marked out. */
export function canBeAsked(tx: Tx, candidate: RosterCandidate, spot: WantedSpot): boolean {
  const toTake = hoursToTake(spot, candidate, tx.now);
  return !isMarkedOut(candidate, toTake) && refusalFor(tx, candidate, toTake, 'other') === null;
}
