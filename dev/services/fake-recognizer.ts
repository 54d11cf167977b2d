import type {
  MicrophonePermission,
  RecognitionListener,
  RecognitionMode,
  Recognizer,
} from '@/services/speech/recognizer';
import type { RecognitionFailure } from '@/utils/speech/hands-free-machine';
import { joinSpeech } from '@/utils/speech/transcript';

const WORD_INTERVAL_MS = 160;

export interface FakeRecognizerOptions {
  /** A prompt grants an `undetermined` permission. */
  permission?: MicrophonePermission;
  support?: 'onDevice' | 'vendor' | 'none';
  onListeningChange?(isListening: boolean): void;
}

export interface FakeRecognizer extends Recognizer {
  /** Undefined while the microphone is closed. */
  activeMode: RecognitionMode | undefined;
  /** Delivers one result at once. It is lost while the microphone is closed. */
  emitResult(text: string, isFinal?: boolean): void;
  emitLevel(level: number): void;
  emitFailure(failure: RecognitionFailure): void;
  /** Delivers `text` word by word, with microphone levels, as speech arrives. */
  simulateSpeech(text: string): Promise<void>;
}

export function createFakeRecognizer(options: FakeRecognizerOptions = {}): FakeRecognizer {
  const { support = 'onDevice', onListeningChange } = options;
  const levelListeners = new Set<(level: number) => void>();
  let permission = options.permission ?? 'granted';
  let activeListener: RecognitionListener | undefined;
  let finalText = '';

  function setSession(mode?: RecognitionMode, listener?: RecognitionListener) {
    recognizer.activeMode = mode;
    activeListener = listener;
    finalText = '';
    onListeningChange?.(mode !== undefined);
  }

  const recognizer: FakeRecognizer = {
    activeMode: undefined,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getMode: async (locale) => (support === 'none' ? undefined : { locale, isOnDevice: support === 'onDevice' }),
    listen(mode, listener) {
      setSession(mode, listener);
      return () => {
        if (activeListener === listener) setSession();
      };
    },
    subscribeToLevel(listener) {
      levelListeners.add(listener);
      return () => levelListeners.delete(listener);
    },
    emitResult(text, isFinal = true) {
      if (isFinal) finalText = joinSpeech(finalText, text);
      activeListener?.onTranscript({ finalText, interimText: isFinal ? '' : text });
    },
    emitLevel: (level) => levelListeners.forEach((listener) => listener(level)),
    emitFailure(failure) {
      const listener = activeListener;
      setSession();
      listener?.onFailure(failure);
    },
    async simulateSpeech(text) {
      const words = text.split(' ');
      for (let wordCount = 1; wordCount <= words.length; wordCount++) {
        recognizer.emitLevel(0.5 + Math.random() / 2);
        recognizer.emitResult(words.slice(0, wordCount).join(' '), wordCount === words.length);
        await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
      }
      recognizer.emitLevel(0);
    },
  };
  return recognizer;
}
