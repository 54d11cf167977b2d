import {
  createDictationResult,
  type Dictation,
  type DictationFailure,
  type DictationRequest,
  type DictationResult,
} from '../../watch/src/services/dictation';
import type { FakeSynthesizer } from '../services/fake-synthesizer';

export interface FakeDictation extends Dictation {
  /** Reports `text` as the interim transcript. */
  hear(text: string): void;
  fail(failure: DictationFailure): void;
  /** Returns the locale of the latest request. */
  getLocale(): string | undefined;
}

declare global {
  interface Window {
    /** The watch preview's stand-ins, for its frame and for tests. */
    watchSpeech: { dictation: FakeDictation; synthesizer: FakeSynthesizer };
  }
}

export function createFakeDictation(): FakeDictation {
  let request: DictationRequest | undefined;
  let resolveResult: ((result: DictationResult) => void) | undefined;
  let transcript = '';
  return {
    listen(nextRequest) {
      request = nextRequest;
      transcript = '';
      return new Promise((resolve) => (resolveResult = resolve));
    },
    hear(text) {
      transcript = text;
      request?.onTranscript(text);
      request?.onVolume(0.6 + Math.random() * 0.4);
    },
    finish: () => resolveResult?.(createDictationResult(transcript)),
    fail: (failure) => resolveResult?.({ failure }),
    getLocale: () => request?.locale,
  };
}
