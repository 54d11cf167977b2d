import { screen } from '@testing-library/react-native';

import { NO_SPEECH_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from '@/constants/voice';
import type { ChatRequest } from '@/services/api/generated';

import { ErrorResponse } from './support/fake-api';
import { advanceTime, pressButton } from './support/interactions';
import { renderVoice } from './support/render-voice';

it('counts the silence from the last change of the transcript', async () => {
  const { api, emitResult, sendCommand } = await renderVoice();

  await emitResult('How long');
  await advanceTime(SILENCE_TIMEOUT_MS - 100);
  await sendCommand('do carrots take');

  expect(api.listRequests('POST /chat').map(({ body }) => body)).toEqual([
    expect.objectContaining({ text: 'How long do carrots take', modelId: 'swift', isSpoken: true }),
  ]);
});

it('restarts the no-speech timeout on the wake phrase', async () => {
  const { emitResult } = await renderVoice();
  await advanceTime(NO_SPEECH_TIMEOUT_MS - 1000);

  await emitResult('Hey Medley');
  await advanceTime(2000);

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('speaks the first sentence while the reply streams', async () => {
  const { sendCommand, sendDelta, listSpokenTexts } = await renderVoice();
  await sendCommand('Question');

  await sendDelta('About **forty** minutes. Turn');

  expect(listSpokenTexts()).toEqual(['About forty minutes.']);
});

it('stops the speech and the reply on a tap', async () => {
  const { api, synthesizer, sendCommand, sendDelta } = await renderVoice();
  await sendCommand('Question');
  await sendDelta('About forty minutes. Turn');

  await pressButton('Interrupt');

  expect([synthesizer.isSpeaking, api.listRequests('POST /messages/*/stop').length]).toEqual([false, 1]);
});

it('returns to idle when no follow-up comes', async () => {
  const { sendCommand, completeReply } = await renderVoice();
  await sendCommand('Question');
  await completeReply('Yes.');
  expect(screen.getByText('Anything else?')).toBeOnTheScreen();

  await advanceTime(NO_SPEECH_TIMEOUT_MS);

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

it('speaks the reason when credits are insufficient', async () => {
  const { api, sendCommand, listSpokenTexts } = await renderVoice();
  api.on('POST /chat', () => new ErrorResponse(402, 'insufficient_credits'));

  await sendCommand('Question');

  expect(listSpokenTexts()).toEqual(['You don’t have enough credits.']);
});

it('speaks the provider’s reason for a refusal', async () => {
  const { sendCommand, refuseReply, listSpokenTexts } = await renderVoice();
  await sendCommand('Question');

  await refuseReply('That is unsafe.');

  expect(listSpokenTexts().at(-1)).toBe('That is unsafe.');
});

it('speaks the reason when offline', async () => {
  const { api, sendCommand, listSpokenTexts } = await renderVoice();
  api.isReachable = false;

  await sendCommand('Question');

  expect(listSpokenTexts()).toEqual([expect.stringContaining('Can’t reach Medley')]);
});

it('continues its conversation after the wake phrase in the voice settings', async () => {
  const { api, sendCommand, completeReply } = await renderVoice({ wakeWordEnabled: true });
  await sendCommand('Question');
  await completeReply('Yes.');
  await pressButton('Voice settings');
  api.on('POST /chat', () => new ErrorResponse(402, 'insufficient_credits'));

  await sendCommand('Hey Medley, why?');

  const [first, second] = api.listRequests('POST /chat').map(({ body }) => body as ChatRequest);
  expect(second).toMatchObject({ text: 'Why?', conversationId: first?.conversationId });
});

it('plays the cue when listening starts', async () => {
  const { services, emitResult } = await renderVoice({ initialUrl: '/hands-free' });

  await emitResult('Hey Medley');
  await emitResult('how long');

  expect(services.playback.playListeningCue).toHaveBeenCalledTimes(1);
});
