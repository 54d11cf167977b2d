import { startActivityAsync } from 'expo-intent-launcher';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { deviceDictation } from './device-dictation';

const mockListeners = new Map<string, (event?: object) => void>();

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: jest.fn(() => true),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

async function startListening(signal = new AbortController().signal) {
  const result = deviceDictation.listen({ locale: 'en-US', signal, onTranscript: jest.fn(), onVolume: jest.fn() });
  await new Promise(setImmediate);
  return { result };
}

function emitEvent(name: string, event?: object) {
  mockListeners.get(name)?.(event);
}

function emitUtterance(transcript: string) {
  emitEvent('start');
  emitEvent('result', { isFinal: false, results: [{ transcript }] });
  emitEvent('end');
}

it('returns the interim transcript when no final result arrives', async () => {
  const { result } = await startListening();

  emitUtterance('hello');

  expect(await result).toEqual({ text: 'hello' });
});

it('ignores the last events of an aborted utterance', async () => {
  const { result } = await startListening();

  emitEvent('error', { error: 'aborted' });
  emitEvent('end');
  emitUtterance('hello');

  expect(await result).toEqual({ text: 'hello' });
});

it('turns the microphone off when the signal aborts', async () => {
  const controller = new AbortController();
  await startListening(controller.signal);

  controller.abort();

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

it('reports a denied permission', async () => {
  recognizer.requestPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);

  expect(await (await startListening()).result).toEqual({ failure: 'denied' });
});

it('uses the system speech screen on a watch without a recognizer', async () => {
  recognizer.isRecognitionAvailable.mockReturnValueOnce(false);
  const extra = { 'android.speech.extra.RESULTS': ['hello'] };
  jest.mocked(startActivityAsync).mockResolvedValueOnce({ resultCode: -1, extra });

  expect(await (await startListening()).result).toEqual({ text: 'hello' });
});
