import { expect, test } from 'vitest';

import { accept, lastCode, lastLinkToken, logIn, withToken } from '../../../../test/accounts';
import { aClient, world } from '../../../../test/harness';
import { foundDepartment } from '../foundDepartment';
import { readFounding } from '../readFounding';

const email = 'dana@example.org';
const args = [
  '--name',
  'Pine Ridge',
  '--timezone',
  'America/Denver',
  '--admin-name',
  'Dana',
  '--admin-email',
  email,
];

const found = (services = world.services) => foundDepartment(services, readFounding(args));
const listDepartments = () => world.services.db.selectFrom('departments').select('name').execute();

test('the first admin goes from the mailed link to a department that is not yet enabled', async () => {
  await found();
  await accept(await lastLinkToken(email), 'a new password');
  const { body: challenge } = await logIn({ email, password: 'a new password' });
  const { body: session } = await aClient().post('/auth/mfa', { ...challenge, code: lastCode() });

  const { body } = await withToken(session.token).get('/department');

  expect(body).toMatchObject({ name: 'Pine Ridge', timezone: 'America/Denver', enabled: false });
});

test('the invitation is mailed at once, and not again by a running server', async () => {
  await found();
  expect(world.mails).toHaveLength(1);

  await world.runJobs();
  expect(world.mails).toHaveLength(1);
});

test('when the mail fails, no department is left behind', async () => {
  const mailer = { send: () => Promise.reject(new Error('Mail is down')) };

  await expect(found({ ...world.services, mailer })).rejects.toThrow('check SMTP_URL');

  expect(await listDepartments()).toEqual([]);
});

test('a second run mails a new link to the same department', async () => {
  await found();
  world.setTime('2027-07-01 12:00');

  await found();

  expect(await listDepartments()).toEqual([{ name: 'Pine Ridge' }]);
  expect((await accept(await lastLinkToken(email))).status).toBe(204);
});

test('a run after the admin has joined is refused', async () => {
  await found();
  await accept(await lastLinkToken(email));

  await expect(found()).rejects.toThrow('dana@example.org has already joined this department');
});

test('every argument at fault is named', () => {
  expect(() =>
    readFounding(['--name', 'Pine Ridge', '--timezone', 'Denver', '--admin-email', email]),
  ).toThrow(
    '--timezone: Give a time zone by its place, such as America/Chicago\n--admin-name is missing',
  );
});
