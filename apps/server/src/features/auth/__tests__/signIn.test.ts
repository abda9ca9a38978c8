import { expect, test } from 'vitest';

import { logIn, withToken } from '../../../../test/accounts';
import { aDepartment, world } from '../../../../test/harness';

test('a member signs in with a password alone', async () => {
  const member = await (await aDepartment()).member({ email: 'nell@example.org' });

  const { body } = await logIn(member).expect(200);

  expect(body.status).toBe('signed_in');
  expect((await withToken(body.token).get('/me')).body.email).toBe('nell@example.org');
});

test('an address is trimmed and compared without case', async () => {
  const { password } = await (await aDepartment()).member({ email: 'nell@example.org' });

  const { body } = await logIn({ email: ' Nell@Example.ORG ', password });

  expect(body.status).toBe('signed_in');
});

test.each(['nell@example.org', 'nobody@example.org'])(
  'a wrong password for %s does not tell whether the address is known',
  async (email) => {
    await (await aDepartment()).member({ email: 'nell@example.org' });

    const { body } = await logIn({ email, password: 'not the password' }).expect(401);

    expect(body).toEqual({
      code: 'wrong_credentials',
      message: 'The e-mail address or password is wrong.',
    });
  },
);

test('a member of a department that is not enabled has not been invited yet', async () => {
  const member = await (await aDepartment({ enabled: false })).member();

  const { body } = await logIn(member).expect(403);

  expect(body.message).toBe("Your department hasn't invited you yet.");
});

test('an admin signs in before the department is enabled', async () => {
  const admin = await (await aDepartment({ enabled: false })).admin();

  expect((await logIn(admin)).body.status).toBe('mfa_required');
});

test('an inactive member still signs in', async () => {
  const member = await (await aDepartment()).member({ active: false });

  expect((await logIn(member)).body.status).toBe('signed_in');
});

test('signing out ends that session and no other', async () => {
  const member = await (await aDepartment()).member();
  const otherPhone = withToken((await logIn(member)).body.token);

  await member.post('/auth/logout').expect(204);

  expect((await member.get('/me')).status).toBe(401);
  expect((await otherPhone.get('/me')).status).toBe(200);
});

test('a session ends after 60 days without use', async () => {
  const member = await (await aDepartment()).member();

  world.setTime('2027-07-31 12:00');

  expect((await member.get('/me')).status).toBe(401);
});

test('each use gives a session another 60 days', async () => {
  const member = await (await aDepartment()).member();
  world.setTime('2027-07-30 12:00');
  await member.get('/me').expect(200);

  world.setTime('2027-09-20 12:00');

  expect((await member.get('/me')).status).toBe(200);
});
