import { createEmailAddress } from '../support/api';
import { disconnectApi, expect, pressButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'sign-in/welcome');

  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in/invalid-email');

  await page.getByLabel('Email address').fill(createEmailAddress());
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in/code');

  await page.getByLabel('Six-digit code').fill('000000');
  await captureScreen(page, 'sign-in/wrong-code');

  await page.goto('/sign-in-link?token=expired');
  await expect(page.getByText('That link didn’t work')).toBeVisible();
  await captureScreen(page, 'sign-in/invalid-link');

  await disconnectApi(page);
  await page.goto('/');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in/offline');
});

test('revoked session', async ({ page, guest }) => {
  await guest.sendRequest('POST', '/auth/sign-out');
  await page.goto('/');
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'sign-in/revoked');
});

test('unknown link', async ({ page, guest: _guest }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText('There’s nothing here')).toBeVisible();
  await captureScreen(page, 'sign-in/not-found');
});
