import { expect, test } from 'vitest';

import { aClient, aDepartment } from '../../../test/harness';

const aMember = async () => (await aDepartment()).member();

test('malformed JSON is refused with a code', async () => {
  const response = await (await aMember()).post('/trades', '{"spotId":').expect(400);

  expect(response.body.code).toBe('malformed_request');
});

test('a body past the limit is refused, and the limit is named', async () => {
  const response = await (
    await aMember()
  )
    .post('/trades', { spotId: 'x'.repeat(1_100_000) })
    .expect(413);

  expect(response.body.message).toBe('This request can be at most 1 MB');
});

test('an id that is malformed is not found', async () => {
  const response = await (await aMember()).get('/shifts/twelve').expect(404);

  expect(response.body.code).toBe('not_found');
});

test('a thirteenth month is refused, naming the field', async () => {
  const response = await (await aMember()).get('/months/2027-13').expect(422);

  expect(response.body.fields).toEqual({ month: 'Give a real month, such as 2027-06' });
});

test("another department's shift is not found", async () => {
  const shift = await (await aDepartment()).shift();

  const response = await (await aMember()).get(`/shifts/${shift.id}`);

  expect(response.status).toBe(404);
});

test('an account in two departments must say which it means', async () => {
  const member = await aMember();
  await (await aDepartment()).member({ email: member.email });

  const response = await aClient({ Authorization: `Bearer ${member.token}` }).get(
    '/months/2027-06',
  );

  expect(response.body.code).toBe('department_required');
});

test("an answer carries the server's time", async () => {
  const response = await aClient().get('/health');

  expect(response.headers.date).toBe('Tue, 01 Jun 2027 17:00:00 GMT');
});
