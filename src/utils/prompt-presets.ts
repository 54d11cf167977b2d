/**
 * Returns prompt with `sentence` in place of whichever of `groupSentences` it has, or on a new line if
 * it has none. If it already has `sentence`, that is removed. The user's own text is kept.
 */
export function togglePresetSentence(prompt: string, sentence: string, groupSentences: string[]): string {
  if (prompt.includes(sentence)) {
    return prompt.replace(prompt.includes(`${sentence}\n`) ? `${sentence}\n` : sentence, '').trim();
  }
  const currentSentence = groupSentences.find((candidate) => prompt.includes(candidate));
  if (currentSentence) return prompt.replace(currentSentence, () => sentence);
  return `${prompt.trimEnd()}\n${sentence}`.trim();
}
