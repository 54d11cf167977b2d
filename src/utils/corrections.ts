import { diffArrays } from 'diff';

import { CJK_RANGES } from './words';

const TOKEN_PATTERN = new RegExp(`(?:(?![${CJK_RANGES}])[\\p{L}\\p{M}\\p{N}'’])+|\\s+|[^]`, 'gu');
/** Bounds the time of one comparison. Texts that differ by more tokens are one correction. */
const MAX_EDIT_LENGTH = 2000;

/** A part of a text. It is a correction if `corrected` differs from `original`. */
export interface Segment {
  original: string;
  corrected: string;
}

export function isCorrection({ original, corrected }: Segment): boolean {
  return original !== corrected;
}

/** Splits two texts into alternating unchanged and corrected segments, which join to each of them. */
export function compareTexts(original: string, corrected: string): Segment[] {
  const segments: Segment[] = [];
  const originalLines = original.split(/(\n+)/);
  const correctedLines = corrected.split(/(\n+)/);
  // Line by line, the time grows linearly with the text.
  const pairs =
    originalLines.length === correctedLines.length
      ? originalLines.map((line, index) => ({ original: line, corrected: correctedLines[index] ?? '' }))
      : [{ original, corrected }];
  for (const segment of pairs.flatMap(compareWords)) appendSegment(segments, segment);
  return segments;
}

function compareWords(pair: Segment): Segment[] {
  const splitTokens = (text: string): string[] => text.match(TOKEN_PATTERN) ?? [];
  const changes = diffArrays(splitTokens(pair.original), splitTokens(pair.corrected), {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) return [pair];
  return changes.map(({ value, added, removed }) => ({
    original: added ? '' : value.join(''),
    corrected: removed ? '' : value.join(''),
  }));
}

/** Joins `segment` to the last one of its kind. Corrections with only a space between them are one. */
function appendSegment(segments: Segment[], segment: Segment) {
  let mergedCount = 0;
  const last = segments.at(-1);
  if (last && isCorrection(last) === isCorrection(segment)) mergedCount = 1;
  else if (last?.original === ' ' && isCorrection(segment) && segments.length > 1) mergedCount = 2;

  const parts = [...segments.splice(segments.length - mergedCount), segment];
  segments.push({
    original: parts.map(({ original }) => original).join(''),
    corrected: parts.map(({ corrected }) => corrected).join(''),
  });
}

export function listCorrectionIndexes(segments: Segment[]): number[] {
  return segments.flatMap((segment, index) => (isCorrection(segment) ? [index] : []));
}

/** Returns the text with every correction applied, except the segments at rejectedIndexes. */
export function applyCorrections(segments: Segment[], rejectedIndexes: number[]): string {
  const rejected = new Set(rejectedIndexes);
  return segments.map((segment, index) => (rejected.has(index) ? segment.original : segment.corrected)).join('');
}
