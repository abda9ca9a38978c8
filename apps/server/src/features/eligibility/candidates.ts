import {
  type Candidate,
  contains,
  credentialsOf,
  findRefusal,
  groupBy,
  type Hours,
  hoursThatDecide,
  hoursThatMatter,
  hoursToTake,
  isPastHourLimit,
  notFound,
  overlaps,
  type Reader,
  type Reason,
  type WantedSpot,
} from '@rigseat/domain';

import { rereadSetUp, type Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listBusyRows, listMemberRows, type MemberRow } from './queries';
import { rowsOfRoster } from './rowsOfRoster';

export type RosterCandidate = Candidate & MemberRow & { markedOut: Hours[] };

/** Ready for any question about a spot within `hours`. Without `memberIds`, the whole roster. */
export async function loadCandidates(
  tx: Tx,
  hours: Hours,
  memberIds?: string[],
): Promise<RosterCandidate[]> {
  const read = () => readCandidates(tx, hoursThatDecide(hours, tx.department), memberIds);
  let candidates = await read();
  // The rules may have changed since the transaction began, as while it waited for these members' locks.
  if (candidates[0] && candidates[0].setUpVersion !== tx.setUpVersion) {
    await rereadSetUp(tx);
    candidates = await read();
  }

  const rules = tx.department;
  const overrunIds = candidates.filter((each) => isPastHourLimit(each, rules)).map(({ id }) => id);
  if (overrunIds.length === 0) return candidates;

  const overrun = await readCandidates(tx, hoursThatMatter(hours, rules), overrunIds);
  return candidates.map((each) => overrun.find(({ id }) => id === each.id) ?? each);
}

async function readCandidates(
  tx: Tx,
  hours: Hours,
  memberIds?: string[],
): Promise<RosterCandidate[]> {
  const [members, busyRows] = await Promise.all([
    memberIds ? listMemberRows(tx, memberIds) : rowsOfRoster(tx),
    listBusyRows(tx, hours, memberIds),
  ]);
  const busyByMember = groupBy(busyRows, ({ memberId }) => memberId);

  // A spread of the row takes several times as long over a large roster.
  return members.map((member) => {
    const busy: typeof busyRows = busyByMember.get(member.id) ?? [];
    return {
      id: member.id,
      displayName: member.displayName,
      active: member.active,
      canSignIn: member.canSignIn,
      qualifications: member.qualifications,
      certifications: member.certifications,
      setUpVersion: member.setUpVersion,
      credentials: credentialsOf(member, tx.department.qualifications),
      heldSpots: busy.filter((row) => row.kind === 'held'),
      busyElsewhere: busy.filter((row) => row.kind === 'elsewhere'),
      markedOut: busy.filter((row) => row.kind === 'markedOut'),
    };
  });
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
