import {
  addressTaken,
  type Member,
  type MemberBody,
  type MemberChanges,
} from '@rigseat/domain/admin';

import { refuseDuplicate } from '../../db/refuseDuplicate';
import type { Tx } from '../../db/transaction';
import { reviewAssignments } from '../flags/reviewAssignments';
import { describeChanges } from '../history/describeChanges';
import { recordHistory } from '../history/queries';
import { inviteMembers, sendWaitingInvitations } from '../invitations/invite';
import { checkKeys } from '../qualifications/checkKeys';
import { namesOf } from '../qualifications/namesOf';
import type { Caller } from '../sessions/authenticate';
import { lockPeopleThenSpots } from '../spots/queries';
import { keepAnAdmin } from './keepAnAdmin';
import { insertMember, updateMember } from './queries';
import { readMember } from './readMembers';

const LABELS: Record<keyof MemberChanges, string> = {
  displayName: 'name',
  email: 'e-mail',
  phone: 'phone',
  role: 'role',
  qualifications: 'qualifications',
  active: 'active',
};

export async function addMember(
  tx: Tx,
  caller: Caller,
  { invite = true, ...member }: MemberBody,
): Promise<Member> {
  checkKeys(tx, 'qualifications', member.qualifications);

  const memberId = await refuseDuplicate(
    insertMember(tx.db, { ...member, addedAt: tx.now }),
    addressTaken(),
  );
  if (invite) await inviteMembers(tx, [memberId]);
  const added = await readMember(tx, memberId);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Added ${added.displayName} to the roster as ${added.role}`,
  });
  return added;
}

export async function editMember(
  tx: Tx,
  caller: Caller,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  lockPeopleThenSpots(tx, [memberId], []);
  const before = await readMember(tx, memberId);
  checkKeys(tx, 'qualifications', changes.qualifications);

  const after = { ...before, ...changes };
  const description = describeChanges(
    LABELS,
    { ...before, qualifications: namesOf(tx, before.qualifications) },
    { ...after, qualifications: namesOf(tx, after.qualifications) },
  );
  if (!description) return before;

  await refuseDuplicate(updateMember(tx, memberId, changes), addressTaken());
  await keepAnAdmin(tx);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Changed ${before.displayName}: ${description}`,
  });
  await reviewAssignments(tx, [memberId]);

  if (after.email !== before.email && before.invitation !== 'notInvited')
    await inviteMembers(tx, [memberId]);
  if (after.role === 'admin') await sendWaitingInvitations(tx);
  return readMember(tx, memberId);
}
