import { expect, test } from 'vitest';

import { logIn, withToken } from '../../../test/accounts';
import { world } from '../../../test/harness';
import { loadSample } from '../loadSample';
import { LOGINS, PASSWORD } from '../logins';

test.each([
  ['at noon', '2027-06-01 12:00'],
  ['on the night of a clock change', '2027-03-14 04:30'],
])('in a sample loaded %s, the member can clock in at once', async (_when, time) => {
  world.setTime(time);
  await loadSample(world.services);
  const signedIn = await logIn({ email: LOGINS.member.email, password: PASSWORD });
  const member = withToken(signedIn.body.token);
  const [current] = (await member.get('/me/shifts')).body.assignments;

  const response = await member.post(`/spots/${current.id}/clock-in`);

  expect(response.body.at).toBe(world.services.clock.now());
});
