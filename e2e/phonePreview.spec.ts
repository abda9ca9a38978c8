import { expect } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

import { PASSWORD } from './support/department';
import { freePort } from './support/freePort';
import { press } from './support/steps';
import { test as base } from './support/test';

const test = base.extend({
  // The production server answers no other origin, so the preview's own passes its calls on.
  async previewUrl({ rigseat }, provide, { outputDir }) {
    const port = await freePort();
    const config = {
      root: fileURLToPath(new URL('../apps/mobile/dev/preview', import.meta.url)),
      logLevel: 'error',
      define: { 'import.meta.env.VITE_SERVER_PORT': port },
      build: {
        outDir: outputDir,
        minify: false,
        rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
      },
      preview: { port, proxy: { '^/(?!$|assets/)': { target: rigseat.url, ws: true } } },
    };
    await build(config);
    const server = await preview(config);
    await provide(`http://localhost:${port}`);
    await server.close();
  },
});

test.use({ viewport: { width: 390, height: 844 } });

test("a member signs in to the phone's preview and takes a spot", async ({
  previewUrl,
  page,
  department,
}) => {
  // It is about noon in this zone, so a shift an hour from now is on the day that Month opens at.
  const hoursPastNoon = new Date().getUTCHours() - 12;
  await department.admin.patch('/department', {
    timezone: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`,
  });
  await department.shift({ startsInHours: 1 });
  const june = await department.member();

  await page.goto(previewUrl);
  await page.getByLabel('E-mail').fill(june.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await page.getByLabel(/^Day · \d\d:/).click();
  await press(page, /^Sign up/);

  await expect(page.getByText('June Park')).toBeVisible();
  expect(await june.get('/me/shifts')).toMatchObject({ assignments: [{ label: 'Medic' }] });
});
