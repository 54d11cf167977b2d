import { use, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { radius, sizes, spacing } from '@/constants/tokens';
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
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const { typography } = useAppTheme();
  const fontSize = typography.body.fontSize * useWindowDimensions().fontScale;
  // react-native-marked passes a table's renderer neither the alignments nor the text.
  const columns = listTableColumns(use(MarkdownContext).blockSource);
  const widths = (rows[0] ?? []).map((_, index) => {
    const widthEm = columns[index]?.widthEm ?? DEFAULT_COLUMN_WIDTH_EM;
    return Math.min(Math.max(widthEm, MIN_COLUMN_WIDTH_EM), MAX_COLUMN_WIDTH_EM) * fontSize + 2 * spacing.md;
  });
  const hasHiddenColumns = widths.reduce((total, width) => total + width, 0) - frameWidth > spacing.md;

  return (
    <View testID="table-frame" onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
        testID="markdown-table"
        style={styles.frame}
        contentContainerStyle={styles.grown}
      >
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
      {hasHiddenColumns && !isScrolled && (
        <View testID="table-scroll-hint" style={styles.scrollHint}>
          <Icon name="chevron-right" size={sizes.smallIcon} color="onPrimaryContainer" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  scrollHint: {
    position: 'absolute',
    top: spacing.sm,
    right: -spacing.md,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'none',
  },
  grown: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
