import { ApiUser, createEmailAddress } from '../support/api';
import { expect, pressButton, storeSession, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('Settings of a guest', async ({ page, guest: _guest }) => {
  await page.goto('/settings');
  await expect(page.getByText('Randomness')).toBeVisible();
  await captureScreen(page, 'settings/main');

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
  const slider = page.getByRole('slider', { name: 'Text size' });
  await slider.click({ position: { x: ((await slider.boundingBox())?.width ?? 0) - 2, y: 24 } });
  await expect(page.getByText('130%')).toBeVisible();
  await pressButton(page, 'Back');

  await page.setViewportSize({ width: 320, height: 700 });
  await pressButton(page, /^Language/);
  await captureScreen(page, 'settings/language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByText('Invitado').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/spanish-large-text');

  await pressButton(page, /^Plan y créditos/);
  await expect(page.getByText('Planes')).toBeVisible();
  await captureScreen(page, 'store/spanish-large-text');
});
