export type DictationFailure = 'noSpeech' | 'denied' | 'unavailable';

export type DictationResult = { text: string } | { failure: DictationFailure };

export interface DictationRequest {
  /** A BCP 47 tag. */
  locale: string;
  /** Aborting turns the microphone off. The result is then meaningless. */
  signal: AbortSignal;
  onTranscript(text: string): void;
  /** `level` is in [0, 1]. */
  onVolume(level: number): void;
}

/** Turns one utterance into text. */
export interface Dictation {
  /** Resolves when the user stops speaking. Never rejects. */
  listen(request: DictationRequest): Promise<DictationResult>;
  /** Ends the utterance now, with the text heard so far. */
  finish(): void;
}

export function createDictationResult(transcript: string, failure: DictationFailure = 'noSpeech'): DictationResult {
  const text = transcript.trim();
  return text ? { text } : { failure };
}
