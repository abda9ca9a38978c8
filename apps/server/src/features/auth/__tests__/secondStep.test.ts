import { expect, test, vi } from 'vitest';

import { lastCode, logIn, withToken } from '../../../../test/accounts';
import { aClient, aDepartment, world } from '../../../../test/harness';

async function aChallenge() {
  const officer = await (await aDepartment()).officer();
  const { challengeId } = (await logIn(officer)).body;
  const enter = (code) => aClient().post('/auth/mfa', { challengeId, code });
  const guess = () => enter(lastCode() === '000000' ? '111111' : '000000');
  return {
    enter,
    guessAtOnce: (length) => Promise.all(Array.from({ length }, guess)),
    resend: () => aClient().post('/auth/mfa/resend', { challengeId }),
  };
}

test("an officer's password gives no token, and mails them a code", async () => {
  const officer = await (await aDepartment()).officer({ email: 'rosa@example.org' });

  const { body } = await logIn(officer);

  expect(body).toEqual({ status: 'mfa_required', challengeId: expect.any(String) });
  expect(world.mails).toMatchObject([
    { to: 'rosa@example.org', subject: 'Your Rigseat sign-in code' },
  ]);
});

test('a member who is an officer elsewhere needs the second step', async () => {
  const member = await (await aDepartment()).member();
  await (await aDepartment()).officer({ email: member.email });

  expect((await logIn(member)).body.status).toBe('mfa_required');
});

test('the mailed code signs an officer in', async () => {
  const challenge = await aChallenge();

  const { body } = await challenge.enter(lastCode());

  expect((await withToken(body.token).get('/approvals')).status).toBe(200);
});

test('a code works once, even when it is sent twice at once', async () => {
  const challenge = await aChallenge();

  const responses = await Promise.all([challenge.enter(lastCode()), challenge.enter(lastCode())]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([
  ['12:09', 200],
  ['12:10', 401],
])('a code from 12:00 that is entered at %s answers %i', async (time, status) => {
  const challenge = await aChallenge();

  world.setTime(`2027-06-01 ${time}`);

  expect((await challenge.enter(lastCode())).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries, the right code answers %i', async (tries, status) => {
  const challenge = await aChallenge();

  await challenge.guessAtOnce(tries);

  expect((await challenge.enter(lastCode())).status).toBe(status);
});

test('of twelve guesses at once, only five are compared with the code', async () => {
  const challenge = await aChallenge();

  const responses = await challenge.guessAtOnce(12);

  expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
});

test('a code that has died can be sent again', async () => {
  const challenge = await aChallenge();
  await challenge.guessAtOnce(5);

  await challenge.resend().expect(200);

  expect((await challenge.enter(lastCode())).body.status).toBe('signed_in');
});

test('new codes do not buy endless guesses', async () => {
  const challenge = await aChallenge();

  for (let round = 0; round < 3; round += 1) {
    await challenge.guessAtOnce(5);
    await challenge.resend().expect(200);
  }

  expect((await challenge.enter(lastCode())).status).toBe(429);
});

test('no more than ten unused codes are mailed', async () => {
  const challenge = await aChallenge();

  await Promise.all(Array.from({ length: 15 }, challenge.resend));

  expect(world.mails).toHaveLength(10);
});

test('an hour after the password, no new code is sent', async () => {
  const challenge = await aChallenge();

  world.setTime('2027-06-01 13:00');

  expect((await challenge.resend()).body.code).toBe('sign_in_expired');
});

test('an officer is told when their code could not be mailed', async () => {
  const officer = await (await aDepartment()).officer();
  vi.spyOn(world.services.mailer, 'send').mockRejectedValueOnce(new Error('Mail is down'));

  const { body } = await logIn(officer).expect(503);

  expect(body.message).toBe('Your code could not be e-mailed. Try again shortly.');
});
