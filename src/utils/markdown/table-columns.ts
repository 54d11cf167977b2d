import type { MarkedToken } from 'marked';

import { joinInline, lexMarkdown } from './plain-text';

/** A generous average width of Inter's characters. CJK characters and emoji take about two of them. */
const CHARACTER_WIDTH_EM = 0.62;
const WIDE_CHARACTER = /[\u2E80-\u{10FFFF}]/gu;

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
    const maxLength = Math.max(...lines.map((line) => line.replace(WIDE_CHARACTER, '__').length));
    return { align, widthEm: maxLength * CHARACTER_WIDTH_EM };
  });
}
