import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Lets sheets, fades and the theme change finish. */
const SETTLE_MS = 600;

/** Writes screenshots/<name>-light.png and -dark.png, and checks both for serious accessibility violations. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    await expectAccessible(page, `${name} in ${colorScheme}`);
  }
}

export async function expectAccessible(page: Page, description: string) {
  // These rules concern a keyboard and a web page's title, which a phone's screens do not have.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(['scrollable-region-focusable', 'document-title'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
  expect.soft(seriousViolations, description).toEqual([]);
}
