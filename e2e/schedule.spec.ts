import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseAction, confirm, field, openAs, press } from './support/steps';
import { test } from './support/test';

const JUNE_12 = { start: '2090-06-12T07:00:00-05:00', end: '2090-06-12T19:00:00-05:00' };

test('a new spot named Paramedic requires Medic without being told', async ({
  page,
  department,
}) => {
  await openAs(page, department.admin, 'schedule/2090-06-12');

  await press(page, 'Add shift');
  await field(page, 'Station').fill('Station 1');
  await field(page, 'Name').fill('Parade');
  await field(page, 'Spot 1 name').fill('Paramedic');
  await confirm(page, 'Save');

  const { shifts } = await department.admin.get('/months/2090-06');
  expect(shifts).toMatchObject([{ spots: [{ requiredQuals: ['medic'] }] }]);
});

test('a cancelled shift leaves the day', async ({ page, department }) => {
  for (const name of ['Medic 1', 'Parade', 'Engine 1'])
    await department.shift({ ...JUNE_12, name });
  await openAs(page, department.admin, 'schedule/2090-06-12');

  await chooseAction(page, 'Parade at Station 1', 'Cancel shift');
  await confirm(page, 'Cancel shift');

  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Engine 1', 'Medic 1']);
});

test('a download holds what the report shows', async ({ page, department }) => {
  const june = await department.invitee();
  const { spots } = await department.shift(JUNE_12);
  await department.admin.post(`/spots/${spots[0].id}/assign`, { memberId: june.id });
  await openAs(page, department.admin, 'reports?from=2090-06-01&to=2090-06-30&search=june');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download CSV'),
  ]);

  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows).toEqual(['"June Park",12,0,0,,,"Active"']);
});
