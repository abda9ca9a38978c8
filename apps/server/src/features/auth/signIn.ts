import { randomUUID } from 'node:crypto';

import {
  type CodeRequired,
  isOfficer,
  type LoginAnswer,
  type LoginBody,
  notInvited,
  wrongCredentials,
} from '@rigseat/domain';

import type { Db } from '../../db/connect';
import { inTransaction } from '../../db/pipeline';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { listMemberships } from '../sessions/queries';
import { startSession } from '../sessions/startSession';
import { type Account, holdPassword } from './accountQueries';
import { insertChallenge } from './challengeQueries';
import { checkPassword, type Network } from './checkPassword';
import { mailCode, makeCode } from './codes';
import { countOrRefuse } from './rateLimits';

export async function signIn(
  services: Services,
  body: LoginBody,
  network: Network,
): Promise<LoginAnswer> {
  const account = await checkPassword(services, body, network);
  if (!account) throw new Refused(wrongCredentials());

  const memberships = await listMemberships(services.db, account.id);
  if (memberships.length === 0) throw new Refused(notInvited());
  if (memberships.some(({ role }) => isOfficer(role))) return askForCode(services, account);

  const token = await whilePasswordHolds(services, account, (db) =>
    startSession({ ...services, db }, { accountId: account.id, passedSecondStep: false }),
  );
  return { status: 'signed_in', token };
}

async function askForCode(services: Services, account: Account): Promise<CodeRequired> {
  await countOrRefuse(services.pool, [{ rule: 'unusedCodes', subject: account.id }]);

  const id = randomUUID();
  const { code, stored } = makeCode(services, id);
  await whilePasswordHolds(services, account, (db) =>
    insertChallenge(db, { ...stored, id, accountId: account.id, startedAt: stored.codeSentAt }),
  );
  await mailCode(services, account.email, code);
  return { status: 'mfa_required', challengeId: id };
}

// Checking a password takes a while. Without this, a sign-in begun before a reset could outlive it.
function whilePasswordHolds<Result>(
  services: Services,
  account: Account,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return inTransaction(services.pool, async ({ db }) => {
    if (!(await holdPassword(db, account))) throw new Refused(wrongCredentials());
    return work(db);
  });
}
