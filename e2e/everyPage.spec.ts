import { expect } from '@playwright/test';

import { seriousFaults } from './support/axe';
import { FORMULA, makeBusy, SCRIPT } from './support/busyDepartment';
import { openAs, uploadRoster } from './support/steps';
import { test } from './support/test';

/** Each signed-in page, with the text of a user that it must show as it was typed. */
function pagesOf({ day, month, days, pattern, publication }) {
  return [
    [`schedule/${month}`, SCRIPT],
    [`schedule/${day}`, FORMULA],
    ['templates', SCRIPT],
    ['patterns', SCRIPT],
    [`patterns/${pattern.id}`, SCRIPT],
    ['publish', 'Up to 400 days'],
    [`publish/${publication.id}`, FORMULA],
    [`reports?${days}`, FORMULA],
    [`reports/coverage?${days}`, SCRIPT],
    [`reports/shift-reports?${days}`, SCRIPT],
    [`reports/missed-clock-ins?${days}`, FORMULA],
    [`reports/trades?${days}`, FORMULA],
    [`reports/certifications?${days}`, FORMULA],
    [`reports/history?${days}`, SCRIPT],
    ['roster', FORMULA],
    ['checklist', 'Alder Creek Fire'],
    ['settings', 'Clock-in window'],
    ['stations', SCRIPT],
    ['qualifications', SCRIPT],
    ['tracker', SCRIPT],
    ['import', 'Drop your roster here'],
  ];
}

async function expectSound(page, text) {
  await expect(page.getByRole('main')).toContainText(text);
  expect.soft(await seriousFaults(page), page.url()).toEqual([]);
}

test("every signed-in page shows users' text as text, with no serious fault of access", async ({
  page,
  rigseat,
  department,
}) => {
  test.slow();
  for (const [address, text] of pagesOf(await makeBusy(rigseat, department))) {
    await test.step(address, async () => {
      await openAs(page, department.admin, address);
      await expectSound(page, text);
    });
  }

  await uploadRoster(page, ['Name,Qualifications', `${FORMULA},AEMT`, `${SCRIPT},EMT`]);
  await expectSound(page, FORMULA);
});

test('no account page has a serious fault of access at phone width', async ({
  page,
  rigseat,
  department,
}) => {
  const { email } = await department.invitee({ displayName: SCRIPT });
  await page.setViewportSize({ width: 320, height: 640 });

  for (const [address, text] of [
    [await rigseat.inbox.invitationLink(email), SCRIPT],
    ['sign-in', 'Sign in'],
    ['forgot-password', 'Forgot your password?'],
    ['reset-password?token=unused', 'Choose a new password'],
  ]) {
    await page.goto(address);
    await expectSound(page, text);
  }
});
