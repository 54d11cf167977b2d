import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { Inline, Paragraph } from './MarkdownElements';

const MIN_COLUMN_WIDTH = 132;

/** The first row is the header. Columns share the width equally, and scroll sideways when they do not fit. */
export function Table({ rows }: { rows: ReactNode[][] }) {
  const styles = useStyles();
  const width = (rows[0]?.length ?? 0) * MIN_COLUMN_WIDTH;
  return (
    <ScrollView
      horizontal
      testID="markdown-table"
      style={styles.frame}
      contentContainerStyle={[styles.content, { width }]}
    >
      <View role="table" style={styles.table}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.bodyRow]}>
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex} role={rowIndex === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
                <Paragraph>{rowIndex === 0 ? <Inline kind="strong">{cell}</Inline> : cell}</Paragraph>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1 },
  table: { flex: 1 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
