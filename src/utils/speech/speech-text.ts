import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';

import { lexMarkdown } from '../markdown/plain-text';
import { parseEmbed } from '../markdown/tokenizer';

/** The sentences that replace what cannot be read aloud. */
export interface SpeechNotices {
  code: string;
  formula: string;
}

/** Excludes trailing punctuation, which belongs to the sentence. */
const URL = /\b(?:https?:\/\/|www\.)(?:[!-~]*[\w/=#%-])?/gi;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u200D/gu;
const CITATION_LIST = /\[\d{1,2}(?:\s*[,–-]\s*\d{1,2})*\]/g;
const CITATION_LABEL = /^\[?\d{1,2}\]?$/;

/** Returns the words of `markdown`, one block on each line, without markup, URLs, citation markers or emoji. */
export function convertToSpeechText(markdown: string, notices: SpeechNotices): string {
  const joinTokens = (tokens: Token[], separator: string) => tokens.map(convertToken).join(separator);

  function convertToken(genericToken: Token): string {
    const token = genericToken as MarkedToken;
    switch (token.type) {
      case 'code':
        return notices.code;
      case 'codespan':
        return token.text;
      case 'blockquote':
        return joinTokens(token.tokens, '\n');
      case 'list':
        return token.items.map((item) => joinTokens(item.tokens, '\n')).join('\n');
      case 'table':
        return [token.header, ...token.rows]
          .map((cells) => cells.map((cell) => joinTokens(cell.tokens, '')).join(', '))
          .join('\n');
      case 'link':
        return CITATION_LABEL.test(token.text) ? '' : joinTokens(token.tokens, '');
      case 'html':
        return convertEmbed(token.raw, notices);
      case 'br':
        return '\n';
      default:
        if ('tokens' in token && token.tokens) return joinTokens(token.tokens, '');
        return 'text' in token ? decode(token.text) : '';
    }
  }

  return joinTokens(lexMarkdown(markdown), '\n')
    .replace(URL, '')
    .replace(CITATION_LIST, '')
    .replace(EMOJI, '')
    .replace(/\(\s*\)/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ (?=[.,;:!?](?:\s|$))/g, '')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

function convertEmbed(raw: string, notices: SpeechNotices): string {
  const embed = parseEmbed(raw);
  if (embed.kind === 'lineBreak') return '\n';
  if (embed.kind !== 'math') return '';
  return embed.isBlock ? notices.formula : embed.tex.replace(/[\\{}_]/g, ' ');
}
