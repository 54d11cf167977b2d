import { openNewChat, sendPrompt, waitForReplyCost } from '../support/chat';
import { expect, pressButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('first chat', async ({ page, guest: _guest }) => {
  await page.goto('/');
  await expect(page.getByText('What can I help with?')).toBeVisible();
  await captureScreen(page, 'chat/list-empty');

  await openNewChat(page);
  await sendPrompt(page, 'hello');
  await waitForReplyCost(page);
  await captureScreen(page, 'chat/reply');

  await pressButton(page, /^Model: /);
  await captureScreen(page, 'chat/model-picker');
});
