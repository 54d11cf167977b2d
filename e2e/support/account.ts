import type { Page } from '@playwright/test';

import { readLastEmail } from './api';
import { expect, pressButton } from './fixtures';

/** Completes the email form that is on screen, and the code screen after it. */
export async function submitEmailAndCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill((await readLastEmail(email)).code);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
