import { test as base, expect } from '@playwright/test';

import { aDepartment } from './department';
import { withRigseat } from './withRigseat';

// Chromium logs every refusal, though a wrong password or a broken rule is a page at work.
const REFUSAL = /^Failed to load resource: .* (401|409|422) /;

export const test = base.extend({
  rigseat: [({ browserName: _ }, provide) => withRigseat(provide), { scope: 'worker' }],
  baseURL: ({ rigseat }, provide) => provide(`${rigseat.url}/web/`),
  department: async ({ rigseat }, provide) => provide(await aDepartment(rigseat)),

  // Any test fails on a console error, a script's alert, or a breach of the content security policy.
  async page({ page }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !REFUSAL.test(message.text())) faults.push(message.text());
    });
    await page.addInitScript(() => {
      globalThis.alert = (text) => console.error(`A script ran alert(${text})`);
      addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
        console.error(`${violatedDirective} blocked ${blockedURI}`),
      );
    });

    await provide(page);
    expect(faults).toEqual([]);
  },
});
