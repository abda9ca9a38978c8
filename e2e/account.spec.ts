import { expect } from '@playwright/test';

import { aDepartment } from './support/department';
import {
  acceptInvitation,
  enterCode,
  enterPassword,
  field,
  follow,
  heading,
  openAs,
  press,
} from './support/steps';
import { test } from './support/test';

test.describe('at phone width', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('a member who forgot their password sets a new one from the mail', async ({
    page,
    rigseat,
    department,
  }) => {
    const { email } = await department.member();
    await page.goto('sign-in');
    await follow(page, 'Forgot password?');
    await expect(heading(page)).toHaveText('Forgot your password?');
    await field(page, 'E-mail').fill(email);
    await press(page, 'Send the link');

    await page.goto(await rigseat.inbox.resetLink(email));
    await field(page, 'New password').fill('a brand new password');
    await press(page, 'Change password');
    await follow(page, 'Sign in');
    await enterPassword(page, email, 'a brand new password');

    await expect(heading(page)).toHaveText('Go on in the phone app');
  });

  test('an invitation that was used says what to do next', async ({
    page,
    rigseat,
    department,
  }) => {
    const { email } = await department.invitee();
    await acceptInvitation(page, await rigseat.inbox.invitationLink(email));
    await expect(heading(page)).toHaveText('Go on in the phone app');

    await page.reload();

    await expect(heading(page)).toHaveText('This invitation no longer works');
  });

  test('two steps lead an admin to the page that they asked for', async ({
    page,
    rigseat,
    department: { admin },
  }) => {
    await page.goto('stations');

    await enterPassword(page, admin.email);
    await enterCode(page, await rigseat.inbox.code(admin.email));

    await expect(heading(page)).toHaveText('Stations');
    expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  });
});

test('after signing out, a page asks for the password again', async ({ page, department }) => {
  await openAs(page, department.admin, 'roster');
  await press(page, 'Sign out');
  await page.waitForURL('sign-in');

  await page.goto('roster');

  await expect(heading(page)).toHaveText('Sign in');
});

test('a session that ends while a page is open leads back to sign-in', async ({
  page,
  department,
}) => {
  await openAs(page, department.admin, 'qualifications');
  await expect(heading(page)).toHaveText('Qualifications');
  await department.admin.post('/auth/logout');

  await follow(page, 'Stations');

  await expect(heading(page)).toHaveText('Sign in');
});

test('an officer is kept out of the set-up', async ({ page, department }) => {
  await openAs(page, await department.member({ role: 'officer' }), 'settings');

  await expect(heading(page)).toHaveText('For admins');
  await expect(page.getByRole('link', { name: 'Settings' })).toBeHidden();
});

test("an admin of two departments switches to the other's roster", async ({
  page,
  rigseat,
  department,
}) => {
  const { admin } = await aDepartment(rigseat, {
    name: 'Birch Run EMS',
    email: department.admin.email,
  });
  await admin.post('/members', { displayName: 'Wes Harlan' });
  await openAs(page, admin, 'roster');

  await press(page, 'Alder Creek Fire: switch department');
  await page.getByRole('menuitem', { name: 'Birch Run EMS' }).click();
  await page.waitForURL('schedule');
  await follow(page, 'Roster');

  await expect(page.getByRole('table')).toContainText('Wes Harlan');
});
