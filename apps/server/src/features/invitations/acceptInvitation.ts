import { hash } from '@node-rs/argon2';

import {
  faultyField,
  linkExpired,
  type LoginBody,
  newPasswordSchema,
  notYourPassword,
} from '@rigseat/domain';
import { type AcceptInvitationBody, alreadyJoined, type Invitation } from '@rigseat/domain/admin';

import { refuseDuplicate } from '../../db/refuseDuplicate';
import { inDepartment } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { type Account, findAccount, insertNewAccount } from '../auth/accountQueries';
import { checkPassword, type Network } from '../auth/checkPassword';
import { fingerprint } from '../auth/secrets';
import { lockSetUp } from '../departments/queries';
import { lockAndReview } from '../flags/lockAndReview';
import { recordHistory } from '../history/queries';
import { updateMember } from '../members/queries';
import { deleteSessionsOf, listMemberships } from '../sessions/queries';
import { findLiveInvitation, type InvitationRow, voidInvitations } from './queries';

export async function readInvitation(services: Services, token: string): Promise<Invitation> {
  const { displayName, email, role, departmentName } = await getInvitation(services, token);
  const hasAccount = (await findAccount(services.db, email)) !== undefined;
  return { displayName, email, role, departmentName, hasAccount };
}

export async function acceptInvitation(
  services: Services,
  { token, password }: AcceptInvitationBody,
  network: Network,
): Promise<void> {
  const { departmentId, email } = await getInvitation(services, token);
  const account = await createOrOpenAccount(services, { email, password }, network);
  const otherMemberships = await listMemberships(services.db, account.id);
  // The sessions that a removal ended must not come back with a new place on a roster.
  if (otherMemberships.length === 0) await deleteSessionsOf(services.db, account.id);

  await inDepartment(services, { departmentId }, async (tx) => {
    await lockSetUp(tx);
    // The link may have been used or voided while the password was checked.
    const { memberId } = await getInvitation({ ...services, db: tx.db }, token);
    await refuseDuplicate(
      updateMember(tx, memberId, { accountId: account.id }),
      alreadyJoined(email),
    );
    await voidInvitations(tx, [memberId]);
    recordHistory(tx, { actorId: memberId, summary: 'Accepted their invitation' });
    await lockAndReview(tx, [memberId]);
  });

  // An overlap that has come to light is flagged on both sides.
  for (const { departmentId, memberId } of otherMemberships) {
    await inDepartment(services, { departmentId }, (tx) => lockAndReview(tx, [memberId]));
  }
}

async function getInvitation({ db, clock }: Services, token: string): Promise<InvitationRow> {
  const invitation = await findLiveInvitation(db, fingerprint(token), clock.now());
  if (!invitation) throw new Refused(linkExpired());
  return invitation;
}

async function createOrOpenAccount(
  services: Services,
  login: LoginBody,
  network: Network,
): Promise<Account> {
  const { email, password } = login;
  if (!(await findAccount(services.db, email))) {
    const fault = newPasswordSchema.safeParse(password).error?.issues[0];
    if (fault) throw new Refused(faultyField('password', fault.message));

    const created = await insertNewAccount(services.db, {
      email,
      passwordHash: await hash(password),
    });
    if (created) return created;
  }

  const account = await checkPassword(services, login, network);
  if (!account) throw new Refused(notYourPassword());
  return account;
}
