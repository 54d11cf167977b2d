import {
  choosePhoto,
  getComposer,
  getNewestReply,
  longPress,
  openNewChat,
  openVisionGuard,
  openThread,
  sendPrompt,
  startComparison,
  waitForReplyCost,
} from '../support/chat';
import { disconnectApi, expect, pressButton, test } from '../support/fixtures';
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

  await page.getByLabel('Search titles and messages').fill('timer');
  await captureScreen(page, 'chat/search');
  await page.getByLabel('Search titles and messages').fill('zeppelin');
  await captureScreen(page, 'chat/search-empty');
});

test('thread', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('How do I debounce a search?', { modelId: 'spark' }));
  await pressButton(page, 'Regenerate');
  await expect(page.getByText('2 / 2')).toBeVisible();
  await getComposer(page).fill('Show it as a React hook');
  await captureScreen(page, 'chat/thread');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'chat/reply-menu');
  await pressButton(page, 'Try another model');
  await captureScreen(page, 'chat/model-picker');

  await openThread(page, await guest.completeChat('Area of a circle'));
  await sendPrompt(page, 'Compare train, plane and car');
  await expect(page.getByText('wins on almost everything')).toBeVisible();
  await captureScreen(page, 'chat/math-and-table');
  await getNewestReply(page).getByRole('button', { name: '1 credit' }).click();
  await captureScreen(page, 'chat/cost');

  await openThread(page, await guest.completeChat('What is in the news?', { modelId: 'scout' }));
  await sendPrompt(page, 'And tomorrow? [slow]');
  await expect(getNewestReply(page)).toContainText(/Writing.*Three/);
  await captureScreen(page, 'chat/search-streaming');
});

test('photos and failures', async ({ page, guest: _guest }) => {
  await openNewChat(page);
  await captureScreen(page, 'chat/new');
  await openVisionGuard(page);
  await captureScreen(page, 'chat/vision-guard');
  await choosePhoto(page);
  await getComposer(page).fill('Write a haiku about this [refuse]');
  await captureScreen(page, 'chat/photo-draft');

  await pressButton(page, 'Send');
  await expect(page.getByText('Iris declined to answer')).toBeVisible();
  await pressButton(page, 'View photo');
  await captureScreen(page, 'chat/photo-viewer');
  await pressButton(page, 'Close');
  await disconnectApi(page);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'chat/failed-offline');
});

test('comparison and stop', async ({ page, guest: _guest }) => {
  await openNewChat(page);
  await startComparison(page, 'Iris', 'Name my bakery. Three ideas.');
  await captureScreen(page, 'chat/compare');

  await page.getByRole('button', { name: 'Keep this answer' }).first().click();
  await waitForReplyCost(page);
  await sendPrompt(page, 'Write a note about it [slow]');
  await expect(getNewestReply(page)).toContainText('warm');
  await pressButton(page, 'Stop');
  await longPress(page.getByText('Write a note about it'));
  await pressButton(page, 'Edit and resend');
  await captureScreen(page, 'chat/stopped-and-editing');
});
