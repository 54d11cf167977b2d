import { getNewestReply, openNewChat, sendPrompt, waitForReplyCost } from '../support/chat';
import { expect, expectBalance, pressButton, test } from '../support/fixtures';

test.beforeEach(async ({ page, guest: _guest }) => {
  await openNewChat(page);
});

test('acceptance check 2: streaming chat', async ({ page }) => {
  await sendPrompt(page, 'hello [slow]');

  await expect(getNewestReply(page)).toContainText(/Writing….*Hello!/);
  await waitForReplyCost(page);
  await expect(getNewestReply(page)).toContainText('1 credit');
  await expectBalance(page, 49);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^hello/ })).toBeVisible();
});

test('a failed reply offers Retry and costs nothing', async ({ page }) => {
  await sendPrompt(page, 'hello [fail]');

  await expect(getNewestReply(page).getByRole('button', { name: 'Retry' })).toBeVisible();
  await expectBalance(page, 50);
});

test('a stopped reply keeps its text after a restart', async ({ page }) => {
  await sendPrompt(page, 'hello [slow]');
  await expect(getNewestReply(page)).toContainText('Hello!');

  await pressButton(page, 'Stop');
  await waitForReplyCost(page);
  await page.reload();

  await expect(getNewestReply(page)).toContainText(/Hello!.*You stopped this reply/);
});
