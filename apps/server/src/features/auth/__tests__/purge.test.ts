import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { logIn } from '../../../../test/accounts';
import { aClient, aDepartment, at, world } from '../../../../test/harness';
import { purgeSignIns } from '../purgeSignIns';

beforeEach(() => vi.setSystemTime(at('2027-06-01 12:00')));
afterEach(() => vi.useRealTimers());

test.each([
  ['2027-06-01 12:05', ['challenges', 'password_resets', 'rate_limits', 'sessions']],
  ['2027-06-01 13:00', ['sessions']],
  ['2027-07-31 12:00', []],
])('of what was begun on June 1 at noon, a purge at %s keeps %j', async (time, kept) => {
  const officer = await (await aDepartment()).officer();
  await logIn(officer);
  await aClient().post('/auth/forgot-password', { email: officer.email });

  world.setTime(time);
  await purgeSignIns(world.services);

  const { rows } = await world.services.pool.query(`
    select 'challenges' as name from challenges
    union select 'password_resets' from password_resets
    union select 'rate_limits' from rate_limits
    union select 'sessions' from sessions
    order by name
  `);
  expect(rows.map(({ name }) => name)).toEqual(kept);
});
