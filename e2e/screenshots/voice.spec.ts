import type { Page } from '@playwright/test';

import { openThread } from '../support/chat';
import { API_URL } from '../support/environment';
import { expect, pressButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { configureRecognizer, emitSpeech, expectPhase, setSpeechDuration } from '../support/voice';

/** Revises the transcript continuously, so that no silence ends it. Returns the function that stops that. */
async function repeatSpeech(page: Page, finalText: string, interimText: string) {
  await emitSpeech(page, finalText);
  const timer = await page.evaluate(
    (texts) => {
      const { recognizer } = window.medleyVoice;
      let mode = recognizer.activeMode;
      let revisionCount = 0;
      return window.setInterval(() => {
        // A profile with another language restarts recognition.
        if (recognizer.activeMode !== mode) recognizer.emitResult(texts.finalText);
        mode = recognizer.activeMode;
        recognizer.emitLevel(0.95);
        recognizer.emitResult(texts.interimText + (revisionCount++ % 2 ? '' : '.'), false);
      }, 200);
    },
    { finalText, interimText },
  );
  return () => page.evaluate((id) => clearInterval(id), timer);
}

test('hands-free phases', async ({ page, guest }) => {
  await page.goto('/hands-free');
  await expectPhase(page, 'Ready');
  await captureScreen(page, 'voice/idle');

  const chatRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${API_URL}/chat`, (route) => resolve(() => route.continue()), { times: 1 });
  });
  const stopSpeech = await repeatSpeech(page, 'Hey Medley, how long do I roast carrots', 'at two hundred');
  await captureScreen(page, 'voice/listening');
  await stopSpeech();
  await expectPhase(page, 'Thinking');
  await captureScreen(page, 'voice/thinking');

  await setSpeechDuration(page, 5000);
  await (
    await chatRequest
  )();
  await expectPhase(page, 'Speaking');
  await captureScreen(page, 'voice/speaking');

  await guest.setBalance(0);
  await setSpeechDuration(page, 1);
  await pressButton(page, 'Interrupt');
  await emitSpeech(page, 'And parsnips?');
  await expect(page.getByRole('button', { name: 'Open the Store' })).toBeVisible();
  await pressButton(page, 'Mute');
  await captureScreen(page, 'voice/muted-without-credits');
});

test('hands-free without access', async ({ page, guest: _guest }) => {
  const cases = [
    { name: 'permission', options: { permission: 'undetermined' }, text: 'Talk to Medley' },
    { name: 'denied', options: { permission: 'denied' }, text: 'Medley can’t hear you' },
    { name: 'unsupported', options: { support: 'none' }, text: 'No speech recognition' },
    { name: 'vendor-notice', options: { support: 'vendor' }, text: 'Your phone may send audio' },
  ] as const;
  for (const { name, options, text } of cases) {
    await configureRecognizer(page, options);
    await page.goto('/hands-free?listen=1');
    await expect(page.getByRole('heading', { name: text })).toBeVisible();
    await captureScreen(page, `voice/${name}`);
  }
  await pressButton(page, 'Not now');
  await captureScreen(page, 'voice/tap-to-talk');
});

test('voice settings and dictation', async ({ page, guest }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: '“Hey Medley”' }).click();
  await expect(page.getByText('Listening for “Hey Medley”')).toBeVisible();
  await captureScreen(page, 'voice/settings-section');

  await pressButton(page, /^Reading voice/);
  await setSpeechDuration(page, 5000);
  await page.getByRole('radio', { name: /^Warm/ }).click();
  await captureScreen(page, 'voice/settings');

  await openThread(page, await guest.completeChat('hello'));
  await pressButton(page, 'Dictate');
  await expect(page.getByRole('button', { name: 'Stop dictating' })).toBeVisible();
  await repeatSpeech(page, 'Plan a weekend in Lisbon', 'with two children');
  await captureScreen(page, 'voice/dictation');

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'New chat' })).toBeVisible();
  await captureScreen(page, 'voice/chat-list');
});
