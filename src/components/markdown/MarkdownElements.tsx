import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { fonts, radius, spacing } from '@/constants/tokens';
import { useOpenLink } from '@/hooks/use-open-link';
import { createStyles } from '@/hooks/use-theme';
import type { Source } from '@/services/api/generated';

const HEADING_VARIANTS = ['heading', 'subheading'] as const;

/** What the elements of one block know about it. */
export const MarkdownContext = createContext<{ blockSource: string; sources?: Source[]; isRtl: boolean }>({
  blockSource: '',
  isRtl: false,
});

/** Whether an element is within a line of text, where it cannot be a block. */
export const InsideTextContext = createContext(false);

const EmphasisContext = createContext({ isBold: false, isItalic: false });

interface ParagraphProps {
  headingDepth?: number;
  align?: 'left' | 'center' | 'right' | null;
  children: ReactNode;
}

export function Paragraph({ headingDepth, align, children }: ParagraphProps) {
  const styles = useStyles();
  const { isRtl } = use(MarkdownContext);
  const variant = headingDepth ? (HEADING_VARIANTS[headingDepth - 1] ?? 'bodyStrong') : 'body';
  return (
    <AppText
      role={headingDepth ? 'heading' : undefined}
      variant={variant}
      style={[isRtl && styles.rightToLeft, align && { textAlign: align }]}
    >
      <InsideTextContext value>
        <EmphasisContext value={{ isBold: !!headingDepth, isItalic: false }}>{children}</EmphasisContext>
      </InsideTextContext>
    </AppText>
  );
}

/** Each weight and slant is its own font family, so nested emphasis selects the family that has both. */
export function Emphasis(props: { isBold?: boolean; isItalic?: boolean; children: ReactNode }) {
  const outer = use(EmphasisContext);
  const isBold = props.isBold ?? outer.isBold;
  const isItalic = props.isItalic ?? outer.isItalic;
  const boldFamily = isItalic ? fonts.boldItalic : fonts.bold;
  return (
    <Text style={{ fontFamily: isBold ? boldFamily : fonts.italic }}>
      <EmphasisContext value={{ isBold, isItalic }}>{props.children}</EmphasisContext>
    </Text>
  );
}

export function Inline({ kind, children }: { kind: 'deleted' | 'code' | 'footnote' | 'cursor'; children?: ReactNode }) {
  return <Text style={useStyles()[kind]}>{children}</Text>;
}

export function Link({ url, children }: { url: string; children: ReactNode }) {
  const openLink = useOpenLink();
  return (
    <Text role="link" onPress={() => openLink(url)} style={useStyles().link}>
      {children}
    </Text>
  );
}

export function Citation({ number }: { number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const source = use(MarkdownContext).sources?.[number - 1];
  if (!source) return `[${number}]`;
  return (
    <Text
      role="link"
      aria-label={t('chat.markdown.source', { number })}
      onPress={() => openLink(source.url)}
      style={styles.citation}
    >
      {`\u00A0\u00A0${number}\u00A0\u00A0`}
    </Text>
  );
}

export function Stack({ children }: { children: ReactNode }) {
  return <View style={useStyles().stack}>{children}</View>;
}

export function Quote({ children }: { children: ReactNode }) {
  return <View style={useStyles().quote}>{children}</View>;
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

/** Without startNumber the list has bullets. */
export function List({ items, startNumber }: { items: ReactNode[]; startNumber?: number }) {
  const styles = useStyles();
  const { isRtl } = use(MarkdownContext);
  return (
    <View role="list" style={styles.stack}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={[styles.item, isRtl && styles.reversed]}>
          <AppText align={isRtl ? 'right' : undefined} style={styles.marker}>
            {startNumber === undefined ? '•' : `${startNumber + index}.`}
          </AppText>
          <View style={styles.itemContent}>{item}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  deleted: { textDecorationLine: 'line-through' },
  code: { fontFamily: fonts.monospace, fontSize: typography.code.fontSize, backgroundColor: colors.pressed },
  footnote: { fontFamily: fonts.semibold, color: colors.primary },
  cursor: { color: colors.primary },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  citation: {
    fontFamily: fonts.semibold,
    fontSize: typography.tag.fontSize,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
    borderRadius: radius.pill,
  },
  stack: { gap: spacing.xs },
  quote: { gap: spacing.sm, paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.primary },
  rule: { height: 1, backgroundColor: colors.outlineVariant },
  item: { flexDirection: 'row', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  marker: { minWidth: spacing.lg, fontVariant: ['tabular-nums'] },
  itemContent: { flex: 1 },
}));
