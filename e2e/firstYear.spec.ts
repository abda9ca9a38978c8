import { expect } from '@playwright/test';

import { addMonths, monthOf } from '@rigseat/domain';

import { addressFor, hoursFromNow, signedInCaller } from './support/department';
import { runCreateCommand } from './support/operator';
import {
  acceptInvitation,
  choose,
  confirm,
  enterCode,
  field,
  follow,
  heading,
  press,
  rowOf,
  uploadRoster,
} from './support/steps';
import { test } from './support/test';

test("a chief goes from an invitation to a published year, and a member's sign-up shows in a report", async ({
  page,
  rigseat,
}) => {
  const [chief, ines] = [addressFor('chief'), addressFor('ines')];
  const nextMonth = addMonths(monthOf(hoursFromNow(0)), 1);

  await test.step('the operator creates the department', () =>
    runCreateCommand(rigseat, 'Birch Run EMS', chief));

  await test.step('the chief accepts, and signs in with two steps', async () => {
    await acceptInvitation(page, await rigseat.inbox.invitationLink(chief));
    await enterCode(page, await rigseat.inbox.code(chief));
    await expect(heading(page)).toHaveText('Set up Birch Run EMS');
  });

  await test.step('adds a station', async () => {
    await follow(page, 'Add stations');
    await press(page, 'Add station');
    await field(page, 'Name').fill('Station 1');
    await confirm(page, 'Save');
    await follow(page, 'Open the checklist');
  });

  await test.step('imports the roster', async () => {
    await follow(page, 'Import a file');
    await uploadRoster(page, [
      'Name,E-mail,Qualifications',
      `Inés Muñoz,${ines},Paramedic`,
      'Wes Harlan,,EMT-B',
    ]);
    await press(page, 'Import 2 members');
    await follow(page, 'On to the checklist');
  });

  await test.step('describes a shift and how it repeats', async () => {
    await follow(page, 'Plan shifts');
    await press(page, 'Add template');
    await field(page, 'Name').fill('Medic 1');
    await field(page, 'Spot 1 name').fill('Medic');
    await confirm(page, 'Save');
    await follow(page, 'Next: patterns');
    await follow(page, 'Add pattern');
    await choose(page, 'Repeats', '24/48');
    await press(page, 'Save pattern');
  });

  await test.step('publishes a year', async () => {
    await follow(page, 'Next: publish');
    await press(page, 'Preview');
    await press(page, 'Publish');
    await follow(page, 'Open the schedule');
    await follow(page, 'Open the checklist');
    await expect(page.getByText('365 shifts to come.')).toBeVisible();
  });

  await test.step('invites the crew and enables the department', async () => {
    await press(page, 'Invite them');
    await confirm(page, 'Invite');
    await press(page, 'Enable');
    await confirm(page, 'Enable department');
    await expect(page.getByText('6 of 6 done')).toBeVisible();
  });

  await test.step('a member accepts, and takes a spot', async () => {
    await acceptInvitation(page, await rigseat.inbox.invitationLink(ines));
    await expect(heading(page)).toHaveText('Go on in the phone app');
    const phone = await signedInCaller(rigseat, ines, 'Birch Run EMS');
    const { shifts } = await phone.get(`/months/${nextMonth}`);
    // Chicago's clocks never change on a 20th or 21st, so this shift lasts 24 hours.
    const { spots } = shifts.find(({ start }) => start.startsWith(`${nextMonth}-20`));
    await phone.post(`/spots/${spots[0].id}/assign`);
  });

  await page.goto(`reports?from=${nextMonth}-20&to=${nextMonth}-20`);
  await expect(
    rowOf(page, 'Inés Muñoz').getByRole('cell', { name: '24', exact: true }),
  ).toBeVisible();
});
