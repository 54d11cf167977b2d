import { closeInlineMarkup } from '../markdown/blocks';
import { convertToSpeechText, type SpeechNotices } from './speech-text';

/** Far below the 4,000 characters that Android accepts, and short enough for a caption. */
export const MAX_SENTENCE_LENGTH = 300;

const SENTENCE_END = /[.!?…]+["'”’)]*(?=\s|$)|[。！？]+[”’」）]*|\n/g;
const ABBREVIATION = /(?:^|[\s(])(?:Mrs?|Ms|Dra?|Sra?|Prof|St|vs|approx|e\.g|i\.e|[A-Z])\.$/;
/** The next delta can extend these, as in "3.5" and "e.g.". */
const AMBIGUOUS_END = /(?:\d|(?:^|[\s.(])[a-z])\.$/;
const CLAUSE_END = /^.*[,;:，、；：]/;
const WORD_END = /^.*\s/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Returns the end index of the sentence that starts `text`, or undefined while it is incomplete. */
function findSentenceEnd(text: string): number | undefined {
  for (const match of text.slice(0, MAX_SENTENCE_LENGTH + 1).matchAll(SENTENCE_END)) {
    const endIndex = match.index + match[0].length;
    const sentence = text.slice(0, endIndex);
    const isAmbiguous = endIndex === text.length && AMBIGUOUS_END.test(sentence);
    if (endIndex <= MAX_SENTENCE_LENGTH && !isAmbiguous && !ABBREVIATION.test(sentence)) return endIndex;
  }
  if (text.length <= MAX_SENTENCE_LENGTH) return undefined;
  const prefix = text.slice(0, MAX_SENTENCE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  return (CLAUSE_END.exec(prefix)?.[0] ?? WORD_END.exec(prefix)?.[0] ?? prefix).length;
}

export interface SentenceReader {
  /** Takes the whole reply so far, and returns the sentences that were completed since the previous call. */
  readSentences(markdown: string, isComplete?: boolean): string[];
}

/** Returns a reader for one growing reply. */
export function createSentenceReader(notices: SpeechNotices): SentenceReader {
  let offset = 0;
  return {
    readSentences(markdown, isComplete = false) {
      const text = convertToSpeechText(isComplete ? markdown : closeInlineMarkup(markdown), notices);
      const sentences: string[] = [];
      while (offset < text.length) {
        const remainder = text.slice(offset);
        const endIndex = findSentenceEnd(remainder) ?? (isComplete ? remainder.length : undefined);
        if (endIndex === undefined) break;
        sentences.push(remainder.slice(0, endIndex).trim());
        offset += endIndex;
      }
      return sentences.filter((sentence) => WORD_CHARACTER.test(sentence));
    },
  };
}

/** Returns the speakable sentences of a complete Markdown text. */
export function splitSentences(markdown: string, notices: SpeechNotices): string[] {
  return createSentenceReader(notices).readSentences(markdown, true);
}
