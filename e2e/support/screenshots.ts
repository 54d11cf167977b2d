import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setDeviceLanguage, setFontScale } from './device-settings';
import { expect } from './fixtures';

/** Lets sheets, fades and the theme change finish. */
const SETTLE_MS = 600;
const SCREENSHOT_TIMEOUT_MS = 60_000;

const PHONE = { width: 390, height: 844 };
const DEFAULT_PROFILE = { viewport: PHONE, colorScheme: 'light', languageTag: 'en-US', fontScale: 1 } as const;

/**
 * The default profile is last, so that a test continues in it. large-text follows a profile in its own language,
 * because a language change mounts new elements, which setFontScale would miss.
 */
const DEVICE_PROFILES = {
  'small-spanish': { ...DEFAULT_PROFILE, viewport: { width: 320, height: 640 }, languageTag: 'es-ES' },
  'tablet-chinese': {
    ...DEFAULT_PROFILE,
    viewport: { width: 820, height: 1180 },
    colorScheme: 'dark',
    languageTag: 'zh-CN',
  },
  dark: { ...DEFAULT_PROFILE, colorScheme: 'dark' },
  'large-text': { ...DEFAULT_PROFILE, fontScale: 2 },
  light: DEFAULT_PROFILE,
} as const;

/** Writes screenshots/<name>-<profile>.png for each device profile, and checks light and dark with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const [profileName, { viewport, colorScheme, languageTag, fontScale }] of Object.entries(DEVICE_PROFILES)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setDeviceLanguage(page, languageTag);
    await setFontScale(page, fontScale);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}-${profileName}.png`, timeout: SCREENSHOT_TIMEOUT_MS });
    if (profileName === colorScheme) await expectAccessible(page, `${name} in ${colorScheme}`);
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
