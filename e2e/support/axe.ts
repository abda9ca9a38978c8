import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

// The legacy mode runs in the page itself, which is quicker, and enough where there are no frames.
const axeOn = (page) =>
  new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], preload: false });

async function switchLook(page, look) {
  await page
    .locator('html')
    .evaluate((html, value) => (html.dataset.mantineColorScheme = value), look);
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
}

/** What axe finds serious or critical once the page has loaded, in the dark look and the light. */
export async function seriousFaults(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await switchLook(page, 'light');
  const light = await axeOn(page).withRules('color-contrast').analyze();
  await switchLook(page, 'dark');
  const dark = await axeOn(page).analyze();

  return [...dark.violations, ...light.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}
