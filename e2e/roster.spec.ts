import { expect } from '@playwright/test';

import { chooseAction, confirm, field, openAs, press, rowOf } from './support/steps';
import { test } from './support/test';

test('search finds a name that is typed without its accents', async ({ page, department }) => {
  await department.invitee({ displayName: 'Inés Muñoz' });
  await openAs(page, department.admin, 'roster');

  await page.getByRole('searchbox').fill('munoz, ines');

  await expect(page.locator('tbody tr')).toHaveText([/Inés Muñoz/]);
});

test("the server's refusal of an address shows under its field", async ({ page, department }) => {
  await openAs(page, department.admin, 'roster');

  await press(page, 'Add member');
  await field(page, 'Name').fill('Wes Harlan');
  await field(page, 'E-mail').fill(department.admin.email);
  await press(page, 'Save');

  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(
    'Another member has this address',
  );
});

test('a new phone number does not give back a qualification that was taken away meanwhile', async ({
  page,
  department,
}) => {
  const june = await department.invitee({ qualifications: ['medic'] });
  await openAs(page, department.admin, 'roster');
  await chooseAction(page, 'June Park', 'Edit');
  await department.admin.patch(`/members/${june.id}`, { qualifications: [] });

  await field(page, 'Phone').fill('555-0101');
  await confirm(page, 'Save');

  expect(await department.admin.get(`/members/${june.id}`)).toMatchObject({
    phone: '555-0101',
    qualifications: [],
  });
});

test('a date that is half typed does not erase the one on file', async ({ page, department }) => {
  await department.invitee();
  await openAs(page, department.admin, 'roster');
  await chooseAction(page, 'June Park', 'Certifications');
  await field(page, 'Medic expires').fill('2020-06-10');
  await confirm(page, 'Save');

  await chooseAction(page, 'June Park', 'Certifications');
  await field(page, 'Medic expires').press('Backspace');
  await press(page, 'Save');

  await expect(field(page, 'Medic expires')).toHaveAccessibleDescription(
    'Enter a whole, real date',
  );
  await expect(rowOf(page, 'June Park')).toContainText('Medic · expired');
});

test('removing a member first shows the spots that will open', async ({ page, department }) => {
  const june = await department.invitee();
  const { spots } = await department.shift({
    start: '2090-06-12T07:00:00-05:00',
    end: '2090-06-12T19:00:00-05:00',
  });
  await department.admin.post(`/spots/${spots[0].id}/assign`, { memberId: june.id });
  await openAs(page, department.admin, 'roster');

  await chooseAction(page, 'June Park', 'Remove');

  await expect(page.getByRole('listitem')).toHaveText([
    'Mon, Jun 12, Day · Medic · Station 1, 07:00 – 19:00',
  ]);
  await confirm(page, 'Remove');
  await expect(page.locator('tbody tr')).toHaveText([/Dana Whitfield/]);
});
