import type { Page } from '@playwright/test';

import { createEmailAddress, readLastEmail } from '../support/api';
import { expect, expectBalance, pressButton, test } from '../support/fixtures';

async function requestEmail(page: Page) {
  const address = createEmailAddress();
  await page.goto('/');
  await page.getByLabel('Email address').fill(address);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  return readLastEmail(address);
}

test('acceptance check 1: new user', async ({ page }) => {
  const { code } = await requestEmail(page);

  await page.getByLabel('Six-digit code').fill(code);

  await expectBalance(page, 50);
  await expect(page.getByRole('button', { name: 'Start a conversation' })).toBeVisible();
});

test('the emailed link signs in', async ({ page }) => {
  const { linkToken } = await requestEmail(page);

  await page.goto(`/sign-in-link?token=${linkToken}`);

  await expectBalance(page, 50);
});

test('a guest stays signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Continue without an account');
  await expectBalance(page, 50);

  await page.reload();

  await expectBalance(page, 50);
});
