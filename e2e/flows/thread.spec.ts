import { getComposer, getNewestReply, longPress, openThread, sendPrompt } from '../support/chat';
import { disconnectApi, expect, pressButton, test } from '../support/fixtures';

test('editing the first prompt starts a branch and keeps the original', async ({ page, guest }) => {
  const conversationId = await guest.completeChat('First quiz');
  await guest.completeChat('Second quiz', { conversationId });
  await guest.completeChat('Third quiz', { conversationId });
  await openThread(page, conversationId);

  await longPress(page.getByTestId('thread-list').getByText('First quiz'));
  await pressButton(page, 'Edit and resend');
  await sendPrompt(page, 'Edited quiz');
  await expect(page.getByText('2 / 2')).toBeVisible();
  await expect(page.getByTestId('reply')).toHaveCount(1);
  await pressButton(page, 'Previous version');

  await expect(page.getByTestId('reply')).toHaveCount(3);
});

test('switching to the old version of a long thread shows the switched message', async ({ page, guest }) => {
  await guest.subscribeToPlus();
  const conversationId = await guest.completeChat('Original quiz');
  for (let turn = 0; turn < 24; turn++) await guest.completeChat(`hello ${turn}`, { conversationId });
  await guest.completeChat('Edited quiz', { conversationId, parentId: null });
  await openThread(page, conversationId);

  await pressButton(page, 'Previous version');

  await expect(page.getByText('1 / 2')).toBeInViewport();
});

test('a message for a chat that another device deleted moves to a new chat', async ({ page, guest }) => {
  const conversationId = await guest.completeChat('hello');
  await openThread(page, conversationId);
  await guest.sendRequest('DELETE', `/conversations/${conversationId}`);

  await sendPrompt(page, 'Still there?');

  await expect(page.getByText(/^That chat was deleted on another device/)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Still there?');
});

test('each thread keeps its own draft across a restart', async ({ page, guest }) => {
  const [firstId, secondId] = await Promise.all([guest.completeChat('hello'), guest.completeChat('hi')]);
  await openThread(page, firstId);
  await getComposer(page).fill('Half a thought');

  await openThread(page, secondId);
  await expect(getComposer(page)).toHaveValue('');
  await openThread(page, firstId);

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('an opened thread is readable offline after a cold start', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('A dinner recipe'));
  await pressButton(page, 'Back');
  await page.waitForFunction(
    () => /"thread"/.test(localStorage.queries) && /"conversations"/.test(localStorage.queries),
  );

  await disconnectApi(page);
  await page.goto('/');
  await page.getByRole('button', { name: /^A dinner recipe/ }).click();

  await expect(getNewestReply(page)).toContainText('Lemon and chickpea pasta');
});

test('sending is disabled offline, with a banner', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('hello'));
  await disconnectApi(page);

  await sendPrompt(page, 'Anyone there?');

  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the scroll position holds while a long reply streams', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('hello'));
  await sendPrompt(page, 'Count to 200');
  const getLineTop = async () =>
    (await page.getByText('Line 50 of 200', { exact: true }).first().boundingBox())?.y ?? 0;
  await expect(page.getByText('Line 55 of 200').first()).toBeAttached();

  await page.getByTestId('thread-list').evaluate((list) => (list.scrollTop = 300));
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  const expectedTop = await getLineTop();
  await expect(page.getByText('Line 200 of 200').first()).toBeAttached({ timeout: 60_000 });

  await expect.poll(async () => Math.abs((await getLineTop()) - expectedTop)).toBeLessThan(2);
});

test('a snackbar does not block the rest of the screen', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('hello'));
  await pressButton(page, 'Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  const { x, y } = (await getComposer(page).boundingBox())!;

  // Unlike a locator's click, this does not wait for an overlay to go.
  await page.mouse.click(x + 20, y + 20);

  await expect(getComposer(page)).toBeFocused();
});

test('display math is typeset', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('Area of a circle'));

  await expect(page.getByTestId('display-math').getByRole('img', { name: 'A = \\pi r^2' })).toBeVisible();
});

test('a wide table scrolls sideways', async ({ page, guest }) => {
  await page.setViewportSize({ width: 360, height: 800 });

  await openThread(page, await guest.completeChat('Compare them in a table'));

  const table = page.getByTestId('markdown-table');
  expect(await table.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth && clientWidth < 360)).toBe(
    true,
  );
});

test('search finds a word that is only in a reply', async ({ page, guest }) => {
  await Promise.all([guest.completeChat('A dinner recipe'), guest.completeChat('A film quiz')]);
  await page.goto('/');

  await page.getByLabel('Search titles and messages').fill('PARMESAN');

  await expect(page.getByRole('button', { name: /^A film quiz/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /^A dinner recipe/ })).toContainText('parmesan');
});

test('a swipe deletes a conversation after confirmation', async ({ page, guest }) => {
  await guest.completeChat('hello');
  await page.goto('/');
  const { y } = (await page.getByRole('button', { name: /^hello/ }).boundingBox())!;

  await page.mouse.move(330, y + 30);
  await page.mouse.down();
  await page.mouse.move(150, y + 30, { steps: 12 });
  await page.mouse.up();
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Start a conversation' })).toBeVisible();
});
