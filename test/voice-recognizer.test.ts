import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createDeviceRecognizer } from '@/services/speech/device-recognizer';

import { simulateAndroid } from './support/platform';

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

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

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
  ['repunctuated cumulative', ' hey Medley, what time'],
])('joins %s results', (_name, secondResult) => {
  const { onTranscript } = startListening();

  emitResult('Hey Medley', true);
  emitResult(secondResult, false);

  expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'Hey Medley', interimText: 'what time' });
});

it('does not split a word that starts like the previous segment', () => {
  const { onTranscript } = startListening();

  emitResult('Sun', true);
  emitResult(' Sunday', false);

  expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'Sun', interimText: 'Sunday' });
});

it('keeps a segment that repeats the previous one on Android', () => {
  simulateAndroid(34);
  const { onTranscript } = startListening();

  emitResult('no', true);
  emitResult('no thanks', true);

  expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'no no thanks', interimText: '' });
});

it('ignores a repeated final result on iOS', () => {
  const { onTranscript } = startListening();

  emitResult('Hey Medley', true);
  emitResult(' what time', true);
  emitResult(' what time', true);

  expect(onTranscript).toHaveBeenLastCalledWith({ finalText: 'Hey Medley what time', interimText: '' });
});

it.each([
  [true, 'allowBluetoothA2DP', false],
  [false, 'allowBluetooth', true],
])('with isPassive %s uses %s, and voice processing is %s', (isPassive, expectedOption, expectedProcessing) => {
  createDeviceRecognizer().listen({ ...ON_DEVICE, isPassive }, { onTranscript: jest.fn(), onFailure: jest.fn() });

  expect(nativeStart.mock.lastCall?.[0]).toMatchObject({
    iosVoiceProcessingEnabled: expectedProcessing,
    iosCategory: { categoryOptions: ['defaultToSpeaker', 'mixWithOthers', expectedOption] },
  });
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
