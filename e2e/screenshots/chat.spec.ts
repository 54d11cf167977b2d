import { longPress } from '../support/chat';
import { expect, failRequests, pressButton, stallRequests, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('chat list', async ({ page, guest }) => {
  await page.goto('/');
  await expect(page.getByText('What can I help with?')).toBeVisible();
  await captureScreen(page, 'chat/list-empty');

  const [pinnedId] = await Promise.all([
    guest.completeChat('Thesis outline', { modelId: 'spark' }),
    guest.completeChat('Debounce in TypeScript'),
    guest.completeChat('Dinner in 20 minutes', { modelId: 'iris' }),
    guest.completeChat('Night trains from Vienna', { modelId: 'scout' }),
    guest.completeChat('Toast for a wedding'),
  ]);
  await guest.sendRequest('PATCH', `/conversations/${pinnedId}`, { isPinned: true });
  await page.evaluate(() => localStorage.removeItem('queries'));
  await page.reload();
  await expect(page.getByText('Pinned')).toBeVisible();
  await captureScreen(page, 'chat/list');

  await longPress(page.getByRole('button', { name: /^Toast/ }));
  await captureScreen(page, 'chat/list-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'chat/rename');
  await pressButton(page, 'Cancel');

  await longPress(page.getByRole('button', { name: /^Toast/ }));
  await pressButton(page, 'Delete');
  await captureScreen(page, 'chat/delete');
  await pressButton(page, 'Cancel');

  await page.getByLabel('Search titles and messages').fill('timer');
  await captureScreen(page, 'chat/search');
  await page.getByLabel('Search titles and messages').fill('zeppelin');
  await captureScreen(page, 'chat/search-empty');
});

test('chat list without data', async ({ page, guest: _guest }) => {
  await stallRequests(page, '/conversations');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat/list-loading');

  await failRequests(page, '/conversations');
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'chat/list-error');
});
