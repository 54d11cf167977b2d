import { detectLocale } from '@/utils/speech/locale';

import type { SpeechOptions, Synthesizer } from './synthesizer';

export type SpeechOutcome = 'done' | 'stopped' | 'failed';

export interface SpeechQueue {
  enqueue(sentences: string[]): void;
  /** Resolves once everything enqueued so far has been spoken, or the queue was stopped, or the engine failed. */
  waitUntilEmpty(): Promise<SpeechOutcome>;
  /** Stops the current sentence and discards all others, including those enqueued later. */
  stop(): void;
}

/** Returns the queue for one reply. It speaks one sentence at a time, and calls onSentence as each starts. */
export function createSpeechQueue(
  synthesizer: Synthesizer,
  options: SpeechOptions,
  onSentence?: (sentence: string) => void,
): SpeechQueue {
  let outcome: SpeechOutcome = 'done';
  let isSpeaking = false;
  let lastUtterance = Promise.resolve();

  async function speakSentence(sentence: string) {
    if (outcome !== 'done') return;
    isSpeaking = true;
    try {
      const utterance = synthesizer.speak(sentence, { ...options, locale: detectLocale(sentence, options.locale) });
      onSentence?.(sentence);
      await utterance;
    } catch {
      outcome = 'failed';
    }
    isSpeaking = false;
  }

  return {
    enqueue(sentences) {
      for (const sentence of sentences) lastUtterance = lastUtterance.then(() => speakSentence(sentence));
    },
    waitUntilEmpty: () => lastUtterance.then(() => outcome),
    stop() {
      if (isSpeaking && outcome === 'done') synthesizer.stop();
      outcome = 'stopped';
    },
  };
}
