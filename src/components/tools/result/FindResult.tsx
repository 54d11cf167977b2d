import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/tokens';
import { useDescribePage } from '@/hooks/tools/use-result';
import { createStyles } from '@/hooks/use-theme';
import type { ToolRun } from '@/services/api/generated';

export function FindResult({ run }: { run: ToolRun }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const describePage = useDescribePage(run);
  const question = (
    <AppText role="heading" variant="heading">
      {run.query}
    </AppText>
  );

  if (run.quotes.length === 0) {
    return (
      <>
        {question}
        <Card style={styles.nothing}>
          <IconBadge icon="text-search" />
          <AppText variant="subheading">{t('tools.find.nothingTitle')}</AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('tools.find.nothingMessage')}
          </AppText>
        </Card>
      </>
    );
  }
  return (
    <>
      {question}
      <AppText selectable>{run.outputText}</AppText>
      <SectionLabel>
        {run.sourceFileName ? t('tools.find.foundIn', { name: run.sourceFileName }) : t('tools.find.foundInText')}
      </SectionLabel>
      {run.quotes.map((quote, index) => (
        <Card key={index} style={styles.quote}>
          <View style={styles.row}>
            <AppText variant="label" color="onSurfaceVariant" style={styles.location}>
              {describePage(quote) ?? t('tools.find.passage', { number: index + 1 })}
            </AppText>
            <Icon name="check-decagram" size={16} color="success" />
            <AppText variant="caption" color="success">
              {t('tools.find.exactQuote')}
            </AppText>
          </View>
          <AppText selectable>
            {quote.before}
            <AppText style={styles.highlight}>{quote.text}</AppText>
            {quote.after}
          </AppText>
        </Card>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  nothing: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  quote: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  location: { flex: 1 },
  highlight: { backgroundColor: colors.highlight },
}));
