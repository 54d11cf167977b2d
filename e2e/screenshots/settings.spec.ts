import { ApiUser, createEmailAddress } from '../support/api';
import { expect, failRequests, pressButton, stallRequests, storeSession, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('Settings of a guest', async ({ page, guest: _guest }) => {
  await page.goto('/settings');
  await expect(page.getByText('Randomness')).toBeVisible();
  await captureScreen(page, 'settings/main');
  await page.getByText('Export my data').evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'settings/account');

  await pressButton(page, /^Instructions/);
  await page.getByRole('radio', { name: 'Friendly' }).click();
  await page.getByRole('radio', { name: 'Brief' }).click();
  await captureScreen(page, 'settings/instructions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^About and privacy/);
  await captureScreen(page, 'settings/about');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out-guest');
  await pressButton(page, 'Add an email first');
  await captureScreen(page, 'settings/add-email');
});

test('Settings of a subscriber', async ({ page }) => {
  const email = createEmailAddress();
  await ApiUser.signIn(email, 'iPad Air');
  const owner = await ApiUser.signIn(email, 'Pixel 9');
  await owner.subscribeToPlus();
  await storeSession(page, owner);
  await page.goto('/settings');

  await pressButton(page, /^Devices/);
  await expect(page.getByText('iPad Air')).toBeVisible();
  await captureScreen(page, 'settings/devices');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings/delete-account');
});

test('appearance and language', async ({ page, guest: _guest }) => {
  await page.goto('/settings');
  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Lagoon' }).click();
  await captureScreen(page, 'settings/appearance');
  await pressButton(page, 'Back');

  await pressButton(page, /^Language/);
  await captureScreen(page, 'settings/language');
});

test('Settings without data', async ({ page, guest: _guest }) => {
  await stallRequests(page, '/{account,settings}');
  await page.goto('/settings');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'settings/loading');

  await failRequests(page, '/{account,settings}');
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'settings/error');
});
