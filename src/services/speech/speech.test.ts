import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { splitSentences } from '@/utils/speech/sentences';

import { enableSpeechInSilentMode } from './audio-session';
import { deviceBackgroundListening } from './background-listening';
import { createDeviceRecognizer } from './device-recognizer';
import { createSpeechQueue } from './speech-queue';
import { createDeviceSynthesizer, type SpeechOptions } from './synthesizer';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (name: string, listener: () => void) => mockListeners.set(name, listener),
    start: jest.fn(),
    abort: jest.fn(),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US', 'es-ES'], installedLocales: ['en-US'] }),
  },
}));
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
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

describe('recognizer', () => {
  const ON_DEVICE = { locale: 'en-US', isOnDevice: true };
  const nativeStart = jest.mocked(ExpoSpeechRecognitionModule.start);

  function emitEvent(name: string, event: unknown = null) {
    mockListeners.get(name)?.(event);
  }

  function emitResult(transcript: string, isFinal: boolean) {
    emitEvent('result', { isFinal, results: [{ transcript }] });
  }

  function startListening(recognizer = createDeviceRecognizer()) {
    const listener = { onTranscript: jest.fn(), onFailure: jest.fn() };
    return { ...listener, recognizer, stopListening: recognizer.listen(ON_DEVICE, listener) };
  }

  it('requires on-device recognition in an on-device mode', () => {
    startListening();

    expect(nativeStart).toHaveBeenCalledWith(expect.objectContaining({ requiresOnDeviceRecognition: true }));
  });

  it.each([
    ['en-DE', ON_DEVICE],
    ['es-ES', { locale: 'es-ES', isOnDevice: false }],
  ])('resolves the mode of %s', async (locale, expectedMode) => {
    expect(await createDeviceRecognizer().getMode(locale)).toEqual(expectedMode);
  });

  it('is not on-device below Android API level 33', async () => {
    simulateAndroid(32);

    expect(await createDeviceRecognizer().getMode('en-US')).toMatchObject({ isOnDevice: false });
  });

  it('is not on-device after language-not-supported', async () => {
    const { recognizer } = startListening();

    emitEvent('error', { error: 'language-not-supported' });

    expect(await recognizer.getMode('en-US')).toMatchObject({ isOnDevice: false });
  });

  it.each([
    ['per-segment', ' what time'],
    ['cumulative', 'Hey Medley what time'],
  ])('joins %s results', (_name, secondResult) => {
    const { onTranscript } = startListening();

    emitResult('Hey Medley', true);
    emitResult(secondResult, false);

    expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'Hey Medley', interimText: 'what time' });
  });

  it('keeps interim text across a run that ends without a final result', () => {
    const { onTranscript } = startListening();

    emitResult('what time', false);
    emitEvent('end');
    jest.runOnlyPendingTimers();
    emitResult('is it', false);

    expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'what time', interimText: 'is it' });
  });

  it('starts the next session once, after the aborted error and duplicate end events', () => {
    startListening(startListening().recognizer);
    const startCountBeforeEnd = nativeStart.mock.calls.length;

    emitEvent('error', { error: 'aborted' });
    emitEvent('end');
    emitEvent('end');
    jest.runAllTimers();

    expect([startCountBeforeEnd, nativeStart.mock.calls.length]).toEqual([1, 2]);
  });

  it('gives a late result of an aborted run to no session', () => {
    const { onTranscript } = startListening(startListening().recognizer);

    emitResult('late', true);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('does not restart after it is stopped', () => {
    startListening().stopListening();

    emitEvent('end');
    jest.runAllTimers();

    expect(nativeStart).toHaveBeenCalledTimes(1);
  });

  it('reports unavailable after five immediate failures', () => {
    const { onFailure } = startListening();

    for (let runIndex = 0; runIndex < 5; runIndex++) {
      emitEvent('error', { error: 'audio-capture' });
      emitEvent('end');
      jest.runOnlyPendingTimers();
    }

    expect(onFailure.mock.calls).toEqual([['unavailable']]);
  });

  it('maps the volume range [-2, 10] to [0, 1]', () => {
    const onLevel = jest.fn();
    createDeviceRecognizer().subscribeToLevel(onLevel);

    for (const value of [-2, 5, 10]) emitEvent('volumechange', { value });

    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });
});

describe('synthesizer', () => {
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
});

describe('background listening', () => {
  it.each([
    ['granted', [['microphone']]],
    ['denied', []],
  ] as const)('with the notification permission %s starts the services %j', async (permission, expectedTypes) => {
    simulateAndroid(34);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);

    await deviceBackgroundListening.start({ title: 'Title', message: 'Message' });

    const { calls } = jest.mocked(BackgroundService.start).mock;
    expect(calls.map(([, options]) => options.foregroundServiceType)).toEqual(expectedTypes);
  });
});
