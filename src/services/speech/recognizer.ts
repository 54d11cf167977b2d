import type { RecognitionFailure } from '@/utils/speech/hands-free-machine';
import type { Transcript } from '@/utils/speech/transcript';

/** `denied` means that only the system's settings can grant it. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface RecognitionMode {
  /** The recognizer's own tag for the language. */
  locale: string;
  /** If false, audio can go to the operating system's vendor. */
  isOnDevice: boolean;
  /** Only waits for the wake phrase, and leaves the audio of other apps unchanged. */
  isPassive?: boolean;
}

export interface RecognitionListener {
  /** Receives everything that was heard since `listen`. */
  onTranscript(transcript: Transcript): void;
  /** Recognition has ended and does not restart. */
  onFailure(failure: RecognitionFailure): void;
}

export interface Recognizer {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Returns the most private mode for `locale`, or undefined if the device has no recognizer. */
  getMode(locale: string): Promise<RecognitionMode | undefined>;
  /** Recognizes until the returned function is called, or another `listen` replaces this one. */
  listen(mode: RecognitionMode, listener: RecognitionListener): () => void;
  /** Reports the microphone level in [0, 1] during recognition. Returns the function that unsubscribes. */
  subscribeToLevel(listener: (level: number) => void): () => void;
}
