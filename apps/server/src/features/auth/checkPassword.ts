import { hash, verify } from '@node-rs/argon2';

import type { LoginBody } from '@rigseat/domain';

import type { Services } from '../../services';
import { type Account, findAccount } from './accountQueries';
import { type Counter, countOrRefuse, refuseIfSpent } from './rateLimits';

/** The IP address that a request came from. Express has none once the caller has hung up. */
export type Network = string | undefined;

export function passwordCounters(email: string, network: Network = ''): Counter[] {
  return [
    { rule: 'passwordsOfAccountFromNetwork', subject: `${email} ${network}` },
    { rule: 'passwordsFromNetwork', subject: network },
    { rule: 'passwordsOfAccount', subject: email },
  ];
}

/** The account that this address and password open, or null. Only failures count towards a limit. */
export async function checkPassword(
  { db, pool }: Services,
  { email, password }: LoginBody,
  network: Network,
): Promise<Account | null> {
  const counters = passwordCounters(email, network);
  await refuseIfSpent(pool, counters);

  const account = await findAccount(db, email);
  // An unknown address must take as long as a wrong password.
  if (!account) await hash(password);
  if (!account || !(await verify(account.passwordHash, password))) {
    await countOrRefuse(pool, counters);
    return null;
  }

  // Guesses that are sent together all pass the first check. The right one must not stand out.
  await refuseIfSpent(pool, counters);
  return account;
}
