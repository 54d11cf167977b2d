import { randomUUID } from 'node:crypto';

import type { MessagePage } from '@/services/api/generated';

import {
  choosePhoto,
  getComposer,
  getNewestReply,
  longPress,
  openNewChat,
  openThread,
  sendPrompt,
  startComparison,
  waitForReplyCost,
} from '../support/chat';
import { API_URL } from '../support/environment';
import { disconnectApi, expect, failRequests, pressButton, stallRequests, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const MARKDOWN_SAMPLE = `## Brewing *good* tea

Use fresh water[^1], and ***never*** boil green tea. In HTML, write \`80&deg;C\`.

| Tea | Minutes | °C |
| - | :-: | -: |
| Green | 2 | 80 |
| Black | 4 | 100 |

- [x] Warm the pot
- [ ] Read [the guide](https://tea.example)

[^1]: Reboiled water tastes flat.`;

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
});

test('menus', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('A dinner recipe'));
  await pressButton(page, 'Chat options');
  await pressButton(page, 'Instructions for this chat');
  await captureScreen(page, 'chat/instructions');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Select text');
  await captureScreen(page, 'chat/select-text');
  await page.reload();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Report');
  await captureScreen(page, 'chat/report');
});

test('rich replies', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('Area of a circle'));
  await sendPrompt(page, 'Compare train, plane and car');
  await expect(page.getByText('wins on almost everything')).toBeVisible();
  await captureScreen(page, 'chat/math-and-table');
  await getNewestReply(page).getByRole('button', { name: '1 credit' }).click();
  await captureScreen(page, 'chat/cost');

  await openThread(page, await guest.completeChat('What is in the news?', { modelId: 'scout' }));
  await captureScreen(page, 'chat/web-search');

  await openThread(page, await guest.completeChat('hello'));
  await sendPrompt(page, 'Count to 200 [slow]');
  await expect(getNewestReply(page)).toContainText(/Writing.*Line 1/);
  await captureScreen(page, 'chat/streaming');
  await pressButton(page, 'Stop');
});

test('photos and failures', async ({ page, guest: _guest }) => {
  await openNewChat(page);
  await captureScreen(page, 'chat/new');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'chat/attach');
  await pressButton(page, /^Choose from your photos/);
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

test('denied camera', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('hello', { modelId: 'iris' }));
  await pressButton(page, 'Attach');
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Medley can’t use the camera')).toBeVisible();
  await captureScreen(page, 'chat/camera-denied');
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

test('thread without data', async ({ page, guest: _guest }) => {
  await page.goto(`/chat/${randomUUID()}`);
  await expect(page.getByText('This chat is gone')).toBeVisible();
  await captureScreen(page, 'chat/gone');

  await stallRequests(page, '/conversations/*/messages');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat/thread-loading');

  await failRequests(page, '/{models,conversations/*/messages}');
  await page.evaluate(() => localStorage.removeItem('queries'));
  await page.reload();
  await expect(page.getByText('The models didn’t load.')).toBeVisible();
  await captureScreen(page, 'chat/thread-error');
});

test('Markdown', async ({ page, guest }) => {
  const conversationId = await guest.completeChat('How do I brew tea?');
  await page.route(`${API_URL}/conversations/*/messages`, async (route) => {
    const thread: MessagePage = await (await route.fetch()).json();
    const [reply, prompt] = thread.items;
    await route.fulfill({ json: { ...thread, items: [{ ...reply, text: MARKDOWN_SAMPLE }, prompt] } });
  });
  await openThread(page, conversationId);
  await captureScreen(page, 'chat/markdown');
});
