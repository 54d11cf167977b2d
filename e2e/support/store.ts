import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Presses a buy button of the Store and answers the fake store's dialog. */
export async function buyInSandbox(page: Page, buttonName: string | RegExp, choice = 'Complete purchase') {
  await pressButton(page, buttonName);
  await pressButton(page, choice);
}
