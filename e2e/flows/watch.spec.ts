import type { ConversationPage, ModelList, Settings, VoiceList } from '@/services/api/generated';

import { openNewChat } from '../support/chat';
import { disconnectApi, expect, pressButton, reconnectApi } from '../support/fixtures';
import { failNextRequest } from '../support/requests';
import { askByVoice, expectHeading, listUtterances, pairWatch, test } from '../support/watch';

const QUESTION = 'How long do I boil an egg';
const REPLY_END = /Ask me again if you want more detail\./;

test('a watch pairs, asks by voice, speaks the reply, and the phone has the chat', async ({
  page,
  guest: _guest,
  watch,
}) => {
  await watch.goto('/');
  await page.goto('/settings');
  await pressButton(page, /^Pair a watch/);
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(await watch.getByTestId('pairing-code').innerText());
  await pressButton(page, 'Pair watch');

  await pressButton(watch, 'New chat');
  await pressButton(watch, 'Continue');
  await askByVoice(watch, QUESTION);

  await expect(watch.getByText(REPLY_END)).toBeVisible();
  await expect.poll(async () => (await listUtterances(watch)).at(-1)?.text).toMatch(REPLY_END);
  await page.goto('/');
  await expect(page.getByText(QUESTION).first()).toBeVisible();
});

test('the watch and the phone list the same chat models', async ({ page, guest, watch }) => {
  const { items } = await guest.requestJson<ModelList>('GET', '/models');
  const expectedNames = items
    .filter(({ kind }) => ['chat', 'search'].includes(kind))
    .map(({ displayName }) => new RegExp(displayName));
  await pairWatch(watch, guest);
  await watch.goto('/');
  await openNewChat(page);

  await pressButton(watch, /^Model: /);
  await pressButton(page, /^Model: /);

  await expect(watch.getByRole('radio')).toContainText(expectedNames);
  await expect(watch.getByRole('radio')).toHaveCount(expectedNames.length);
  await expect(page.getByRole('radio').filter({ hasText: 'per 1,000 tokens' })).toHaveText(expectedNames);
});

test('the tile’s link listens at once, and the reply uses the account’s voice and rate', async ({ guest, watch }) => {
  const voiceId = (await guest.requestJson<VoiceList>('GET', '/voices')).items.at(-1)?.id;
  await guest.sendRequest('PUT', '/settings', {
    ...(await guest.requestJson<Settings>('GET', '/settings')),
    voiceId,
    speechRate: 1.5,
  });
  await pairWatch(watch, guest);

  await watch.goto('/listen');
  await askByVoice(watch, QUESTION);

  await expect.poll(async () => (await listUtterances(watch))[0]).toMatchObject({ voiceId, rate: 1.5 });
});

test('a follow-up continues a chat that the phone started', async ({ guest, watch }) => {
  const conversationId = await guest.completeChat('Hello');
  await pairWatch(watch, guest);
  await watch.goto('/');
  await pressButton(watch, /^Hello/);

  await pressButton(watch, 'Ask a follow-up');
  await askByVoice(watch, QUESTION);
  await pressButton(watch, 'Back');

  await expect(watch.getByText(QUESTION)).toBeVisible();
  expect((await guest.requestJson<ConversationPage>('GET', '/conversations')).items).toMatchObject([
    { id: conversationId },
  ]);
});

test('Back from a thread returns to its row in the chat list', async ({ guest, watch }) => {
  for (const text of ['Oldest', 'Second', 'Third', 'Fourth', 'Newest']) await guest.completeChat(text);
  await pairWatch(watch, guest);
  await watch.goto('/');
  const row = watch.getByRole('button', { name: /^Oldest/ });
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport();
  await row.click();

  await pressButton(watch, 'Back');

  await expect(row).toBeInViewport();
});

test('a question for a locked model goes to the model chosen next', async ({ guest, watch }) => {
  await pairWatch(watch, guest, { modelId: 'sage' });
  await watch.goto('/listen');
  await askByVoice(watch, QUESTION);

  await pressButton(watch, 'Choose a model');
  await watch.getByRole('radio', { name: /^Iris/ }).click();

  await expect(watch.getByText(REPLY_END)).toBeVisible();
  await expectHeading(watch, 'Iris');
});

test('the watch says why a question got no reply', async ({ guest, watch }) => {
  await guest.setBalance(0);
  await pairWatch(watch, guest);
  await watch.goto('/listen');

  await askByVoice(watch, QUESTION);

  await expect
    .poll(async () => (await listUtterances(watch)).map(({ text }) => text))
    .toEqual(['Out of credits', 'Add credits on your phone']);
});

test('a question whose reply failed can go to another model', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await failNextRequest(watch, '/chat');
  await watch.goto('/listen');
  await askByVoice(watch, QUESTION);

  await pressButton(watch, /^Model: /);
  await watch.getByRole('radio', { name: /^Iris/ }).click();

  await expect(watch.getByText(REPLY_END)).toBeVisible();
  await expectHeading(watch, 'Iris');
});

test('the tile listens in the language that the phone chose after the watch’s last use', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await watch.goto('/');
  await watch.waitForFunction(() =>
    ['"uiLanguage"', '["models"]', '["voices"]'].every((key) => localStorage.getItem('queries')?.includes(key)),
  );
  const settings = await guest.requestJson<Settings>('GET', '/settings');
  await guest.sendRequest('PUT', '/settings', { ...settings, uiLanguage: 'es' });

  await watch.goto('/listen');

  await expect.poll(() => watch.evaluate(() => window.watchSpeech?.dictation.getLocale())).toBe('es-ES');
});

test('a question asked offline is sent by Retry', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await watch.goto('/listen');
  await expectHeading(watch, 'Listening');
  await disconnectApi(watch);
  await askByVoice(watch, QUESTION);
  await expectHeading(watch, 'No connection');

  await reconnectApi(watch);
  await pressButton(watch, 'Retry');

  await expect(watch.getByText(REPLY_END)).toBeVisible();
});

test('a long reply scrolls to the sentence that is being spoken', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await watch.goto('/listen');
  await expectHeading(watch, 'Listening');
  await watch.evaluate(() => (window.watchSpeech.synthesizer.msPerCharacter = 5));
  await askByVoice(watch, 'Count to 200');
  await expect.poll(async () => (await listUtterances(watch)).length).toBeGreaterThan(50);

  await pressButton(watch, 'Stop');

  const lastSentence = (await listUtterances(watch)).at(-1)!.text;
  await expect(watch.getByText(lastSentence, { exact: true })).toBeInViewport();
});

test('Stop silences the reply', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await watch.goto('/listen');
  await askByVoice(watch, 'Count to 200');
  await expect.poll(() => listUtterances(watch)).not.toEqual([]);

  await pressButton(watch, 'Stop');

  expect(await watch.evaluate(() => window.watchSpeech.synthesizer.isSpeaking)).toBe(false);
});

test('a watch that the phone signs out forgets its chats and shows a new code', async ({ page, guest, watch }) => {
  await guest.completeChat('Hello from the phone');
  await pairWatch(watch, guest);
  await watch.goto('/');
  await expect(watch.getByText('Hello from the phone')).toBeVisible();
  await page.goto('/settings/devices');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out device');
  await expect(page.getByText('Watch preview')).toHaveCount(0);

  await pressButton(watch, /^Hello from the phone/);

  await expect(watch.getByTestId('pairing-code')).toBeVisible();
  await expect.poll(() => watch.evaluate(() => JSON.stringify(localStorage))).not.toContain('Hello');
});
