import { expect } from '@playwright/test';

import { PASSWORD } from './department';

export const press = (within, name) => within.getByRole('button', { name, exact: true }).click();
export const follow = (within, name) => within.getByRole('link', { name, exact: true }).click();
export const field = (within, label) =>
  within.getByLabel(label, { exact: true }).and(within.locator('input'));
export const heading = (page) => page.getByRole('heading', { level: 1 });
export const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

export async function choose(page, label, option) {
  await field(page, label).press('ArrowDown');
  await page.getByRole('option', { name: option }).click();
}

/** Presses a dialog's button, and waits for the dialog to finish. */
export async function confirm(page, name) {
  await press(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseAction(page, subject, action) {
  await press(page, `Actions for ${subject}`);
  await page.getByRole('menuitem', { name: action }).click();
}

export async function enterPassword(page, email, password = PASSWORD) {
  await expect(heading(page)).toHaveText('Sign in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

export async function enterCode(page, code) {
  await field(page, 'Code').fill(code);
  await press(page, 'Verify');
}

export async function acceptInvitation(page, link) {
  await page.goto(link);
  await field(page, 'Choose a password').fill(PASSWORD);
  await press(page, 'Accept invitation');
}

/** Opens a page in a browser where `person` is already signed in. */
export async function openAs(page, person, address) {
  await page
    .context()
    .addCookies([{ name: 'rigseat_session', value: person.token, domain: 'localhost', path: '/' }]);
  await page.goto(address);
}

export function uploadRoster(page, lines) {
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  return page.getByLabel('Roster file').setInputFiles(file);
}
