import {
  chooseModel,
  choosePhoto,
  getNewestReply,
  openNewChat,
  openVisionGuard,
  sendPrompt,
  startComparison,
  waitForReplyCost,
} from '../support/chat';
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

test('acceptance check 3: vision guard', async ({ page }) => {
  await openVisionGuard(page);

  await expect(page.getByText('Swift can’t see images')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Switch to Iris' })).toBeVisible();
});

test('a large photo reaches the vision model downscaled', async ({ page }) => {
  await openVisionGuard(page);
  await choosePhoto(page, 4032, 3024);

  await sendPrompt(page, 'What is this?');

  await expect(getNewestReply(page)).toContainText('1568 × 1176');
});

test('acceptance check 4: web search', async ({ page }) => {
  await chooseModel(page, 'Scout');

  await sendPrompt(page, 'What is in the news today?');

  await expect(getNewestReply(page).getByRole('link', { name: /rail\.example/ })).toBeVisible();
});

test('a reply resumes after a restart and is charged once', async ({ page }) => {
  await sendPrompt(page, 'hello [slow]');
  await expect(getNewestReply(page)).toContainText('Hello!');

  await page.reload();

  await waitForReplyCost(page);
  await expect(getNewestReply(page)).toContainText(/start with\?|I can help\./);
  await expectBalance(page, 49);
});

test('the kept reply of a comparison continues the thread', async ({ page }) => {
  await startComparison(page, 'Iris', 'Name my bakery');

  await page.getByRole('button', { name: 'Keep this answer' }).last().click();

  await expect(getNewestReply(page)).toContainText(/Iris.*2 \/ 2/);
});
