import { decode } from 'html-entities';
import { createElement, Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { RendererInterface } from 'react-native-marked';

import { CURSOR_MARK } from '@/utils/markdown/blocks';
import { parseEmbed } from '@/utils/markdown/tokenizer';

import { CodeBlock } from './CodeBlock';
import { Formula } from './Formula';
import { Citation, Emphasis, Inline, Link, List, Paragraph, Quote, Rule, Stack } from './MarkdownElements';
import { Table } from './Table';

/** Identifies nodes by position, without keys, so that a growing block updates in place. */
export function groupNodes(nodes: ReactNode[]): ReactNode {
  return createElement(Fragment, null, ...nodes);
}

function renderContent(content: string | ReactNode[]): ReactNode {
  if (typeof content !== 'string') return groupNodes(content);
  if (!content.endsWith(CURSOR_MARK)) return decode(content);
  return groupNodes([decode(content.slice(0, -1)), createElement(Inline, { kind: 'cursor' }, '●')]);
}

function renderEmbed(raw: string): ReactNode {
  const embed = parseEmbed(raw);
  switch (embed.kind) {
    case 'math':
      return <Formula tex={embed.tex} isBlock={embed.isBlock} />;
    case 'citation':
      return <Citation number={embed.number} />;
    case 'footnote':
      // A hair space separates adjacent marks.
      return <Inline kind="footnote">{`\u200A${embed.mark}`}</Inline>;
    case 'lineBreak':
      return '\n';
    case 'text':
      return raw;
  }
}

/** An image is shown as a link, so that a reply never makes the phone load a URL. */
function renderImageLink(url: string, description?: string): ReactNode {
  return (
    <Paragraph>
      <Link url={url}>{description || url}</Link>
    </Paragraph>
  );
}

/** Draws react-native-marked's nodes with the app's theme, and ignores that library's styles. */
export const renderer: RendererInterface = {
  paragraph: (children) => <Stack>{groupNodes(children)}</Stack>,
  listItem: (children) => <Stack>{groupNodes(children)}</Stack>,
  heading: (content, _style, depth) => <Paragraph headingDepth={depth}>{renderContent(content)}</Paragraph>,
  blockquote: (children) => <Quote>{groupNodes(children)}</Quote>,
  list: (isOrdered, items, _style, _textStyle, startNumber) => (
    <List items={items} startNumber={isOrdered ? startNumber : undefined} />
  ),
  code: (code, language) => <CodeBlock code={code} language={language} />,
  table: (header, rows) => <Table rows={[header, ...rows].map((cells) => cells.map(groupNodes))} />,
  hr: () => <Rule />,
  // A list of nodes is a whole line of text; a string is a run within one.
  text: (content) =>
    Array.isArray(content) ? <Paragraph>{groupNodes(content)}</Paragraph> : <Text>{renderContent(content)}</Text>,
  strong: (content) => <Emphasis isBold>{renderContent(content)}</Emphasis>,
  em: (content) => <Emphasis isItalic>{renderContent(content)}</Emphasis>,
  del: (content) => <Inline kind="deleted">{renderContent(content)}</Inline>,
  codespan: (code) => <Inline kind="code">{code}</Inline>,
  link: (content, url) => <Link url={url}>{renderContent(content)}</Link>,
  image: renderImageLink,
  linkImage: (url, _imageUrl, description) => renderImageLink(url, description),
  html: (raw) => renderEmbed(String(raw)),
  escape: (text) => text,
  br: () => '\n',
};
