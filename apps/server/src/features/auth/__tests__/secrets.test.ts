import { expect, test } from 'vitest';

import {
  anInvitee,
  dumpDatabase,
  lastCode,
  lastLinkToken,
  logIn,
  withToken,
} from '../../../../test/accounts';
import { aClient, aDepartment, world } from '../../../../test/harness';

/** Sends one of each kind of secret through the server, and leaves them all usable. */
async function handleEverySecret() {
  const admin = await (await aDepartment()).admin({ email: 'dana@example.org' });
  await logIn(admin).expect(200);
  const code = lastCode();
  await aClient().post('/auth/mfa', { challengeId: admin.id, code }).expect(401);
  await aClient().post('/auth/login', `{"password": "${admin.password}"`).expect(400);

  const invitee = await anInvitee(admin);
  await aClient().get(`/auth/invitation?token=${invitee.token}`).expect(200);

  await aClient().post('/auth/forgot-password', { email: admin.email });
  const resetToken = await lastLinkToken(admin.email);
  await aClient()
    .post('/auth/reset-password', { token: resetToken, password: 'short' })
    .expect(422);

  const { key } = (await admin.post('/tracker/keys', { name: 'Tracker' })).body;
  await withToken(key).post('/tracker/certifications', { certifications: [] }).expect(200);
  return [admin.password, admin.token, code, invitee.token, resetToken, key];
}

function foundIn(text, secrets) {
  return secrets.filter((secret) => new RegExp(String.raw`\b${secret}\b`).test(text));
}

test('the logs hold no password, code, token or key', async () => {
  const secrets = await handleEverySecret();

  const logs = JSON.stringify(world.logs);

  expect(logs).toContain('/auth/invitation');
  expect(foundIn(logs, secrets)).toEqual([]);
});

test('the database holds no password, code, token or key', async () => {
  const secrets = await handleEverySecret();

  const dump = await dumpDatabase();

  expect(dump).toContain('dana@example.org');
  expect(foundIn(dump, secrets)).toEqual([]);
});

test('a job that waits to mail a link does not hold its token', async () => {
  const admin = await (await aDepartment()).admin();
  await admin.post('/members', { displayName: 'Nell Ortiz', email: 'nell@example.org' });

  const dump = await dumpDatabase();

  expect(dump).toContain('mailInvitation');
  expect(dump).not.toContain(await lastLinkToken('nell@example.org'));
});
