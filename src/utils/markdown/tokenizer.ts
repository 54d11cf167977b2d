import { Tokenizer, type Tokens } from 'marked';
import markedCjkFriendly from 'marked-cjk-friendly';

const DISPLAY_MATH_BLOCK = /^ {0,3}(?:\$\$(?:(?!\$\$)[^])+\$\$|\\\[(?:(?!\\\])[^])+\\\]) *(?:\n|$)/;
const DISPLAY_MATH_LINE = /\n {0,3}(?:\$\$|\\\[)/;
const BRACKET_MATH = /^(?:\\\([^]+?\\\)|\\\[[^]+?\\\])/;
/** As in Pandoc: no space inside either dollar and no digit after the second, so that prices stay text. */
const DOLLAR_MATH = /^(?:\$\$[^]+?\$\$|\$(?!\s)[^$\n`]*[^\s$\\`]\$(?!\d))/;
const CITATION = /^\[\d{1,2}\](?!\()/;
const FOOTNOTE = /^\[\^\d{1,3}\]/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export type Embed =
  | { kind: 'math'; tex: string; isBlock: boolean }
  | { kind: 'citation'; number: number }
  | { kind: 'footnote'; mark: string }
  | { kind: 'lineBreak' }
  | { kind: 'text' };

/**
 * Adds math, citations, footnotes and CJK emphasis to marked. The first three become `html` tokens, the only
 * kind that react-native-marked hands to a renderer verbatim; parseEmbed tells them apart.
 */
export class ReplyTokenizer extends Tokenizer {
  /** Replaces HTML blocks, which are shown as ordinary text, with display math. */
  override html(source: string): Tokens.HTML | undefined {
    const raw = DISPLAY_MATH_BLOCK.exec(source)?.[0];
    return raw === undefined ? undefined : { type: 'html', raw, text: raw, block: true, pre: false };
  }

  /** Leaves a footnote as a paragraph. marked would take a one-word footnote for a link definition, and hide it. */
  override def(source: string) {
    return source.trimStart().startsWith('[^') ? undefined : super.def(source);
  }

  override paragraph(source: string) {
    return super.paragraph(cutBeforeDisplayMath(source));
  }

  override lheading(source: string) {
    return super.lheading(cutBeforeDisplayMath(source));
  }

  override escape(source: string) {
    return BRACKET_MATH.test(source) ? undefined : super.escape(source);
  }

  override tag(source: string): Tokens.Tag | undefined {
    const citation = CITATION.exec(source)?.[0];
    const isDefinedLink = citation !== undefined && citation.slice(1, -1) in this.lexer.tokens.links;
    const raw = isDefinedLink
      ? undefined
      : (citation ?? FOOTNOTE.exec(source)?.[0] ?? BRACKET_MATH.exec(source)?.[0] ?? DOLLAR_MATH.exec(source)?.[0]);
    if (raw === undefined) return super.tag(source);
    return { type: 'html', raw, text: raw, block: false, inLink: false, inRawBlock: false };
  }

  /** Ends a run of text before a dollar sign, so that `tag` can look for math there. */
  override inlineText(source: string) {
    const token = super.inlineText(source);
    const dollarIndex = token?.raw.indexOf('$', 1) ?? -1;
    return dollarIndex < 0 ? token : super.inlineText(source.slice(0, dollarIndex));
  }

  /** Requires two tildes, because a single one marks a range or an approximation, as in 3~5. */
  override del(source: string, maskedSource: string, previousCharacter?: string) {
    return source.startsWith('~~') ? super.del(source, maskedSource, previousCharacter) : undefined;
  }

  override emStrong(source: string, maskedSource: string, previousCharacter?: string) {
    const token = emStrongBesideCjk?.call(this, source, maskedSource, previousCharacter);
    return token === false ? super.emStrong(source, maskedSource, previousCharacter) : token;
  }
}

/** react-native-marked decodes entities in inline code, so this escapes them for it. */
export class RenderedReplyTokenizer extends ReplyTokenizer {
  override codespan(source: string) {
    const token = super.codespan(source);
    return token && { ...token, text: token.text.replaceAll('&', '&amp;') };
  }
}

const emStrongBesideCjk = markedCjkFriendly().tokenizer?.emStrong;

/** Lets display math interrupt a paragraph. */
function cutBeforeDisplayMath(source: string): string {
  const paragraphEnd = source.indexOf('\n\n');
  const mathIndex = (paragraphEnd < 0 ? source : source.slice(0, paragraphEnd)).search(DISPLAY_MATH_LINE);
  return mathIndex > 0 && DISPLAY_MATH_BLOCK.test(source.slice(mathIndex + 1))
    ? source.slice(0, mathIndex + 1)
    : source;
}

/** Classifies the raw text of an `html` token from ReplyTokenizer. */
export function parseEmbed(raw: string): Embed {
  const text = raw.trim();
  if (/^<br\s*\/?>$/i.test(text)) return { kind: 'lineBreak' };
  if (text.startsWith('<')) return { kind: 'text' };
  if (text.startsWith('[^')) {
    return { kind: 'footnote', mark: text.slice(2, -1).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(+digit)) };
  }
  if (text.startsWith('[')) return { kind: 'citation', number: Number(text.slice(1, -1)) };
  const isBlock = text.startsWith('$$') || text.startsWith('\\[');
  const delimiterLength = isBlock || text.startsWith('\\(') ? 2 : 1;
  return { kind: 'math', tex: text.slice(delimiterLength, -delimiterLength).trim(), isBlock };
}
