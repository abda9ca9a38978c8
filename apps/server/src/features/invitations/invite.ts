import { countOf } from '@rigseat/domain';
import { alreadyJoined, type Invited, type Member, noAddress } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { enqueueJobs, PRIORITY } from '../../jobs/queries';
import { Refused } from '../../refused';
import { recordHistory } from '../history/queries';
import { readMember } from '../members/readMembers';
import type { Caller } from '../sessions/authenticate';
import { replaceInvitations, startInvitations } from './queries';

export async function sendWaitingInvitations(tx: Tx): Promise<void> {
  await enqueueJobs(tx.db, 'mailInvitation', await startInvitations(tx), {
    priority: PRIORITY.bulk,
  });
}

/** Voids their old links, skips those who have joined or have no address, and returns how many are invited. */
export async function inviteMembers(tx: Tx, memberIds: string[]): Promise<number> {
  const invited = await replaceInvitations(tx, memberIds);
  await sendWaitingInvitations(tx);
  return invited;
}

export async function inviteOne(tx: Tx, caller: Caller, memberId: string): Promise<Member> {
  const { displayName, email, invitation } = await readMember(tx, memberId);
  if (invitation === 'accepted') throw new Refused(alreadyJoined(displayName));
  if (!email) throw new Refused(noAddress(displayName));

  await inviteMembers(tx, [memberId]);
  recordHistory(tx, { actorId: caller.memberId, summary: `Invited ${displayName}` });
  return readMember(tx, memberId);
}

export async function inviteMany(tx: Tx, caller: Caller, memberIds: string[]): Promise<Invited> {
  const invited = await inviteMembers(tx, memberIds);
  if (invited > 0) {
    recordHistory(tx, {
      actorId: caller.memberId,
      summary: `Invited ${countOf(invited, 'member')}`,
    });
  }
  return { invited };
}
