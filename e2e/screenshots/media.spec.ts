import { randomUUID } from 'node:crypto';

import { findChromium } from '../../dev/scripts/chromium';
import { API_URL } from '../support/environment';
import {
  chooseFiles,
  disconnectApi,
  expect,
  failRequests,
  pressButton,
  stallRequests,
  test,
} from '../support/fixtures';
import {
  completeJob,
  createSampleFile,
  FAKE_MEDIA_DEVICE_ARGS,
  occupyRunningSlots,
  PHOTO_PATH,
  selectOption,
  submitPrompt,
} from '../support/media';
import { captureScreen } from '../support/screenshots';

test.use({ launchOptions: { executablePath: findChromium(), args: FAKE_MEDIA_DEVICE_ARGS } });

test('create forms', async ({ page, guest: _guest }) => {
  await page.goto('/create');
  await expect(page.getByText('Sketch')).toBeVisible();
  await captureScreen(page, 'create/image');
  await pressButton(page, 'Edit a photo');
  await chooseFiles(page, /Choose from your photos/, [PHOTO_PATH]);
  await pressButton(page, 'Golden hour');
  await captureScreen(page, 'create/edit');

  await selectOption(page, 'Video');
  await pressButton(page, 'Valley flyover');
  await captureScreen(page, 'create/video');

  await selectOption(page, 'Music');
  await pressButton(page, 'Add a sample');
  await captureScreen(page, 'create/sample-source');
  await pressButton(page, /Record a sample/);
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'create/recording');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add a sample');
  await chooseFiles(page, /Choose a file/, [createSampleFile(45)]);
  await pressButton(page, 'Calm piano');
  await expect(page.getByText('Guitar idea.wav')).toBeVisible();
  await captureScreen(page, 'create/music');

  await selectOption(page, 'Sound');
  await captureScreen(page, 'create/sound');
});

test('create without models', async ({ page, guest: _guest }) => {
  await stallRequests(page, '/models');
  await page.goto('/create');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'create/loading');

  await page.route(`${API_URL}/models`, (route) => route.fulfill({ json: { items: [] } }));
  await page.reload();
  await expect(page.getByText('Not available yet')).toBeVisible();
  await captureScreen(page, 'create/unavailable');
});

test('job cards', async ({ page, guest }) => {
  await completeJob(guest, 'image', 'Desert sunrise');
  await completeJob(guest, 'sfx', 'Thunder far away [refuse]');
  await page.goto('/create');
  await page.getByRole('textbox').fill('Mountains at dusk, flat poster style');
  await captureScreen(page, 'create/finished-jobs');

  await occupyRunningSlots(guest);
  await submitPrompt(page, 'Mountains at dusk, flat poster style');
  await pressButton(page, 'Cancel');
  await submitPrompt(page, 'A full moon over quiet hills');
  await page
    .getByText(/^Creating/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'create/unfinished-jobs');

  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Your image is ready')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'create/announcement');
});

test('library', async ({ page, guest }) => {
  await completeJob(guest, 'sfx', 'Rain on a tent');
  await completeJob(guest, 'image', 'Desert sunrise', { params: { size: 'landscape' } });
  await completeJob(guest, 'video', 'Valley flyover');
  const inputText =
    'The lease runs twelve months. Rent is due on the first, and the deposit is held in a separate account.';
  await (await guest.sendRequest('POST', '/tools/run', { id: randomUUID(), operation: 'summarize', inputText })).text();
  await completeJob(guest, 'music', 'Calm piano');
  await completeJob(guest, 'image', 'Mountains at dusk, flat poster style');
  await page.goto('/library');
  await expect(page.locator('img').nth(2)).toBeAttached();
  await captureScreen(page, 'library/grid');

  await pressButton(page, /^Mountains at dusk/);
  await captureScreen(page, 'library/image');
  await pressButton(page, 'View full screen');
  await captureScreen(page, 'library/viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'library/delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit this image');
  await expect(page.getByText('Photo to edit')).toBeVisible();
  await captureScreen(page, 'create/edit-from-library');
  await page.getByRole('tab', { name: 'Library' }).click();

  await pressButton(page, /^Calm piano/);
  await pressButton(page, 'Play');
  await captureScreen(page, 'library/music');
  await pressButton(page, 'Back');
  await pressButton(page, /^Valley flyover/);
  await captureScreen(page, 'library/video');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('desert');
  await captureScreen(page, 'library/search');

  await pressButton(page, 'Close search');
  await page.route(`${API_URL}/files/*.wav?*`, (route) => route.abort());
  await pressButton(page, /^Rain on a tent/);
  await captureScreen(page, 'library/download-failed');
  await pressButton(page, 'Back');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'library/offline');
  await page.getByRole('tab', { name: 'Create' }).click();
  await captureScreen(page, 'create/offline');
});

test('library without content', async ({ page, guest: _guest }) => {
  await stallRequests(page, '/library?*');
  await page.goto('/library');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'library/loading');

  await failRequests(page, '/library?*');
  await selectOption(page, 'Video');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'library/failed');

  await page.unroute(`${API_URL}/library?*`);
  await selectOption(page, 'Images');
  await expect(page.getByText('No images yet')).toBeVisible();
  await captureScreen(page, 'library/empty');

  await page.goto(`/media/${randomUUID()}`);
  await expect(page.getByText('It may have been deleted on another device.')).toBeVisible();
  await captureScreen(page, 'library/deleted');
});
