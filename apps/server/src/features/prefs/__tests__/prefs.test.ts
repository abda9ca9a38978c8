import { expect, test } from 'vitest';

import { aDepartment } from '../../../../test/harness';
import { ALL_ON } from '../../../../test/sent';

test('every switch starts on, with a 12-hour lead', async () => {
  const member = await (await aDepartment()).member();

  expect((await member.get('/me/prefs')).body).toEqual(ALL_ON);
});

test('saved settings are read back', async () => {
  const member = await (await aDepartment()).member();

  await member.put('/me/prefs', { ...ALL_ON, reminderEmail: false, leadHours: 24 });

  expect((await member.get('/me/prefs')).body).toMatchObject({
    reminderEmail: false,
    leadHours: 24,
  });
});

test('a lead time that is not on offer is refused', async () => {
  const member = await (await aDepartment()).member();

  const { body } = await member.put('/me/prefs', { ...ALL_ON, leadHours: 5 });

  expect(body.fields).toEqual({ leadHours: 'Choose 1, 12 or 24 hours' });
});

test('a role sent along with the settings changes nothing', async () => {
  const member = await (await aDepartment()).member();

  await member.put('/me/prefs', { ...ALL_ON, role: 'admin' }).expect(200);

  expect((await member.get('/me')).body.memberships).toMatchObject([{ role: 'member' }]);
});
