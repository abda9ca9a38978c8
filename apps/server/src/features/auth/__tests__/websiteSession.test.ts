import { expect, test } from 'vitest';

import { lastCode } from '../../../../test/accounts';
import { aClient, aDepartment } from '../../../../test/harness';

const website = { 'X-Rigseat-Website': '1' };

async function signInAdmin() {
  const { email, password } = await (await aDepartment()).admin({ email: 'dana@example.org' });
  const { body } = await aClient(website).post('/auth/web/login', { email, password });
  const response = await aClient(website).post('/auth/web/mfa', { ...body, code: lastCode() });
  const [Cookie, ...attributes] = response.headers['set-cookie'][0].split('; ');
  return { answer: response.body, Cookie, attributes };
}

test("the website's scripts never see the token", async () => {
  const { answer, attributes } = await signInAdmin();

  expect(answer).toEqual({ status: 'signed_in' });
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']));
});

test("an admin's password alone sets no cookie", async () => {
  const { email, password } = await (await aDepartment()).admin();

  const response = await aClient(website).post('/auth/web/login', { email, password }).expect(200);

  expect(response.headers['set-cookie']).toBeUndefined();
});

test('the cookie signs the browser in', async () => {
  const { Cookie } = await signInAdmin();

  expect((await aClient({ Cookie }).get('/me')).body.email).toBe('dana@example.org');
});

test("the cookie changes nothing without the website's header", async () => {
  const { Cookie } = await signInAdmin();

  const { body } = await aClient({ Cookie }).post('/stations', { name: 'Station 9' }).expect(403);

  expect(body.code).toBe('not_from_website');
});

test("another site's form cannot sign the browser in", async () => {
  const { email, password } = await (await aDepartment()).member();

  expect((await aClient().post('/auth/web/login', { email, password })).status).toBe(403);
});

test('signing out clears the cookie and ends its session', async () => {
  const { Cookie } = await signInAdmin();

  const response = await aClient({ Cookie, ...website }).post('/auth/logout');

  expect(response.headers['set-cookie'][0]).toMatch(/^rigseat_session=;/);
  expect((await aClient({ Cookie }).get('/me')).status).toBe(401);
});

test.each(['nonsense', 'j:{"a":1}', '%E0%A4%A'])('the cookie %s signs nobody in', async (value) => {
  expect((await aClient({ Cookie: `rigseat_session=${value}` }).get('/me')).status).toBe(401);
});
