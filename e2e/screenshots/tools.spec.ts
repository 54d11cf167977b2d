import { findChromium } from '../../dev/scripts/chromium';
import { drawPhoto } from '../support/chat';
import { chooseFiles, disconnectApi, expect, pressButton, stallRequests, test } from '../support/fixtures';
import { FAKE_MEDIA_DEVICE_ARGS } from '../support/media';
import { failNextRequest } from '../support/requests';
import { captureScreen } from '../support/screenshots';
import { drawTextPhoto, getToolInput, importLease, openTool, runTool, setWordLimit } from '../support/tools';

test.use({ launchOptions: { executablePath: findChromium(), args: FAKE_MEDIA_DEVICE_ARGS } });

test('summarize and find', async ({ page, guest: _guest }) => {
  await openTool(page, 'Summarize');
  await captureScreen(page, 'tools/empty');
  await importLease(page, await drawTextPhoto(page, 'Bicycles are kept in the cellar.'));
  await setWordLimit(page, 100);
  await captureScreen(page, 'tools/document');
  await runTool(page);
  await expect(page.getByTestId('result-text')).toBeVisible();
  await captureScreen(page, 'tools/summary');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Find' }).click();
  const question = page.getByRole('textbox', { name: 'What do you want to find?' });
  await question.fill('When can I end the lease?');
  await runTool(page);
  await expect(page.getByText('Exact quote').first()).toBeVisible();
  await captureScreen(page, 'tools/find');

  await pressButton(page, 'Back');
  await question.fill('Swimming pool?');
  await runTool(page);
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'tools/find-nothing');
});

test('grammar and rewrite', async ({ page, guest: _guest }) => {
  await openTool(page, 'Grammar');
  await getToolInput(page).fill(
    'She go to work and buy two apple. We was really late, so i didnt stop in order to eat.',
  );
  await runTool(page);
  await pressButton(page, 'Reject: “buy” to “buys”');
  await captureScreen(page, 'tools/grammar');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Rewrite' }).click();
  await pressButton(page, /^Style/);
  await captureScreen(page, 'tools/style');
  await page.getByRole('radio', { name: 'Plain' }).click();
  await pressButton(page, /^Word limit/);
  await page.getByRole('textbox', { name: 'Number of words' }).fill('5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tools/word-limit');
  await pressButton(page, 'No limit');
  await runTool(page);
  await expect(page.getByRole('radio', { name: 'Before' })).toBeVisible();
  await captureScreen(page, 'tools/rewrite');
  await pressButton(page, 'Continue in chat');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'tools/chat-attachments');
});

test('progress and failures', async ({ page, guest: _guest }) => {
  await openTool(page, 'Rewrite');
  const paragraph = `${'The night train leaves at ten. '.repeat(30)}\n\n`;
  await getToolInput(page).fill(`${paragraph.repeat(20)}[slow]`);
  await runTool(page);
  await expect(page.getByText('2 of 3')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'tools/running');
  await pressButton(page, 'Back');
  await captureScreen(page, 'tools/running-card');
  await pressButton(page, /^Rewritten text/);
  await pressButton(page, 'Cancel');
  await expect(page.getByText(/^Cancelled after/)).toBeVisible();
  await captureScreen(page, 'tools/cancelled');

  await pressButton(page, 'Back');
  await getToolInput(page).fill('A text [refuse]');
  await runTool(page);
  await expect(page.getByRole('button', { name: 'Back to your text' })).toBeVisible();
  await captureScreen(page, 'tools/failed');
  await pressButton(page, 'Back to your text');
  await chooseFiles(page, 'Import', [
    { name: 'Report.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
  ]);
  await expect(page.getByText('Can’t import Report.pdf')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'tools/import-refused');
});

test('text that is too long', async ({ page, guest: _guest }) => {
  await openTool(page, 'Translate');
  const buffer = Buffer.from('The night train leaves at ten. '.repeat(7000));
  await chooseFiles(page, 'Import', [{ name: 'Novel.txt', mimeType: 'text/plain', buffer }]);
  await expect(page.getByRole('button', { name: 'Summarize instead' })).toBeInViewport();
  await captureScreen(page, 'tools/too-long');
});

test('camera and analysis', async ({ page, guest: _guest }) => {
  await openTool(page, 'Summarize');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'tools/scan-source');
  await pressButton(page, /^Use the camera/);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await pressButton(page, 'Photograph this page');
  await expect(page.getByRole('button', { name: 'Remove page 1' })).toBeVisible();
  await captureScreen(page, 'tools/camera');
  await pressButton(page, 'Close');
  await captureScreen(page, 'tools/camera-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Analyze a photo/);
  await captureScreen(page, 'tools/analyze');
  await failNextRequest(page, '/analyze');
  await chooseFiles(page, 'Choose from your photos', [await drawPhoto(page)]);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'tools/analyze-failed');
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Write about this' })).toBeVisible();
  await captureScreen(page, 'tools/analysis');
});

test('waiting and unavailable', async ({ page, guest: _guest }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await openTool(page, 'Find');
  await pressButton(page, 'Scan');
  await pressButton(page, /^Use the camera/);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'tools/camera-denied');
  await pressButton(page, 'Close');

  await failNextRequest(page, '/scans');
  await pressButton(page, 'Scan');
  await chooseFiles(page, /^Choose from your photos/, [await drawPhoto(page)]);
  await expect(page.getByText('1 page hasn’t been read.')).toBeVisible();
  await captureScreen(page, 'tools/scan-failed');
  await pressButton(page, 'Discard');

  await stallRequests(page, '/analyze');
  await pressButton(page, /^Analyze a photo/);
  await chooseFiles(page, 'Choose from your photos', [await drawPhoto(page)]);
  await expect(page.getByText('Looking at your photo…')).toBeVisible();
  await captureScreen(page, 'tools/analyzing');

  await disconnectApi(page);
  await page.goto('/tools');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'tools/offline');
});
