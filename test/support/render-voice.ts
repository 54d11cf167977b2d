import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { SILENCE_TIMEOUT_MS } from '@/constants/voice';

import { FakeEventStream } from './fake-api';
import { advanceTime } from './interactions';
import { createApi, renderApp } from './render-app';
import { createConversation, createTurn, SETTINGS } from './sample-data';
import { createFakeRecognizer, type FakeRecognizerOptions } from '../../dev/services/fake-recognizer';
import { createFakeSynthesizer } from '../../dev/services/fake-synthesizer';

interface VoiceOptions extends FakeRecognizerOptions {
  initialUrl?: string;
  wakeWordEnabled?: boolean;
  hasBackgroundService?: boolean | Promise<boolean>;
}

/** Renders the app with fake speech services, and returns the controls of one streaming reply. */
export async function renderVoice(options: VoiceOptions = {}) {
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
