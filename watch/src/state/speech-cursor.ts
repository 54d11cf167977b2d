import { detectLocale, getLanguageCode } from '@/utils/speech/locale';

const UPDATE_INTERVAL_MS = 500;
/** Typical speeds at rate 1. In these languages one character is a syllable. */
const CHARACTERS_PER_SECOND: Record<string, number> = { zh: 4, ja: 6, ko: 6 };
const DEFAULT_CHARACTERS_PER_SECOND = 14;
/** Speech omits URLs, citations and emoji, so only a sentence's start is searched for. */
const SEARCH_PREFIX_LENGTH = 12;

export interface SpeechCursor {
  /** Moves to the start of `sentence` in `text`, then advances through it at the estimated speed of speech. */
  followSentence(sentence: string, text: string): void;
  stop(): void;
}

/** Returns a cursor that calls onMove with the index of the displayed character that is being spoken. */
export function createSpeechCursor(
  { rate, locale }: { rate: number; locale: string },
  onMove: (index: number) => void,
): SpeechCursor {
  let endIndex = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    followSentence(sentence, text) {
      clearInterval(timer);
      let index = text.indexOf(sentence.slice(0, SEARCH_PREFIX_LENGTH), endIndex);
      // A notice that replaces code or a formula is not in the text.
      if (index < 0) return;
      endIndex = index + sentence.length;
      onMove(index);

      const language = getLanguageCode(detectLocale(sentence, locale));
      const speed = (CHARACTERS_PER_SECOND[language] ?? DEFAULT_CHARACTERS_PER_SECOND) * rate;
      timer = setInterval(() => {
        index = Math.min(index + (speed * UPDATE_INTERVAL_MS) / 1000, endIndex - 1);
        onMove(Math.floor(index));
      }, UPDATE_INTERVAL_MS);
    },
    stop: () => clearInterval(timer),
  };
}
