import { API_URL } from '../support/environment';
import { disconnectApi, expect, pressButton, stallRequests, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { buyInSandbox } from '../support/store';

test('Store', async ({ page, guest }) => {
  await guest.completeChat('Plan a weekend in Lisbon');
  await page.goto('/');
  await expect(page.getByTestId('ad')).toBeVisible();
  await captureScreen(page, 'store/ad');

  await pressButton(page, /^Balance/);
  await expect(page.getByText('Credit packs')).toBeVisible();
  await captureScreen(page, 'store/free');

  await buyInSandbox(page, 'Subscribe to Plus');
  await expect(page.getByText('Your plan')).toBeVisible();
  await captureScreen(page, 'store/subscribed');

  await pressButton(page, 'History');
  await expect(page.getByText('Welcome credits')).toBeVisible();
  await captureScreen(page, 'store/history');
});

test('Store when it cannot help at once', async ({ page, guest }) => {
  await guest.setBalance(0);
  await page.goto('/store?reason=insufficient_credits');
  await expect(page.getByText('Credit packs')).toBeVisible();
  await captureScreen(page, 'store/insufficient-credits');

  await page.route(`${API_URL}/products`, (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/store?reason=plan_required');
  await expect(page.getByText('Purchases aren’t available')).toBeVisible();
  await captureScreen(page, 'store/unavailable');
});

test('Store without offers', async ({ page, guest: _guest }) => {
  await stallRequests(page, '/products');
  await page.goto('/store');
  await expect(page.getByText('Your balance')).toBeVisible();
  await captureScreen(page, 'store/loading');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This needs a connection' })).toBeVisible();
  await captureScreen(page, 'store/offline');
});
