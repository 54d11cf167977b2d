import { getComposer, openNewChat, sendPrompt } from '../support/chat';
import { API_URL } from '../support/environment';
import { expect, expectBalance, pressButton, test } from '../support/fixtures';
import { buyInSandbox } from '../support/store';

test('acceptance check 9: a chat at balance 0 is blocked and the Store opens', async ({ page, guest }) => {
  await guest.setBalance(0);
  const chatRequests: string[] = [];
  page.on('request', (request) => request.url() === `${API_URL}/chat` && chatRequests.push(request.url()));
  await page.goto('/');
  await expectBalance(page, 0);
  await openNewChat(page);

  await sendPrompt(page, 'hello');

  await expect(page.getByText('You need more credits for that')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getComposer(page)).toHaveValue('hello');
  expect(chatRequests).toEqual([]);
});

test('acceptance check 10: Plus shows as the plan, removes ads and adds 1,500 credits', async ({ page, guest }) => {
  await guest.completeChat('hello');
  await guest.setBalance(50);
  await page.goto('/');
  await expect(page.getByTestId('ad')).toBeVisible();
  await pressButton(page, /^Balance/);

  await buyInSandbox(page, 'Subscribe to Plus');

  await expect(page.getByText(/^Plus plan · Renews/)).toBeVisible();
  await pressButton(page, 'Close');
  await expectBalance(page, 1550);
  await expect(page.getByTestId('ad')).toHaveCount(0);
});

test('a purchase that the server never heard of is delivered on the next launch', async ({ page, guest: _guest }) => {
  await page.route(`${API_URL}/purchases`, (route) => route.abort());
  await page.goto('/store');
  await buyInSandbox(page, /^Buy 200 credits/);
  await expect(page.getByText(/^Your purchase is safe/)).toBeVisible();
  await page.goto('/status');
  await page.unroute(`${API_URL}/purchases`);

  await page.goto('/');

  await expectBalance(page, 250);
});
