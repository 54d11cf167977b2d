import { detectLocale, getSpeechLocale } from './locale';
import { createSentenceReader, MAX_SENTENCE_LENGTH, splitSentences } from './sentences';

const NOTICES = { code: 'Code omitted.', formula: 'Formula omitted.' };
const REPLY = [
  '# Roasting',
  'Do *not* peel them [1]. See [this **guide**](https://example.com/a.b) or https://example.com/c for more.',
  '```js\nconst oven = 200;\n```',
  '1. Heat to 3.5 bar, e.g. slowly.\n2. **Wait. Then serve!**',
].join('\n\n');

describe('splitSentences', () => {
  it('keeps the words, drops markup, URLs and citation markers, and replaces code with a notice', () => {
    expect(splitSentences(REPLY, NOTICES)).toEqual([
      'Roasting',
      'Do not peel them.',
      'See this guide or for more.',
      'Code omitted.',
      'Heat to 3.5 bar, e.g. slowly.',
      'Wait.',
      'Then serve!',
    ]);
  });

  it.each([
    ['an abbreviation', 'Ask Dr. Lee. She knows.', ['Ask Dr. Lee.', 'She knows.']],
    ['Chinese punctuation', '你好。今天好吗？很好', ['你好。', '今天好吗？', '很好']],
    ['a table', '| Size | Price |\n|---|---|\n| Small | $3 |', ['Size, Price', 'Small, $3']],
    ['display math', 'So:\n\n$$x^2$$', ['So:', 'Formula omitted.']],
    ['emoji and citation lists', 'Done 🎉 [1, 2].', ['Done.']],
    ['text without words', '---\n\n...', []],
  ])('handles %s', (_name, markdown, expectedSentences) => {
    expect(splitSentences(markdown, NOTICES)).toEqual(expectedSentences);
  });

  it.each([
    ['English', 'word '.repeat(1800)],
    ['Chinese without spaces', '天气很好我们出去走'.repeat(1000)],
  ])('splits 9,000 characters of %s into short sentences without loss', (_name, text) => {
    const sentences = splitSentences(text, NOTICES);

    expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
    expect(sentences.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  });
});

describe('createSentenceReader', () => {
  it('returns the first sentence before the reply is complete', () => {
    expect(createSentenceReader(NOTICES).readSentences('About forty minutes. Turn them')).toEqual([
      'About forty minutes.',
    ]);
  });

  it.each([1, 3, 17])('returns the words of the complete reply for deltas of %i characters', (deltaLength) => {
    const reader = createSentenceReader(NOTICES);
    const sentences: string[] = [];
    for (let length = 0; length < REPLY.length; length += deltaLength) {
      sentences.push(...reader.readSentences(REPLY.slice(0, length)));
    }
    sentences.push(...reader.readSentences(REPLY, true));

    const listWords = (texts: string[]) => texts.join(' ').match(/[^\s.]+/g);
    expect(listWords(sentences)).toEqual(listWords(splitSentences(REPLY, NOTICES)));
  });
});

describe('locales', () => {
  it('uses the region of the device for its own language', () => {
    expect(getSpeechLocale('es', [{ languageCode: 'es', languageRegionCode: 'MX' }])).toBe('es-MX');
  });

  it.each([
    ['今天天气很好。', 'zh-CN'],
    ['The character 好 means good.', 'en-GB'],
  ])('speaks "%s" in %s', (sentence, expectedLocale) => {
    expect(detectLocale(sentence, 'en-GB')).toBe(expectedLocale);
  });
});
