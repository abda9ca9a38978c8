import {
  type CodeBody,
  type CodeRequired,
  HOUR,
  type Reason,
  type SignedIn,
  signInExpired,
  timeBetween,
} from '@rigseat/domain';

import { inTransaction } from '../../db/pipeline';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { startSession } from '../sessions/startSession';
import {
  type Challenge,
  deleteChallenge,
  findChallenge,
  updateChallenge,
} from './challengeQueries';
import { findCodeRefusal, mailCode, makeCode } from './codes';
import { clearCounters, type Counter, countOrRefuse, refuseIfSpent } from './rateLimits';

/** How long after the password a new code can still be asked for. */
export const CHALLENGE_LIFE = HOUR;

export async function verifyCode(services: Services, body: CodeBody): Promise<SignedIn> {
  const { accountId } = await getChallenge(services, body.challengeId);
  const wrongCodes: Counter = { rule: 'wrongCodes', subject: accountId };
  await refuseIfSpent(services.pool, [wrongCodes]);

  const outcome = await inTransaction(services.pool, ({ db }) =>
    tryCode({ ...services, db }, body),
  );
  if ('refusal' in outcome) {
    await countOrRefuse(services.pool, [wrongCodes]);
    throw new Refused(outcome.refusal);
  }

  await clearCounters(services.pool, [{ rule: 'unusedCodes', subject: accountId }]);
  return { status: 'signed_in', token: outcome.token };
}

export async function resendCode(services: Services, challengeId: string): Promise<CodeRequired> {
  const { accountId, email } = await getChallenge(services, challengeId);
  await countOrRefuse(services.pool, [{ rule: 'unusedCodes', subject: accountId }]);

  const { code, stored } = makeCode(services, challengeId);
  await updateChallenge(services.db, challengeId, stored);
  await mailCode(services, email, code);
  return { status: 'mfa_required', challengeId };
}

// The refusal is returned, because throwing it would roll back the count of wrong tries.
async function tryCode(
  services: Services,
  { challengeId, code }: CodeBody,
): Promise<{ token: string } | { refusal: Reason }> {
  const challenge = await getChallenge(services, challengeId);
  const refusal = findCodeRefusal(services, challenge, code);
  if (refusal) {
    await updateChallenge(services.db, challengeId, { wrongTries: challenge.wrongTries + 1 });
    return { refusal };
  }

  await deleteChallenge(services.db, challengeId);
  const { accountId } = challenge;
  return { token: await startSession(services, { accountId, passedSecondStep: true }) };
}

async function getChallenge({ db, clock }: Services, id: string): Promise<Challenge> {
  const challenge = await findChallenge(db, id);
  if (!challenge || timeBetween(challenge.startedAt, clock.now()) >= CHALLENGE_LIFE) {
    throw new Refused(signInExpired());
  }
  return challenge;
}
