import type { Page } from '@playwright/test';

import type { Pairing, PairingResult } from '@/services/api/generated';

import type { ApiUser } from './api';
import { WATCH_PORT } from './environment';
import { collectConsoleProblems, expect, test as phoneTest } from './fixtures';
import { BUNDLE_TIMEOUT_MS, waitForBundle } from './wait-for-app';
import type { Session } from '../../watch/src/state/session';

const WATCH_URL = `http://localhost:${WATCH_PORT}`;

export const test = phoneTest.extend<{ watch: Page }, { watchBundle: void }>({
  watchBundle: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use) => {
      await waitForBundle(WATCH_URL);
      await use();
    },
    { scope: 'worker', auto: true, timeout: BUNDLE_TIMEOUT_MS },
  ],

  /** A watch with its own storage, beside the phone in `page`. */
  async watch({ browser }, use) {
    const context = await browser.newContext({ baseURL: WATCH_URL, viewport: { width: 192, height: 192 } });
    const watch = await context.newPage();
    const problems = collectConsoleProblems(watch);
    await use(watch);
    await context.close();
    expect(problems, 'console errors and warnings on the watch').toEqual([]);
  },
});

/** Pairs through the API, and stores the session for the watch's next load. */
export async function pairWatch(watch: Page, owner: ApiUser, overrides: Partial<Session> = {}) {
  const pairing = await owner.requestJson<Pairing>('POST', '/auth/pairings', { deviceName: 'Watch preview' });
  await owner.sendRequest('POST', '/auth/pairings/approve', { userCode: pairing.userCode });
  const { token } = await owner.requestJson<PairingResult>('POST', '/auth/pairings/token', {
    deviceCode: pairing.deviceCode,
  });
  await watch.goto('/status');
  const session = JSON.stringify({ token, hasSeenVoiceNotice: true, ...overrides });
  await watch.evaluate((value) => localStorage.setItem('session', value), session);
}

export async function expectHeading(watch: Page, name: string) {
  await expect(watch.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function startSpeaking(watch: Page, text: string) {
  await expectHeading(watch, 'Listening');
  await watch.evaluate((transcript) => window.watchSpeech.dictation.hear(transcript), text);
}

export async function askByVoice(watch: Page, text: string) {
  await startSpeaking(watch, text);
  await watch.evaluate(() => window.watchSpeech.dictation.finish());
}

export function listUtterances(watch: Page) {
  return watch.evaluate(() => window.watchSpeech.synthesizer.utterances);
}
