import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { JobRequest, MediaJob } from '@/services/api/generated';

import type { ApiUser } from './api';
import { pressButton } from './fixtures';
import { encodeWav, WAV_SAMPLE_RATE } from '../../dev/services/wav';

const JOB_DEFAULTS = {
  image: { modelId: 'sketch', params: {} },
  video: { modelId: 'reel', params: { durationSeconds: 4 } },
  music: { modelId: 'chord', params: { durationSeconds: 20 } },
  sfx: { modelId: 'foley', params: { durationSeconds: 5 } },
};

type JobKind = keyof typeof JOB_DEFAULTS;

export const PHOTO_PATH = 'assets/icon.png';

/** Gives Chromium a microphone that plays a tone, and a camera that shows a test pattern. */
export const FAKE_MEDIA_DEVICE_ARGS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

export function startJob(user: ApiUser, type: JobKind, prompt: string, overrides: Partial<JobRequest> = {}) {
  return user.requestJson<MediaJob>('POST', '/jobs', {
    id: randomUUID(),
    type,
    prompt,
    ...JOB_DEFAULTS[type],
    ...overrides,
  });
}

/** Creates a job, waits for its end and returns its id. */
export async function completeJob(...args: Parameters<typeof startJob>): Promise<string> {
  const { id } = await startJob(...args);
  await (await args[0].sendRequest('GET', `/jobs/${id}/events`)).text();
  return id;
}

/** Occupies both of the user's running slots, so that the next job stays queued. */
export async function occupyRunningSlots(user: ApiUser) {
  await startJob(user, 'sfx', 'Wind in tall grass [timeout]');
  await startJob(user, 'music', 'Strings for a slow morning [timeout]');
}

export function createSampleFile(seconds: number) {
  const tone = Float32Array.from({ length: seconds * WAV_SAMPLE_RATE }, (_, index) => 0.2 * Math.sin(index / 8));
  return { name: 'Guitar idea.wav', mimeType: 'audio/wav', buffer: Buffer.from(encodeWav(tone)) };
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function submitPrompt(page: Page, prompt: string) {
  await page.getByRole('textbox', { name: /^Describe/ }).fill(prompt);
  await pressButton(page, /^(Create|Edit photo) · /);
}

/** Returns the width in pixels of the loaded image with that label, or zero. */
export function measureImageWidth(page: Page, name: string): Promise<number> {
  return page.getByRole('img', { name, exact: true }).evaluate((image: HTMLImageElement) => image.naturalWidth);
}
