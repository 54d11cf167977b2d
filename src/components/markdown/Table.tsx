import { use, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles, useAppTheme } from '@/hooks/use-theme';
import { listTableColumns } from '@/utils/markdown/table-columns';

import { Emphasis, MarkdownContext, Paragraph } from './MarkdownElements';

const MIN_COLUMN_WIDTH_EM = 2.5;
const MAX_COLUMN_WIDTH_EM = 13;
/** For a table inside a list or a quote, whose columns listTableColumns does not describe. */
const DEFAULT_COLUMN_WIDTH_EM = 8;

/** The first row is the header. Columns fit their text, and scroll sideways when they exceed the width. */
export function Table({ rows }: { rows: ReactNode[][] }) {
  const styles = useStyles();
  const { typography } = useAppTheme();
  const fontSize = typography.body.fontSize * useWindowDimensions().fontScale;
  // react-native-marked passes a table's renderer neither the alignments nor the text.
  const columns = listTableColumns(use(MarkdownContext).blockSource);
  const widths = (rows[0] ?? []).map((_, index) => {
    const widthEm = columns[index]?.widthEm ?? DEFAULT_COLUMN_WIDTH_EM;
    return Math.min(Math.max(widthEm, MIN_COLUMN_WIDTH_EM), MAX_COLUMN_WIDTH_EM) * fontSize + 2 * spacing.md;
  });

  return (
    <ScrollView horizontal testID="markdown-table" style={styles.frame} contentContainerStyle={styles.grown}>
      <View role="table" style={styles.grown}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.bodyRow]}>
            {cells.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: widths[columnIndex] }]}
              >
                <Paragraph align={columns[columnIndex]?.align}>
                  {rowIndex === 0 ? <Emphasis isBold>{cell}</Emphasis> : cell}
                </Paragraph>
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
  grown: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
