import type { Page } from '@playwright/test';

import type {} from '../../dev/services/browser-voice';
import { expect } from './fixtures';
import type { FakeRecognizerOptions } from '../../dev/services/fake-recognizer';

/** Takes effect when the page next loads. */
export async function configureRecognizer(page: Page, options: FakeRecognizerOptions) {
  await page.evaluate((json) => localStorage.setItem('fakeRecognizer', json), JSON.stringify(options));
}

/** Delivers `text` as one result, once the microphone is open. */
export async function emitSpeech(page: Page, text: string) {
  await page.waitForFunction(() => window.medleyVoice?.recognizer.activeMode);
  await page.evaluate((speech) => window.medleyVoice.recognizer.emitResult(speech), text);
}

export async function setSpeechDuration(page: Page, msPerCharacter: number) {
  await page.evaluate((value) => void (window.medleyVoice.synthesizer.msPerCharacter = value), msPerCharacter);
}

export function listUtterances(page: Page) {
  return page.evaluate(() => window.medleyVoice.synthesizer.utterances);
}

export async function expectPhase(page: Page, name: 'Ready' | 'Listening' | 'Thinking' | 'Speaking') {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
