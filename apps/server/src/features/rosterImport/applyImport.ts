import { randomUUID } from 'node:crypto';

import {
  type Corrections,
  describeTally,
  fileHasProblems,
  type Imported,
  type PlannedMember,
  rosterChanged,
  tallyImport,
} from '@rigseat/domain/admin';

import { rereadSetUp, type Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { reviewAssignments } from '../flags/reviewAssignments';
import { recordHistories } from '../history/queries';
import { sendWaitingInvitations } from '../invitations/invite';
import { addQualification } from '../qualifications/changeQualifications';
import type { Caller } from '../sessions/authenticate';
import { lockPeopleThenSpots } from '../spots/queries';
import { previewImport } from './previewImport';
import { saveMembers } from './queries';
import { saveExpiries } from './saveExpiries';

type Upload = { bytes: Buffer; corrections?: Corrections; fingerprint?: string };

/** Call it with the set-up locked, so that the roster cannot change between the plan and the writes. */
export async function applyImport(tx: Tx, caller: Caller, upload: Upload): Promise<Imported> {
  const { bytes, corrections, fingerprint } = upload;
  const preview = await previewImport(tx, bytes, corrections);
  const { members, problems, newQualifications } = preview;
  if (problems[0]) throw new Refused(fileHasProblems(problems.length, problems[0]));

  // This comes before the fingerprint, so that a repeat after a lost answer succeeds.
  const imported = tallyImport(members);
  if (imported.unchanged === members.length && newQualifications.length === 0) return imported;
  if (fingerprint && fingerprint !== preview.fingerprint) throw new Refused(rosterChanged());

  if (newQualifications.length > 0) {
    for (const { name } of newQualifications) {
      await addQualification(tx, caller, { name });
      await rereadSetUp(tx);
    }
    // Once they exist, the same file reads with their real keys.
    return applyImport(tx, caller, { bytes, corrections });
  }

  await savePlan(tx, members);
  recordHistories(tx, caller.memberId, [
    ...members.flatMap(describeOutcome),
    `Imported a roster: ${describeTally(imported)}`,
  ]);
  return imported;
}

async function savePlan(tx: Tx, members: PlannedMember[]): Promise<void> {
  const toSave = members
    .filter(({ outcome }) => outcome !== 'same')
    .map((member) => ({ id: member.memberId ?? randomUUID(), ...member }));
  const changedIds = toSave.flatMap(({ memberId }) => memberId ?? []);

  lockPeopleThenSpots(tx, changedIds, []);
  await saveMembers(tx, toSave);
  await saveExpiries(tx, toSave);
  await reviewAssignments(tx, changedIds);
  // Someone who was already invited, and is now an admin, need not wait for the department.
  await sendWaitingInvitations(tx);
}

function describeOutcome({ outcome, displayName, role, changes }: PlannedMember): string[] {
  if (outcome === 'same') return [];
  return outcome === 'new'
    ? [`Imported ${displayName} to the roster as ${role}`]
    : [`Imported changes to ${displayName}: ${changes.join('; ')}`];
}
