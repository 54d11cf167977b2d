/** The Hangul, kana and Han blocks, as the content of a character class. */
export const CJK_RANGES = '\\u3040-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}';

const WORD_PATTERN = new RegExp(`[${CJK_RANGES}]\\p{P}*|[^\\s${CJK_RANGES}]+`, 'gu');

/** Counts words as the server does: runs of characters between spaces, and each CJK character. */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}
