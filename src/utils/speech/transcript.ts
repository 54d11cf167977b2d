export interface Transcript {
  finalText: string;
  /** Follows finalText. The recognizer can still revise it. */
  interimText: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' };

const NEEDS_NO_SPACE_AFTER = /(?:^|[\s\u3000-\u9FFF\uFF00-\uFFEF])$/;
/** A Chinese character is one word. */
const WORD = /[\u4E00-\u9FFF]|[a-z\d\u00C0-\u024F'’]+/gi;
const LEADING_PUNCTUATION = /^[\s,.!?，。！？]+/;

/** Joins two pieces of speech, with a space unless `first` ends in whitespace or in Chinese or Japanese. */
export function joinSpeech(first: string, second: string): string {
  return second === '' || NEEDS_NO_SPACE_AFTER.test(first) ? first + second : `${first} ${second}`;
}

/** Returns `text` after the words of `prefix`, ignoring case and punctuation, or all of it if it starts otherwise. */
export function removeLeadingWords(text: string, prefix: string): string {
  const prefixWords = prefix.toLowerCase().match(WORD) ?? [];
  const matches = [...text.matchAll(WORD)];
  const lastMatch = matches[prefixWords.length - 1];
  if (!lastMatch || prefixWords.some((word, index) => matches[index]?.[0].toLowerCase() !== word)) return text;
  return text.slice(lastMatch.index + lastMatch[0].length).replace(LEADING_PUNCTUATION, '');
}

export function getTranscriptText({ finalText, interimText }: Transcript): string {
  return joinSpeech(finalText, interimText);
}

/** Returns the part of `transcript` from startIndex, an index into its joined text. */
export function sliceTranscript(transcript: Transcript, startIndex: number): Transcript {
  const interimIndex = Math.max(startIndex, transcript.finalText.length);
  return {
    finalText: transcript.finalText.slice(startIndex),
    interimText: getTranscriptText(transcript).slice(interimIndex).trim(),
  };
}

/** A command that follows the wake phrase starts in the middle of the recognizer's sentence. */
export function capitalizeTranscript({ finalText, interimText }: Transcript): Transcript {
  const capitalizeText = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
  if (finalText === '') return { finalText, interimText: capitalizeText(interimText) };
  return { finalText: capitalizeText(finalText), interimText };
}
