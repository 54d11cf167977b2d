import { Marked, type Token } from 'marked';

import { createBlockSplitter, CURSOR_MARK, isRightToLeft, prepareBlocks, splitBlocks } from './blocks';
import { convertToPlainText, convertToPreview, lexMarkdown } from './plain-text';
import { listTableColumns } from './table-columns';
import { parseEmbed } from './tokenizer';

const MIXED_REPLY = [
  '# Title\nIntro with **bold**.',
  '1. a\n\n2. b\n   - nested\n\n3. c',
  '```ts\nconst a = 1;\n\nconst b = 2;\n```',
  'Heading\n---',
  '| a | b |\n| - | - |\n| 1 | 2 |',
  'Before\n\\[\nx\n=\ny\n\\]\nafter',
  '> quote\n> more',
  'The end.',
].join('\n\n');

function listTokens(markdown: string, type: string): Token[] {
  const tokens: Token[] = [];
  void new Marked().walkTokens(lexMarkdown(markdown), (token) => void (token.type === type && tokens.push(token)));
  return tokens;
}

function listEmbeds(markdown: string) {
  return listTokens(markdown, 'html').map(({ raw }) => parseEmbed(raw));
}

function getStreamingText(markdown: string): string {
  return convertToPlainText(prepareBlocks(splitBlocks(markdown), true).join(''))
    .replace(CURSOR_MARK, '')
    .trim();
}

describe('prices beside math', () => {
  const text = 'Tea is $3 and cake is **$4.50**, so $x+1$ people pay $5-$10.';

  it('treats only x+1 as math', () => {
    expect(listEmbeds(text)).toEqual([{ kind: 'math', tex: 'x+1', isBlock: false }]);
  });

  it('keeps the bold price', () => {
    expect(listTokens(text, 'strong').map(({ raw }) => raw)).toEqual(['**$4.50**']);
  });
});

it('reads \\( \\) as inline math', () => {
  expect(listEmbeds('Area \\(\\pi r^2\\).')).toEqual([{ kind: 'math', tex: '\\pi r^2', isBlock: false }]);
});

it('lets display math interrupt a paragraph', () => {
  expect(splitBlocks('Before\n\\[\nx\n=\ny\n\\]\nafter').map(({ type }) => type)).toEqual([
    'paragraph',
    'html',
    'paragraph',
  ]);
});

it('leaves math delimiters in backticks literal', () => {
  expect(convertToPlainText('`\\(\\pi r^2\\)` and `$x$`')).toBe('\\(\\pi r^2\\) and $x$');
});

it('finds bold text beside CJK punctuation', () => {
  expect(listTokens('请记住**“先关火”**再开盖。', 'strong')).toMatchObject([{ text: '“先关火”' }]);
});

it('reads [2] as a citation and [2](url) as a link', () => {
  expect(listEmbeds('Rome [2], Zürich [2](https://rail.example)')).toEqual([{ kind: 'citation', number: 2 }]);
});

it('shows HTML as text', () => {
  expect(convertToPlainText('<div><b>hello</b></div>')).toBe('<div><b>hello</b></div>');
});

it('splits every prefix of a growing text as a full parse does', () => {
  const splitGrowingText = createBlockSplitter();

  for (let length = 1; length <= MIXED_REPLY.length; length++) {
    const prefix = MIXED_REPLY.slice(0, length);
    expect(splitGrowingText(prefix)).toEqual(splitBlocks(prefix));
  }
});

it('keeps a loose list in one block', () => {
  expect(splitBlocks('1. a\n\n2. b')).toHaveLength(1);
});

it('gives every block the link definitions', () => {
  const [firstBlock = ''] = prepareBlocks(splitBlocks('See [docs][d].\n\n[d]: https://docs.example'), false);

  expect(listTokens(firstBlock, 'link')).toMatchObject([{ href: 'https://docs.example' }]);
});

it.each([
  ['Use a **deb', 'Use a deb'],
  ['Use a **', 'Use a'],
  ['Call `sear', 'Call sear'],
  ['See [the docs](https://do', 'See the docs'],
  ['```ts\nconst a', 'const a'],
  ['```ts\nconst a\n``', 'const a'],
  ['Area \\(\\pi r', 'Area'],
  ['| Option | Pri', ''],
])('shows no raw markup while %j is streaming', (markdown, expectedText) => {
  expect(getStreamingText(markdown)).toBe(expectedText);
});

it('takes the direction of a block from its first letter', () => {
  expect(['**مرحبا** hello', '1. Hello مرحبا', '```js\n// مرحبا'].map(isRightToLeft)).toEqual([true, false, false]);
});

it('measures a table column by its longest line of visible text', () => {
  const [markedUp, plain] = listTableColumns('| a | a |\n| - | - |\n| **wash**<br>dry | wash |');

  expect(markedUp).toEqual({ align: null, widthEm: plain?.widthEm });
});

it('gives each Chinese character of a table column at least one em', () => {
  expect(listTableColumns('| 清洗干净 |\n| - |')[0]?.widthEm).toBeGreaterThanOrEqual(4);
});

it('turns a cut-off excerpt into one plain line', () => {
  expect(convertToPreview('## Pasta\n\nReady in **20 min')).toBe('Pasta · Ready in 20 min');
});
