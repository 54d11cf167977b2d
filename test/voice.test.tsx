import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { NO_SPEECH_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from '@/constants/voice';
import type { ChatRequest } from '@/services/api/generated';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { CONVERSATION_ID, createConversation, createTurn, SETTINGS } from './support/sample-data';
import { createFakeRecognizer, type FakeRecognizerOptions } from '../dev/services/fake-recognizer';
import { createFakeSynthesizer } from '../dev/services/fake-synthesizer';

const THREAD_URL = `/chat/${CONVERSATION_ID}`;

interface VoiceOptions extends FakeRecognizerOptions {
  initialUrl?: string;
  wakeWordEnabled?: boolean;
  hasBackgroundService?: boolean | Promise<boolean>;
}

async function renderVoice(options: VoiceOptions = {}) {
  const { initialUrl = '/hands-free?listen=1', wakeWordEnabled = false, hasBackgroundService = false } = options;
  jest.mocked(AppState.addEventListener).mockClear();
  const [reply, prompt] = createTurn({ text: 'Question' }, { status: 'streaming' });
  const stream = new FakeEventStream().send('start', { id: reply.id, messages: [prompt, reply] });
  const messages = createTurn({ text: 'Hi' }, { text: '**Hello** there.' });
  const api = createApi()
    .on('GET /settings', () => ({ ...SETTINGS, wakeWordEnabled }))
    .on('GET /conversations/*/messages', () => ({ items: messages, conversation: createConversation() }))
    .on('POST /chat', () => stream);
  const recognizer = createFakeRecognizer(options);
  const synthesizer = createFakeSynthesizer();
  const backgroundListening = { start: async () => hasBackgroundService, stop: jest.fn(async () => undefined) };
  const app = await renderApp({ initialUrl, api, services: { recognizer, synthesizer, backgroundListening } });
  await advanceTime(100);

  return {
    ...app,
    recognizer,
    synthesizer,
    listSpokenTexts: () => synthesizer.utterances.map(({ text }) => text),
    emitResult: (text: string) => act(async () => recognizer.emitResult(text)),
    async sendCommand(text: string) {
      act(() => recognizer.emitResult(text));
      await advanceTime(SILENCE_TIMEOUT_MS + 50);
    },
    async sendDelta(text: string) {
      stream.send('delta', { text });
      await advanceTime(100);
    },
    async refuseReply(reason: string) {
      stream.send('error', { code: 'provider_refusal', message: reason }).close();
      await advanceTime(5000);
    },
    async completeReply(text: string) {
      stream.send('done', { message: { ...reply, status: 'done', text }, creditBalance: 49 }).close();
      await advanceTime(1000);
    },
  };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([name, listener]) => name === 'change' && listener(status)));
}

describe('hands-free', () => {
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

  it('closes the microphone on mute', async () => {
    const { recognizer } = await renderVoice();

    await pressButton('Mute');

    expect(recognizer.activeMode).toBeUndefined();
  });

  it('stays muted when a tap interrupts the reply', async () => {
    const { sendCommand, sendDelta } = await renderVoice();
    await sendCommand('Question');
    await sendDelta('About forty minutes. Turn');
    await pressButton('Mute');

    await pressButton('Interrupt');

    expect(screen.getByText('Microphone off')).toBeOnTheScreen();
  });

  it('stays muted on a return from the voice settings', async () => {
    const { recognizer } = await renderVoice();
    await pressButton('Mute');
    await pressButton('Voice settings');

    await act(async () => router.back());

    expect(await screen.findByText('Microphone off')).toBeOnTheScreen();
    expect(recognizer.activeMode).toBeUndefined();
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

  it.each([true, false])('in the background, listens if and only if the service runs (%s)', async (isRunning) => {
    const { recognizer } = await renderVoice({ hasBackgroundService: isRunning });

    await changeAppState('background');

    expect(recognizer.activeMode !== undefined).toBe(isRunning);
  });

  it('keeps listening through the permission prompt of the background service', async () => {
    await renderVoice({ hasBackgroundService: new Promise(() => undefined) });

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  it('stops the background service on close', async () => {
    const { services } = await renderVoice({ hasBackgroundService: true });

    await pressButton('Close');

    expect(services.backgroundListening.stop).toHaveBeenCalled();
  });

  it('links to the settings without the permission', async () => {
    const { services } = await renderVoice({ permission: 'denied' });

    await pressButton('Open settings');

    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  it('listens once the permission is granted', async () => {
    await renderVoice({ permission: 'undetermined' });

    await pressButton('Allow microphone');

    expect(await screen.findByText('Listening')).toBeOnTheScreen();
  });
});

describe('without on-device recognition', () => {
  it('never waits for the wake phrase', async () => {
    const { recognizer } = await renderVoice({ support: 'vendor', wakeWordEnabled: true, initialUrl: '/hands-free' });

    expect(recognizer.activeMode).toBeUndefined();
  });

  it('opens the microphone only after the notice, and for one utterance', async () => {
    const { recognizer, sendCommand, completeReply } = await renderVoice({ support: 'vendor' });
    const openStates = [!!recognizer.activeMode];

    await pressButton('Continue');
    openStates.push(!!recognizer.activeMode);
    await sendCommand('Question');
    openStates.push(!!recognizer.activeMode);
    await completeReply('Yes.');

    expect([...openStates, !!recognizer.activeMode]).toEqual([false, true, false, false]);
  });
});

describe('outside the hands-free screen', () => {
  it('keeps the microphone closed while the wake phrase is off', async () => {
    const { recognizer } = await renderVoice({ initialUrl: '/' });

    expect(recognizer.activeMode).toBeUndefined();
  });

  it('pauses the wake phrase during a dictation', async () => {
    const { emitResult, getPathname } = await renderVoice({ initialUrl: THREAD_URL, wakeWordEnabled: true });
    await pressButton('Dictate');

    await emitResult('Hey Medley');

    expect(getPathname()).toBe(THREAD_URL);
  });

  it('resumes the wake phrase after a dictation', async () => {
    const { emitResult, getPathname } = await renderVoice({ initialUrl: THREAD_URL, wakeWordEnabled: true });
    await pressButton('Dictate');
    await pressButton('Stop dictating');

    await emitResult('Hey Medley');

    expect(getPathname()).toBe('/hands-free');
  });

  it('ends a dictation when the user types', async () => {
    const { emitResult } = await renderVoice({ initialUrl: THREAD_URL });
    await pressButton('Dictate');

    fireEvent.changeText(screen.getByLabelText('Ask anything'), 'Typed');
    await emitResult('spoken');

    expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Typed');
  });

  it('speaks a prompt from its menu', async () => {
    const { listSpokenTexts } = await renderVoice({ initialUrl: THREAD_URL });
    fireEvent(await screen.findByText('Hi'), 'longPress');

    // The reply's button has the same name, but no visible text.
    await act(async () => fireEvent.press(screen.getByText('Speak')));

    expect(listSpokenTexts()).toEqual(['Hi']);
  });

  it('speaks a reply without its markup', async () => {
    const { listSpokenTexts } = await renderVoice({ initialUrl: THREAD_URL });

    await pressButton('Speak');

    expect(listSpokenTexts()).toEqual(['Hello there.']);
  });
});
