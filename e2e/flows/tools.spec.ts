import { drawPhoto, getNewestReply, openNewChat, sendPrompt, waitForReplyCost } from '../support/chat';
import { chooseFiles, disconnectApi, expect, pressButton, test } from '../support/fixtures';
import {
  createLeasePdf,
  drawTextPhoto,
  getToolInput,
  importLease,
  openTool,
  runTool,
  setWordLimit,
} from '../support/tools';

test('acceptance check 5: summarize with limit', async ({ page, guest: _guest }) => {
  await openTool(page, 'Summarize');
  await importLease(page);
  await setWordLimit(page, 100);

  await runTool(page);

  const summary = page.getByTestId('result-text');
  await expect(summary).toContainText('This agreement is made');
  expect((await summary.innerText()).split(/\s+/).length).toBeLessThanOrEqual(100);
});

test('acceptance check 6: photo scan', async ({ page, guest: _guest }) => {
  await openTool(page, 'Summarize');
  const photos = [
    await drawTextPhoto(page, 'The library opens at nine.'),
    await drawTextPhoto(page, 'It closes at six.'),
  ];

  await pressButton(page, 'Scan');
  await chooseFiles(page, /^Choose from your photos/, photos);

  await expect(getToolInput(page)).toHaveValue('The library opens at nine.\n\nIt closes at six.', { timeout: 60_000 });
});

test('Find quotes a scanned page once it is recognized', async ({ page, guest: _guest }) => {
  await openTool(page, 'Find');
  await importLease(page, await drawTextPhoto(page, 'Bicycles are kept in the cellar.'));
  await pressButton(page, /^Read 1 page/);
  await expect(page.getByText(/^Page 2 is a scan/)).toBeHidden({ timeout: 60_000 });
  await page.getByRole('textbox', { name: 'What do you want to find?' }).fill('Where are bicycles kept?');

  await runTool(page);

  await expect(page.getByText('Page 2', { exact: true })).toBeVisible();
});

test('a reviewed result reopens offline after a restart', async ({ page, guest: _guest }) => {
  await openTool(page, 'Grammar');
  await getToolInput(page).fill('She go to work and buy two apple.');
  await runTool(page);
  await pressButton(page, 'Reject: “buy” to “buys”');
  await page.waitForFunction(() => localStorage.getItem('queries')?.includes('two apples'));

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByTestId('result-text')).toHaveText('She goes to work and buy two apples.');
});

test('"Write about this" sends the analyzed photo to a chat', async ({ page, guest: _guest }) => {
  await page.goto('/analyze');
  await chooseFiles(page, 'Choose from your photos', [await drawPhoto(page)]);

  await pressButton(page, 'Write about this');
  await pressButton(page, 'Send');

  await expect(getNewestReply(page)).toContainText('1200 × 800');
});

test('a document can be attached to a chat message', async ({ page, guest: _guest }) => {
  await openNewChat(page);
  await pressButton(page, 'Attach');
  await chooseFiles(page, /^Choose a document/, [await createLeasePdf()]);
  await expect(page.getByRole('button', { name: 'Remove Lease agreement.pdf' })).toBeVisible({ timeout: 60_000 });

  await sendPrompt(page, 'hello');

  await waitForReplyCost(page);
  await expect(page.getByText('Lease agreement.pdf')).toBeVisible();
});
