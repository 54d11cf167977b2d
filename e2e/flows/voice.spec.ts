import type { Settings } from '@/services/api/generated';

import { getComposer, longPress, openNewChat, openThread } from '../support/chat';
import { expect, pressButton, test } from '../support/fixtures';
import { emitSpeech, expectPhase, listUtterances, setSpeechDuration } from '../support/voice';

test('acceptance check 11: the wake phrase and a question get a reply in the chosen voice and rate', async ({
  page,
  guest,
}) => {
  const settings = await guest.requestJson<Settings>('GET', '/settings');
  await guest.sendRequest('PUT', '/settings', { ...settings, speechRate: 1.5 });
  await page.goto('/settings/voice');
  await page.getByRole('radio', { name: /^Warm/ }).click();
  await page.getByRole('switch', { name: '“Hey Medley”' }).click();
  await expect.poll(() => guest.requestJson('GET', '/settings')).toMatchObject({ wakeWordEnabled: true });
  await page.goto('/');
  await expect(page.getByText('Listening for “Hey Medley”')).toBeVisible();

  await emitSpeech(page, 'Hey Medley, how long do I roast carrots?');

  const speech = { voiceId: 'warm', rate: 1.5, locale: 'en-US' };
  await expect
    .poll(() => listUtterances(page))
    .toEqual([
      { text: 'Here is the short version.', ...speech },
      { text: 'Start with the simplest option and give it about twenty minutes.', ...speech },
      { text: 'Ask me again if you want more detail.', ...speech },
    ]);
});

test('a question and its follow-up are one conversation in the chat list', async ({ page, guest }) => {
  await page.goto('/');
  await pressButton(page, 'Hands-free');
  await setSpeechDuration(page, 1);
  await emitSpeech(page, 'How long do I roast carrots?');
  await expect(page.getByText('Anything else?')).toBeVisible();

  await emitSpeech(page, 'And parsnips?');
  await expect.poll(async () => (await listUtterances(page)).length).toBe(6);
  await pressButton(page, 'Show chat');

  await expect(page.getByTestId('reply')).toHaveCount(2);
  expect((await guest.requestJson<{ items: unknown[] }>('GET', '/conversations')).items).toHaveLength(1);
});

test('“stop” interrupts the speech', async ({ page, guest: _guest }) => {
  await page.goto('/hands-free?listen=1');
  await expectPhase(page, 'Listening');
  await setSpeechDuration(page, 5000);
  await emitSpeech(page, 'Tell me a story');
  await expectPhase(page, 'Speaking');

  await emitSpeech(page, 'stop');

  await expectPhase(page, 'Ready');
  expect(await page.evaluate(() => window.medleyVoice.synthesizer.isSpeaking)).toBe(false);
});

test('the widget’s link survives the sign-in', async ({ page }) => {
  await page.goto('/hands-free?listen=1');

  await pressButton(page, 'Continue without an account');

  await expectPhase(page, 'Listening');
});

test('a long press on the microphone continues the thread hands-free', async ({ page, guest }) => {
  await openThread(page, await guest.completeChat('hello'));
  await longPress(page.getByRole('button', { name: 'Dictate' }));
  await emitSpeech(page, 'And tomorrow?');
  await expectPhase(page, 'Speaking');

  await pressButton(page, 'Close');

  await expect(page.getByTestId('reply')).toHaveCount(2);
});

test('dictation appends to the draft', async ({ page, guest: _guest }) => {
  await openNewChat(page);
  await getComposer(page).fill('Plan a trip');
  await pressButton(page, 'Dictate');

  await emitSpeech(page, 'to Lisbon');

  await expect(getComposer(page)).toHaveValue('Plan a trip to Lisbon');
});
