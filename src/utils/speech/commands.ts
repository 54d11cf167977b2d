const GREETING = /\b(?:hey|hay|hi|ok|okay|oye|ey|hola)|嘿|嗨|你好/.source;
/** The spellings that recognizers produce for the name, in Latin letters and in Chinese characters. */
const NAME = /(?:med ?l(?:ey|ee|ie|y|i)|meddl?e?y|metl?e?y)\b|[梅美没麦迈买卖][德得][利莉丽力里雷]/.source;
/** Includes the punctuation that follows the name. */
const WAKE_PHRASE_PATTERN = new RegExp(`(?:${GREETING})[\\s,.!，！]*(?:${NAME})[\\s,.!?:，。！？]*`, 'gi');
const STOP_WORDS = ['stop', 'basta', 'detente', '停'];
const STOP_PHRASE =
  'stop(?: it| talking| listening)?|cancel|never ?mind|that s (?:all|enough)|para|basta|detente|cancela|eso es todo|停(?: 止| 下| 一 下)?|取 消|别 说 了';
const FILLER = 'ok|okay|please|thanks|thank you|ya|vale|por favor|gracias|请|吧|谢 谢';
/** Matches stop phrases and the filler words around them, as splitWords returns them, joined by spaces. */
const STOP_COMMAND = new RegExp(`^(?:(?:${FILLER}) )*(?:${STOP_PHRASE})(?: (?:${STOP_PHRASE}|${FILLER}))*$`);
/** A Chinese character is one word. */
const WORD = /[\u4E00-\u9FFF]|[a-z\d\u00C0-\u024F]+/g;
/** A shorter repetition can be an answer, as in "coffee" after "Tea or coffee?". */
const MIN_ECHO_WORD_COUNT = 3;
/** Ends the words that precede "the short one" in "The long one or the short one?". */
const BEFORE_LAST_CHOICE = / (?:or|o|还 是|或 者) $/;
/** Recognition lags speech, so the newest heard word can be an echo of the current or the previous sentence. */
const RECENT_SENTENCE_COUNT = 2;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** Returns the index after the last wake phrase in `text`, or undefined if it has none. */
export function findWakePhraseEnd(text: string): number | undefined {
  const match = [...text.matchAll(WAKE_PHRASE_PATTERN)].at(-1);
  return match && match.index + match[0].length;
}

/** Reports whether the whole command only asks to stop listening. */
export function isStopCommand(command: string): boolean {
  return STOP_COMMAND.test(splitWords(command).join(' '));
}

/**
 * Reports whether heardText has a stop word that is not an echo of spokenSentences. Each spoken stop word
 * accounts for one heard one, if it starts a sentence or shares one of its two preceding words with it.
 * The start of a sentence accounts for the newest heard word only while that sentence is recent.
 */
export function containsUserStop(heardText: string, spokenSentences: string[]): boolean {
  const heardWords = splitWords(heardText);
  const spokenWords = spokenSentences.map(splitWords);
  const recentSentences = spokenWords.slice(-RECENT_SENTENCE_COUNT);
  const spokenStops = spokenWords.flatMap((words) =>
    words.flatMap((word, index) => (STOP_WORDS.some((stop) => word.startsWith(stop)) ? [{ words, index }] : [])),
  );

  for (const [heardIndex, heardWord] of heardWords.entries()) {
    if (!STOP_WORDS.includes(heardWord)) continue;
    const isNewestWord = heardIndex === heardWords.length - 1;
    const echoIndex = spokenStops.findIndex(
      ({ words, index }) =>
        (index === 0 && (!isNewestWord || recentSentences.includes(words))) ||
        [1, 2].some((distance) => distance <= index && words[index - distance] === heardWords[heardIndex - distance]),
    );
    if (echoIndex < 0) return true;
    spokenStops.splice(echoIndex, 1);
  }
  return false;
}

/** Reports whether all of heardText is a stop command, such as "para", whose words no recent sentence has. */
export function isUnspokenStopCommand(heardText: string, spokenSentences: string[]): boolean {
  const recentText = splitWords(spokenSentences.slice(-RECENT_SENTENCE_COUNT).join(' ')).join(' ');
  return isStopCommand(heardText) && !recentText.includes(splitWords(heardText).join(' '));
}

/** Reports whether heardText only repeats the end of spokenSentences, and is not the last choice of a question. */
export function isEcho(heardText: string, spokenSentences: string[]): boolean {
  const heardWords = splitWords(heardText);
  const spokenText = splitWords(spokenSentences.join(' ')).join(' ');
  const repetition = heardWords.join(' ');
  if (heardWords.length < MIN_ECHO_WORD_COUNT || !spokenText.endsWith(repetition)) return false;
  return !BEFORE_LAST_CHOICE.test(spokenText.slice(0, -repetition.length));
}
