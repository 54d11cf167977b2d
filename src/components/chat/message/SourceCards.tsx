import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { radius, spacing } from '@/constants/tokens';
import { useOpenLink } from '@/hooks/use-open-link';
import { createStyles } from '@/hooks/use-theme';
import type { Source } from '@/services/api/generated';
import { getDisplayHost } from '@/utils/links';

const CARD_WIDTH = 164;

export function SourceCards({ sources }: { sources: Source[] }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    >
      {sources.map(({ url, title }, index) => (
        <Card
          key={url}
          role="link"
          onPress={() => openLink(url)}
          style={[styles.card, { width: CARD_WIDTH * fontScale }]}
        >
          <View style={styles.origin}>
            <View style={styles.number}>
              <AppText variant="tag" color="onPrimaryContainer">
                {index + 1}
              </AppText>
            </View>
            <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.host}>
              {getDisplayHost(url)}
            </AppText>
          </View>
          <AppText variant="label" numberOfLines={2}>
            {title || url}
          </AppText>
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The cards scroll through the parent's padding.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { gap: spacing.xs, padding: spacing.md },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: {
    minWidth: 18,
    alignItems: 'center',
    padding: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  host: { flex: 1 },
}));
