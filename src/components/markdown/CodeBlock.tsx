import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import SyntaxHighlighter from 'react-syntax-highlighter/dist/esm/light';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { syntaxColors, type SyntaxColors } from '@/constants/syntax-colors';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useCopyText } from '@/hooks/use-copy-text';
import { createStyles, useAppTheme } from '@/hooks/use-theme';

import { findCodeLanguage } from './code-languages';

interface SyntaxNode {
  value?: string | number;
  properties?: { className: string[] };
  children?: SyntaxNode[];
}

export function CodeBlock({ code, language = '' }: { code: string; language?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = syntaxColors[useAppTheme().dark ? 'dark' : 'light'];
  const copyText = useCopyText();
  const [languageName = ''] = language.split(/\s/);
  const knownLanguage = findCodeLanguage(languageName);

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.language}>
          {knownLanguage?.label ?? (languageName || t('chat.markdown.code'))}
        </AppText>
        <IconButton
          icon="content-copy"
          size={sizes.smallIcon}
          label={t('chat.markdown.copyCode')}
          onPress={() => void copyText(code)}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <AppText selectable variant="code" style={styles.code}>
          {knownLanguage ? (
            <SyntaxHighlighter
              language={knownLanguage.id}
              useInlineStyles={false}
              PreTag={Children}
              CodeTag={Children}
              renderer={({ rows }) => renderNodes(rows, colors)}
            >
              {code}
            </SyntaxHighlighter>
          ) : (
            code
          )}
        </AppText>
      </ScrollView>
    </View>
  );
}

/** Replaces the highlighter's HTML elements. */
function Children({ children }: { children: ReactNode }) {
  return children;
}

function renderNodes(nodes: SyntaxNode[], colors: SyntaxColors): ReactNode[] {
  return nodes.map(({ value, properties, children }, index) => {
    if (!children) return value;
    const color = properties?.className.map((name) => colors[name]).findLast(Boolean);
    return (
      <Text key={index} style={color !== undefined && { color }}>
        {renderNodes(children, colors)}
      </Text>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  language: { flex: 1 },
  content: { padding: spacing.md },
  code: { writingDirection: 'ltr' },
}));
