import type { Pairing } from '@/services/api/generated';

import { API_URL } from '../support/environment';
import { disconnectApi, expect, pressButton, reconnectApi, stallRequests } from '../support/fixtures';
import { failNextRequest } from '../support/requests';
import { captureScreen } from '../support/screenshots';
import { askByVoice, expectHeading, pairWatch, startSpeaking, test } from '../support/watch';
import { captureWatch } from '../support/watch-screenshots';

const QUESTION = 'How many grams in a cup of flour';

test('pairing on the phone', async ({ page, guest }) => {
  const { userCode } = await guest.requestJson<Pairing>('POST', '/auth/pairings', { deviceName: 'Round Watch 2' });
  const codeField = page.getByRole('textbox', { name: 'Pairing code' });
  await page.goto('/settings/pair-watch');
  await expect(codeField).toBeVisible();
  await captureScreen(page, 'watch/phone-pairing');
  await codeField.fill('aaaabbbb');
  await pressButton(page, 'Pair watch');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'watch/phone-pairing-wrong');
  await codeField.fill(userCode);
  await pressButton(page, 'Pair watch');
  await expectHeading(page, 'Round Watch 2 is paired');
  await captureScreen(page, 'watch/phone-pairing-done');
});

test('watch: unpaired', async ({ watch }) => {
  await failNextRequest(watch, '/auth/pairings');
  await watch.goto('/');
  await expectHeading(watch, 'That didn’t load');
  await captureWatch(watch, 'load-failed');
  await pressButton(watch, 'Retry');
  await expect(watch.getByTestId('pairing-code')).toBeVisible();
  await captureWatch(watch, 'pairing');
  await watch.route(`${API_URL}/auth/pairings/token`, (route) =>
    route.continue({ postData: { deviceCode: 'expired' } }),
  );
  await expectHeading(watch, 'Code expired');
  await captureWatch(watch, 'pairing-expired');
  await disconnectApi(watch);
  await pressButton(watch, 'New code');
  await expectHeading(watch, 'You’re offline');
  await captureWatch(watch, 'offline');
});

test('watch: history', async ({ guest, watch }) => {
  await guest.completeChat('Hello', {
    conversationId: await guest.completeChat('What should I cook for dinner tonight?'),
  });
  await guest.completeChat('Night trains', { modelId: 'scout' });
  await pairWatch(watch, guest);
  await failNextRequest(watch, '/conversations');
  await watch.goto('/');
  await expect(watch.getByRole('button', { name: /Retry$/ })).toBeVisible();
  await captureWatch(watch, 'home-failed');
  await pressButton(watch, /Retry$/);
  await expect(watch.getByText('Night trains')).toBeVisible();
  await captureWatch(watch, 'home');
  await pressButton(watch, /^Model: /);
  await captureWatch(watch, 'models');
  await pressButton(watch, 'Back');
  await pressButton(watch, /^Night trains/);
  await expect(watch.getByRole('button', { name: 'Read aloud' })).toBeAttached();
  await captureWatch(watch, 'thread');
  await pressButton(watch, 'Read aloud');
  await captureWatch(watch, 'thread-end');
  await pressButton(watch, 'Back');
  await pressButton(watch, /^What should I cook/);
  await expect(watch.getByRole('button', { name: 'Earlier' })).toBeVisible();
  await captureWatch(watch, 'thread-earlier');
  await disconnectApi(watch);
  await watch.reload();
  await expect(watch.getByText('You’re offline')).toBeVisible();
  await captureWatch(watch, 'home-offline');
  await pressButton(watch, 'New chat');
  await captureWatch(watch, 'listening-offline');
});

test('watch: talking', async ({ guest, watch }) => {
  await pairWatch(watch, guest, { hasSeenVoiceNotice: false });
  const settingsRequest = new Promise<() => void>((resolve) => {
    void watch.route(`${API_URL}/settings`, (route) => resolve(() => void route.continue()), { times: 1 });
  });
  await watch.goto('/');
  const continueSettingsRequest = await settingsRequest;
  await captureWatch(watch, 'loading');
  continueSettingsRequest();
  await expect(watch.getByText(/^No chats yet/)).toBeVisible();
  await captureWatch(watch, 'home-empty');
  await pressButton(watch, 'New chat');
  await captureWatch(watch, 'voice-notice');
  await pressButton(watch, 'Continue');
  await captureWatch(watch, 'listening-silent');
  await startSpeaking(watch, QUESTION);
  await captureWatch(watch, 'listening');
  await pressButton(watch, 'Send');
  await expect(watch.getByText(/more detail/)).toBeVisible();
  await captureWatch(watch, 'reply');
  await expect(watch.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureWatch(watch, 'reply-done');
  await pressButton(watch, 'Ask a follow-up');
  for (const failure of ['noSpeech', 'unavailable', 'denied'] as const) {
    await expectHeading(watch, 'Listening');
    await watch.evaluate((name) => window.watchSpeech.dictation.fail(name), failure);
    await captureWatch(watch, `listening-${failure}`);
    if (failure !== 'denied') await pressButton(watch, 'Retry');
  }
});

test('watch: failed replies', async ({ guest, watch }) => {
  await guest.setBalance(0);
  await pairWatch(watch, guest, { modelId: 'sage' });
  await watch.goto('/listen');
  await askByVoice(watch, QUESTION);
  await expectHeading(watch, 'Model locked');
  await captureWatch(watch, 'locked');
  await pressButton(watch, 'Choose a model');
  await watch.getByRole('radio', { name: /^Swift/ }).click();
  await expect(watch.getByText('Add credits on your phone')).toBeVisible();
  await captureWatch(watch, 'out-of-credits');
  await failNextRequest(watch, '/chat');
  await pressButton(watch, 'Retry');
  await expectHeading(watch, 'No answer');
  await captureWatch(watch, 'reply-failed');
  await disconnectApi(watch);
  await pressButton(watch, 'Retry');
  await expectHeading(watch, 'No connection');
  await captureWatch(watch, 'reply-offline');
  await reconnectApi(watch);
  await stallRequests(watch, '/chat');
  await pressButton(watch, 'Retry');
  await expectHeading(watch, 'Thinking…');
  await captureWatch(watch, 'thinking');
});

test('watch: stopped reply', async ({ guest, watch }) => {
  await pairWatch(watch, guest);
  await watch.goto('/listen');
  await askByVoice(watch, 'Count to 200');
  await expectHeading(watch, 'Swift');
  await pressButton(watch, 'Stop');
  await expectHeading(watch, 'Stopped');
  await captureWatch(watch, 'reply-stopped');
});
