import { hash } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';

import { addTime, HOUR, idParamsSchema, linkExpired } from '@rigseat/domain';
import type { ResetPasswordBody } from '@rigseat/domain/admin';

import { inTransaction } from '../../db/pipeline';
import { enqueueJobs } from '../../jobs/queries';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { deleteSessionsOf } from '../sessions/queries';
import { updatePassword } from './accountQueries';
import { deleteChallengesOf } from './challengeQueries';
import { type Network, passwordCounters } from './checkPassword';
import { clearCounters, countOrRefuse } from './rateLimits';
import { deleteResetsOf, findLiveReset, insertReset } from './resetQueries';
import { fingerprint, keyedHash } from './secrets';

const LINK_LIFE = HOUR;

function tokenOf({ sessionSecret }: Services, resetId: string): string {
  return keyedHash(sessionSecret, `reset ${resetId}`);
}

/** Takes the same steps for an unknown address, so that neither the answer nor its timing tells. */
export async function requestReset(
  services: Services,
  email: string,
  network: Network = '',
): Promise<void> {
  await countOrRefuse(services.pool, [
    { rule: 'resetsFromNetwork', subject: network },
    { rule: 'resetsOfAccount', subject: email },
  ]);

  const id = randomUUID();
  const tokenHash = fingerprint(tokenOf(services, id));
  const expiresAt = addTime(services.clock.now(), LINK_LIFE);
  await inTransaction(services.pool, async ({ db }) => {
    await insertReset(db, { id, email, tokenHash, expiresAt });
    await enqueueJobs(db, 'mailReset', [{ id }]);
  });
}

export async function mailReset(services: Services, payload: unknown): Promise<void> {
  const { id } = idParamsSchema.parse(payload);
  const token = tokenOf(services, id);
  const reset = await findLiveReset(services.db, fingerprint(token), services.clock.now());
  if (!reset) return;

  await services.mailer.send({
    id,
    to: reset.email,
    subject: 'Reset your Rigseat password',
    paragraphs: [
      'Somebody asked to reset the password of your Rigseat account. The link works once, for an hour.',
      'If it was not you, ignore this message. Your password stays as it is.',
    ],
    link: {
      label: 'Choose a new password',
      url: `${services.publicUrl}/web/reset-password?token=${token}`,
    },
  });
}

export async function resetPassword(
  services: Services,
  { token, password }: ResetPasswordBody,
  network: Network = '',
): Promise<void> {
  const { accountId, email } = await getReset(services, token);
  const passwordHash = await hash(password);

  await inTransaction(services.pool, async ({ db }) => {
    await updatePassword(db, accountId, passwordHash);
    // The account is locked now, so of two uses at once the second finds the link gone.
    await getReset({ ...services, db }, token);
    await deleteResetsOf(db, accountId);
    await deleteChallengesOf(db, accountId);
    await deleteSessionsOf(db, accountId);
  });

  await clearCounters(services.pool, [
    ...passwordCounters(email, network).filter(({ rule }) => rule !== 'passwordsFromNetwork'),
    { rule: 'wrongCodes', subject: accountId },
    { rule: 'unusedCodes', subject: accountId },
  ]);
}

async function getReset(
  { db, clock }: Services,
  token: string,
): Promise<{ accountId: string; email: string }> {
  const reset = await findLiveReset(db, fingerprint(token), clock.now());
  if (!reset) throw new Refused(linkExpired());
  return reset;
}
