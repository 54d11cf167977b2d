import { findChromium } from '../../dev/scripts/chromium';
import { API_URL } from '../support/environment';
import {
  chooseFiles,
  disconnectApi,
  expect,
  expectBalance,
  pressButton,
  reconnectApi,
  test,
} from '../support/fixtures';
import {
  completeJob,
  createSampleFile,
  FAKE_MEDIA_DEVICE_ARGS,
  measureImageWidth,
  occupyRunningSlots,
  PHOTO_PATH,
  selectOption,
  startJob,
  submitPrompt,
} from '../support/media';

test.use({ launchOptions: { executablePath: findChromium(), args: FAKE_MEDIA_DEVICE_ARGS } });

test('acceptance check 7: an image goes from queued to succeeded and appears in Library', async ({
  page,
  guest: _guest,
}) => {
  await page.goto('/create');
  const creation = page.waitForResponse(
    (response) => response.url() === `${API_URL}/jobs` && response.request().method() === 'POST',
  );

  await submitPrompt(page, 'Mountains at dusk');

  expect((await (await creation).json()).status).toBe('queued');
  await expect(page.getByText('Ready · 4 credits')).toBeVisible();
  await expectBalance(page, 46);
  await page.getByRole('tab', { name: 'Library, new items' }).click();
  await pressButton(page, /^Mountains at dusk, Image/);
  await expect.poll(() => measureImageWidth(page, 'Mountains at dusk')).toBe(1024);
});

test('acceptance check 8: a failed video returns its credits', async ({ page, guest: _guest }) => {
  await page.goto('/create');
  await selectOption(page, 'Video');

  await submitPrompt(page, 'Valley flyover [fail]');

  await expect(page.getByText('Failed · 15 credits refunded')).toBeVisible();
  await expectBalance(page, 50);
});

test('edits a photo', async ({ page, guest: _guest }) => {
  await page.goto('/create');
  await pressButton(page, 'Edit a photo');
  await chooseFiles(page, /Choose from your photos/, [PHOTO_PATH]);
  await expect(page.getByText('Photo to edit')).toBeVisible();

  await submitPrompt(page, 'Make it winter');

  await pressButton(page, /Ready · 4 credits/);
  await expect(page.getByRole('heading', { name: 'Edited photo' })).toBeVisible();
  await expect.poll(() => measureImageWidth(page, 'Make it winter')).toBe(1024);
});

test('creates music from a sample', async ({ page, guest }) => {
  await page.goto('/create');
  await selectOption(page, 'Music');
  await pressButton(page, 'Add a sample');
  await chooseFiles(page, /Choose a file/, [createSampleFile(45)]);
  await expect(page.getByText('The first 30 seconds guide the music.')).toBeVisible();

  await submitPrompt(page, 'Calm piano');

  await expect(page.getByText('Ready · 6 credits')).toBeVisible();
  expect(await guest.requestJson('GET', '/jobs')).toMatchObject({ items: [{ uploadId: expect.any(String) }] });
});

test('plays music', async ({ page, guest }) => {
  await page.goto(`/media/${await completeJob(guest, 'music', 'Calm piano')}`);

  await pressButton(page, 'Play');

  await expect(page.getByText(/^0:0[1-9] \/ 0:20$/)).toBeVisible();
});

test('records a sample and previews it', async ({ page, guest: _guest }) => {
  await page.goto('/create');
  await selectOption(page, 'Music');
  await pressButton(page, 'Add a sample');
  await pressButton(page, /Record a sample/);

  await pressButton(page, 'Start recording');
  await expect(page.getByText(/^0:0[3-9]$/)).toBeVisible();
  await pressButton(page, 'Stop and use');
  await pressButton(page, 'Play the sample');

  await expect(page.getByText(/^0:0[1-9] \/ 0:\d\d$/)).toBeVisible();
});

test('cancels a queued job and returns its credits', async ({ page, guest }) => {
  await page.goto('/create');
  await expectBalance(page, 50);
  await occupyRunningSlots(guest);
  await submitPrompt(page, 'Mountains at dusk');
  await expectBalance(page, 39);

  await pressButton(page, 'Cancel');

  await expect(page.getByText('Cancelled · 4 credits refunded')).toBeVisible();
  await expectBalance(page, 43);
});

test('plays a video', async ({ page, guest }) => {
  await page.goto(`/media/${await completeJob(guest, 'video', 'Valley flyover')}`);

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('deletes a video after confirmation', async ({ page, guest }) => {
  await completeJob(guest, 'video', 'Valley flyover');
  await page.goto('/library');
  await pressButton(page, /^Valley flyover, Video/);

  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Your library is empty')).toBeVisible();
  expect(await guest.requestJson('GET', '/library')).toEqual({ items: [] });
});

test('shows the grid and an opened image 30 days later without a connection', async ({ page, guest }) => {
  const id = await completeJob(guest, 'image', 'Desert sunrise');
  await page.goto('/library');
  await pressButton(page, /^Desert sunrise, Image/);
  await expect.poll(() => measureImageWidth(page, 'Desert sunrise')).toBe(1024);
  await page.waitForFunction((key) => localStorage.getItem('queries')?.includes(key), `["job","${id}"]`);

  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + 30 * 24 * 3_600_000);
  await page.goto('/library');

  const thumbnail = page.getByRole('button', { name: /^Desert sunrise, Image/ }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
  await thumbnail.click();
  await expect.poll(() => measureImageWidth(page, 'Desert sunrise')).toBe(1024);
});

test('resumes a job after a restart and a reconnect', async ({ page, guest }) => {
  await startJob(guest, 'sfx', 'Rain on a tent [slow]');
  await page.goto('/create');
  await page.waitForFunction(() => localStorage.getItem('queries')?.includes('Rain on a tent'));
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Updates when you’re back online')).toBeVisible();

  await reconnectApi(page);

  await expect(page.getByText('Ready · 3 credits')).toBeVisible({ timeout: 40_000 });
});
