import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { enableSpeechInSilentMode } from '@/services/speech/audio-session';
import { createSpeechQueue } from '@/services/speech/speech-queue';
import { createDeviceSynthesizer, type SpeechOptions } from '@/services/speech/synthesizer';
import { splitSentences } from '@/utils/speech/sentences';

import { simulateAndroid } from './support/platform';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US', quality: 'Default' },
    { identifier: 'british', language: 'en-GB', quality: 'Enhanced' },
    { identifier: 'compact', language: 'en-US', quality: 'Default' },
    { identifier: 'enhanced', language: 'en-US', quality: 'Enhanced' },
    { identifier: 'spanish', language: 'es-ES', quality: 'Enhanced' },
  ],
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

const OPTIONS: SpeechOptions = { voice: undefined, rate: 1, locale: 'en-US' };
const nativeSpeak = jest.mocked(Speech.speak);

async function captureNativeOptions(overrides: Partial<SpeechOptions>) {
  void createDeviceSynthesizer().speak('Hello.', { ...OPTIONS, ...overrides });
  await jest.advanceTimersByTimeAsync(0);
  return nativeSpeak.mock.lastCall?.[1];
}

async function startQueue(sentences: string[]) {
  const queue = createSpeechQueue(createDeviceSynthesizer(), OPTIONS);
  queue.enqueue(sentences);
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

afterEach(() => {
  nativeSpeak.mockReset();
  jest.clearAllTimers();
});

it.each([
  [0, 'enhanced'],
  [1, 'compact'],
  [2, 'british'],
  [3, 'enhanced'],
])('resolves voiceIndex %i to the installed voice %s', async (voiceIndex, expectedVoice) => {
  const voice = { id: 'preset', voiceIndex, pitch: 0.8 };

  expect(await captureNativeOptions({ voice })).toMatchObject({ voice: expectedVoice, pitch: 0.8 });
});

it('is audible in the silent mode of iOS', async () => {
  await enableSpeechInSilentMode();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it('converts rate 2 to the scale of iOS', async () => {
  expect((await captureNativeOptions({ rate: 2 }))?.rate).toBeCloseTo(1.2);
});

it('passes rate 2 unchanged on Android', async () => {
  simulateAndroid(34);

  expect((await captureNativeOptions({ rate: 2 }))?.rate).toBe(2);
});

it('speaks 9,000 characters of Chinese whole', async () => {
  const text = '天气很好我们出去走'.repeat(1000);
  nativeSpeak.mockImplementation((_text, options) => void options?.onDone?.());

  await (await startQueue(splitSentences(text, { code: '', formula: '' }))).waitUntilEmpty();

  expect(nativeSpeak.mock.calls.map(([sentence]) => sentence).join('')).toBe(text);
});

it('discards the queue on stop', async () => {
  const queue = await startQueue(['One.', 'Two.']);

  queue.stop();

  expect([await queue.waitUntilEmpty(), nativeSpeak.mock.calls.length]).toEqual(['stopped', 1]);
});

it('fails on onError', async () => {
  nativeSpeak.mockImplementation((_text, options) => void options?.onError?.(new Error('no engine')));

  expect(await (await startQueue(['One.'])).waitUntilEmpty()).toBe('failed');
});

it('fails on a timeout when the engine reports nothing', async () => {
  const queue = await startQueue(['One.']);

  await jest.runAllTimersAsync();

  expect(await queue.waitUntilEmpty()).toBe('failed');
});
