import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { tooManyTries } from '@rigseat/domain';

import { Refused } from '../../refused';
import { fingerprint } from './secrets';

// One network is stopped long before the account is, so a stranger cannot lock its owner out.
const RULES = {
  passwordsOfAccountFromNetwork: { most: 10, minutes: 15 },
  passwordsFromNetwork: { most: 100, minutes: 15 },
  passwordsOfAccount: { most: 60, minutes: 60 },
  wrongCodes: { most: 15, minutes: 60 },
  unusedCodes: { most: 10, minutes: 15 },
  resetsOfAccount: { most: 5, minutes: 60 },
  resetsFromNetwork: { most: 50, minutes: 60 },
};

export type Counter = { rule: keyof typeof RULES; subject: string };

function limiterOf(pool: Pool, rule: Counter['rule']): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule,
    points: RULES[rule].most,
    duration: RULES[rule].minutes * 60,
  });
}

export async function refuseIfSpent(pool: Pool, counters: Counter[]): Promise<void> {
  for (const { rule, subject } of counters) {
    const count = await limiterOf(pool, rule).get(fingerprint(subject));
    if (count?.remainingPoints === 0) throw new Refused(tooManyTries(count.msBeforeNext));
  }
}

/** Adds one to each counter in turn, and refuses at the first that goes past its limit. */
export async function countOrRefuse(pool: Pool, counters: Counter[]): Promise<void> {
  for (const { rule, subject } of counters) {
    const count = await limiterOf(pool, rule).penalty(fingerprint(subject));
    if (count.consumedPoints > RULES[rule].most) {
      throw new Refused(tooManyTries(count.msBeforeNext));
    }
  }
}

export async function clearCounters(pool: Pool, counters: Counter[]): Promise<void> {
  for (const { rule, subject } of counters) {
    await limiterOf(pool, rule).delete(fingerprint(subject));
  }
}
