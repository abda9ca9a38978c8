import { randomInt } from 'node:crypto';

import {
  codeExpired,
  codeNotSent,
  type Instant,
  MINUTE,
  type Reason,
  timeBetween,
  wrongCode,
} from '@rigseat/domain';

import { Refused } from '../../refused';
import type { Services } from '../../services';
import { keyedHash } from './secrets';

const CODE_MINUTES = 10;
const MOST_WRONG_TRIES = 5;

type StoredCode = { codeHash: string; codeSentAt: Instant; wrongTries: number };

// A plain hash of six digits could be undone by trying them all.
function hashCode({ sessionSecret }: Services, challengeId: string, code: string): string {
  return keyedHash(sessionSecret, `code ${challengeId} ${code}`);
}

export function makeCode(
  services: Services,
  challengeId: string,
): { code: string; stored: StoredCode } {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(services, challengeId, code);
  return { code, stored: { codeHash, codeSentAt: services.clock.now(), wrongTries: 0 } };
}

export function findCodeRefusal(
  services: Services,
  challenge: StoredCode & { id: string },
  code: string,
): Reason | null {
  const isOld = timeBetween(challenge.codeSentAt, services.clock.now()) >= CODE_MINUTES * MINUTE;
  if (isOld || challenge.wrongTries >= MOST_WRONG_TRIES) return codeExpired();
  return challenge.codeHash === hashCode(services, challenge.id, code) ? null : wrongCode();
}

/** Sent at once and not by a job, since a job would keep the code in the database. */
export async function mailCode(
  { mailer, logger }: Services,
  to: string,
  code: string,
): Promise<void> {
  try {
    await mailer.send({
      to,
      subject: 'Your Rigseat sign-in code',
      paragraphs: [
        `Your Rigseat code is ${code}`,
        `It works once, for ${CODE_MINUTES} minutes. If you are not signing in, somebody else knows your password: reset it now.`,
      ],
    });
  } catch (error) {
    logger.warn({ err: error }, 'A sign-in code could not be mailed');
    throw new Refused(codeNotSent());
  }
}
