import type { MarkedToken } from 'marked';

import { joinInline, lexMarkdown } from './plain-text';

/** Approximate widths in Inter Bold: CJK and emoji, then broad letters, then narrow characters. */
const CHARACTER_WIDTHS_EM = [
  { pattern: /[\u2E80-\u{10FFFF}]/u, widthEm: 1.2 },
  { pattern: /[\p{Lu}mw%@]/u, widthEm: 0.9 },
  { pattern: /[ fijlrt.,:]/, widthEm: 0.36 },
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.66;

export interface TableColumn {
  align: 'left' | 'center' | 'right' | null;
  /** The estimated width of the column's longest line. */
  widthEm: number;
}

/** Describes the columns of `source` if it is a table, and otherwise returns an empty array. */
export function listTableColumns(source: string): TableColumn[] {
  const [token] = lexMarkdown(source) as MarkedToken[];
  if (token?.type !== 'table') return [];
  return token.align.map((align, index) => {
    const cells = [token.header, ...token.rows].map((row) => row[index]?.tokens ?? []);
    const lines = cells.flatMap((tokens) => joinInline(tokens).split('\n'));
    return { align, widthEm: Math.max(...lines.map(estimateWidthEm)) };
  });
}

function estimateWidthEm(line: string): number {
  const getWidthEm = (character: string) =>
    CHARACTER_WIDTHS_EM.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_CHARACTER_WIDTH_EM;
  return Array.from(line).reduce((total, character) => total + getWidthEm(character), 0);
}
