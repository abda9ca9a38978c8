import { createHash, createHmac } from 'node:crypto';

/** The same for the same text, and out of reach of anyone who has only the database. */
export function keyedHash(sessionSecret: string, text: string): string {
  return createHmac('sha256', sessionSecret).update(text).digest('hex');
}

/** What the database keeps of a token or key that is too long to guess. */
export function fingerprint(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
