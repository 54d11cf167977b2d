import { Lexer } from 'marked';
import remend from 'remend';

import { ReplyTokenizer } from './tokenizer';

/** New text can still change the last block and the one before it, for example by continuing a list. */
const OPEN_BLOCK_COUNT = 2;
const UNCLOSED_MATH = /\\\[(?![^]*\\\])[^]*$|\\\((?![^]*\\\))[^]*$|^\$\$(?![^]*\$\$)[^]*$|\\$/;
const TASK_MARKER = /^(\s*(?:[-*+]|\d+[.)]) )\[([ xX])\] /gm;
const FOOTNOTE_DEFINITION = /^(\[\^\d{1,3}\]):/gm;

/** A private-use character that marks where the streaming cursor is drawn. */
export const CURSOR_MARK = '\uE000';

/** One top-level block of a Markdown text, with the blank lines after it. */
export interface Block {
  type: string;
  source: string;
}

export function splitBlocks(markdown: string): Block[] {
  const blocks: Block[] = [];
  for (const { type, raw } of new Lexer({ gfm: true, tokenizer: new ReplyTokenizer() }).blockTokens(markdown, [])) {
    const previousBlock = blocks.at(-1);
    if (type === 'space' && previousBlock) previousBlock.source += raw;
    else blocks.push({ type, source: raw });
  }
  return blocks;
}

/** Returns a splitBlocks for a growing text. It lexes only the blocks that can still change. */
export function createBlockSplitter(): (markdown: string) => Block[] {
  let closedBlocks: Block[] = [];
  let closedText = '';

  return (markdown) => {
    if (!markdown.startsWith(closedText)) [closedBlocks, closedText] = [[], ''];
    const newBlocks = splitBlocks(markdown.slice(closedText.length));
    const blocks = [...closedBlocks, ...newBlocks];

    const closingBlocks = newBlocks.slice(0, -OPEN_BLOCK_COUNT);
    const closingText = closingBlocks.map(({ source }) => source).join('');
    // marked rewrites the raw text of a few tokens, after which offsets would be wrong.
    if (closingText && markdown.startsWith(closingText, closedText.length)) {
      closedBlocks = [...closedBlocks, ...closingBlocks];
      closedText = markdown.slice(0, closedText.length + closingText.length);
    }
    return blocks;
  };
}

/** Returns the source to render for each block. While streaming, the last shows no half-written markup. */
export function prepareBlocks(blocks: Block[], isStreaming: boolean): string[] {
  // Each block is parsed alone, so it needs the link definitions of the whole text.
  const definitions = blocks.filter(({ type }) => type === 'def').map(({ source }) => `\n\n${source}`);
  return blocks.map((block, index) => {
    let source = isStreaming && index === blocks.length - 1 ? closeMarkup(block) : block.source;
    if (block.type === 'list')
      source = source.replace(TASK_MARKER, (_, bullet, mark) => `${bullet}${mark === ' ' ? '☐' : '☑'} `);
    if (block.type === 'paragraph') source = source.replace(FOOTNOTE_DEFINITION, '$1');
    return block.type === 'code' ? source : source + definitions.join('');
  });
}

function closeMarkup({ type, source }: Block): string {
  if (type === 'code') return source.replace(/\n`{1,2}$/, '');
  if (type === 'table') return closeInlineMarkup(source);
  if (type === 'html' || type === 'hr' || type === 'def') return source;
  // The header of a table is a paragraph until its second line is complete.
  if (source.startsWith('|')) return CURSOR_MARK;
  return `${closeInlineMarkup(source.replace(UNCLOSED_MATH, '').trimEnd())} ${CURSOR_MARK}`;
}

export function closeInlineMarkup(source: string): string {
  return remend(source, { linkMode: 'text-only', katex: false, htmlTags: false, pendingInlineMarkers: true });
}

/** Reports whether the first letter of `text` is in a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
