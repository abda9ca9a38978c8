import { expect } from '@playwright/test';

import {
  choose,
  chooseAction,
  confirm,
  field,
  follow,
  heading,
  openAs,
  press,
  rowOf,
} from './support/steps';
import { test } from './support/test';

test('the settings that an admin saves become the rules', async ({ page, department }) => {
  await openAs(page, department.admin, 'settings');

  await page.getByLabel('Allow part shifts').uncheck();
  await field(page, 'Most hours in a row').fill('48');
  await field(page, 'Rest after the limit').fill('12');
  await press(page, 'Save');

  await expect(page.getByRole('status')).toHaveText('Settings saved');
  expect(await department.admin.get('/department')).toMatchObject({
    allowsPartShifts: false,
    maxConsecutiveHours: 48,
    minRestHours: 12,
    withdrawCutoffHours: null,
  });
});

test('leaving unsaved settings asks first', async ({ page, department }) => {
  await openAs(page, department.admin, 'settings');
  await field(page, 'Monthly minimum').fill('36');

  const stay = page.waitForEvent('dialog').then((question) => question.dismiss());
  await follow(page, 'Roster');
  await stay;

  await expect(heading(page)).toHaveText('Settings');
  await expect(field(page, 'Monthly minimum')).toHaveValue('36');
});

test('an admin says that Medic covers EMT', async ({ page, department }) => {
  await openAs(page, department.admin, 'qualifications');

  await chooseAction(page, 'Medic', 'Edit');
  await choose(page, 'Covers', 'EMT');
  await page.keyboard.press('Escape');
  await confirm(page, 'Save');

  await expect(rowOf(page, 'Medic')).toContainText('Covers EMT');
});

test('a date that the tracker supplied with a new key cannot be typed over', async ({
  page,
  request,
  department,
}) => {
  const { email } = await department.invitee();
  await openAs(page, department.admin, 'tracker');
  await press(page, 'Create key');
  await press(page, 'Create');
  await request.post('/tracker/certifications', {
    headers: { Authorization: `Bearer ${await page.getByRole('code').textContent()}` },
    data: { certifications: [{ email, qualification: 'medic', expiresOn: '2090-06-10' }] },
    failOnStatusCode: true,
  });
  await confirm(page, 'Done');

  await follow(page, 'Roster');
  await chooseAction(page, 'June Park', 'Certifications');

  await expect(field(page, 'Medic expires')).toHaveValue('Jun 10, 2090');
  await expect(field(page, 'Medic expires')).not.toBeEditable();
});
