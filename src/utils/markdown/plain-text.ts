import { decode } from 'html-entities';
import { Lexer, type MarkedToken, type Token } from 'marked';

import { closeInlineMarkup } from './blocks';
import { parseEmbed, ReplyTokenizer } from './tokenizer';

export function lexMarkdown(markdown: string): Token[] {
  return Lexer.lex(markdown, { gfm: true, tokenizer: new ReplyTokenizer() });
}

/** Returns what a reader sees of `markdown`, without its markup. */
export function convertToPlainText(markdown: string): string {
  return joinBlocks(lexMarkdown(markdown)).trim();
}

/** Returns a cut-off piece of Markdown as one line of plain text, with a dot after each heading. */
export function convertToPreview(excerpt: string): string {
  const tokens = lexMarkdown(closeInlineMarkup(excerpt));
  const line = tokens.map((token) => convertToken(token) + (token.type === 'heading' ? ' ·' : '')).join(' ');
  return line.replace(/\s+/g, ' ').trim().replace(/ ·$/, '');
}

function joinBlocks(tokens: Token[], separator = '\n\n'): string {
  return tokens.map(convertToken).filter(Boolean).join(separator);
}

export function joinInline(tokens: Token[]): string {
  return tokens.map(convertToken).join('');
}

function convertToken(genericToken: Token): string {
  const token = genericToken as MarkedToken;
  switch (token.type) {
    case 'blockquote':
      return joinBlocks(token.tokens);
    case 'list':
      return token.items
        .map(
          (item, index) =>
            `${token.ordered ? `${Number(token.start) + index}.` : '•'} ${joinBlocks(item.tokens, '\n')}`,
        )
        .join('\n');
    case 'table':
      return [token.header, ...token.rows]
        .map((cells) => cells.map((cell) => joinInline(cell.tokens)).join('\t'))
        .join('\n');
    case 'html': {
      const embed = parseEmbed(token.raw);
      if (embed.kind === 'math') return embed.tex;
      if (embed.kind === 'footnote') return embed.mark;
      return embed.kind === 'lineBreak' ? '\n' : token.raw;
    }
    case 'br':
      return '\n';
    case 'code':
    case 'codespan':
      return token.text;
    default:
      if ('tokens' in token && token.tokens) return joinInline(token.tokens);
      return 'text' in token ? decode(token.text) : '';
  }
}
