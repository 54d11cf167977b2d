import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { radius, spacing } from '@/constants/tokens';
import { useSelectMessageMutation } from '@/hooks/chat/use-message-mutations';
import { useModel } from '@/hooks/use-models';
import { useIsOnline } from '@/hooks/use-online';
import { createStyles } from '@/hooks/use-theme';
import type { Message } from '@/services/api/generated';

import { FailedReply } from './FailedReply';
import { ReplyContent } from './ReplyContent';
import { ReplyHeader } from './ReplyHeader';
import { SourceCards } from './SourceCards';

/** From this width both replies fit side by side. */
const SIDE_BY_SIDE_WIDTH = 560;
const CARD_WIDTH_RATIO = 0.86;

/** Two replies to one prompt, of which the user keeps one. */
export function Comparison({ replies }: { replies: Message[] }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isSideBySide = width >= SIDE_BY_SIDE_WIDTH;
  const cardWidth = isSideBySide ? (width - spacing.md) / 2 : width * CARD_WIDTH_RATIO;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.comparison}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth}
        decelerationRate="fast"
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setPageIndex(nativeEvent.contentOffset.x > cardWidth / 2 ? 1 : 0)}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {replies.map((reply) => (
          <ComparedReply key={reply.id} reply={reply} width={cardWidth || undefined} />
        ))}
      </ScrollView>
      {!isSideBySide && (
        <View style={styles.dots}>
          {replies.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

function ComparedReply({ reply, width }: { reply: Message; width?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const model = useModel(reply.modelId);
  const isOnline = useIsOnline();
  const selectMessage = useSelectMessageMutation(reply.conversationId);
  const { status, creditsCharged, durationMs = 0 } = reply;
  const summary = t('chat.compare.summary', {
    cost: t('common.credits', { count: creditsCharged }),
    seconds: durationMs / 1000,
  });
  const captions = { streaming: t('chat.message.writing'), failed: '', done: summary, stopped: summary };

  return (
    <Card testID="compared-reply" style={[styles.card, { width }]}>
      <ReplyHeader model={model} caption={captions[status]} />
      <ReplyContent message={reply} />
      {reply.sources && <SourceCards sources={reply.sources} />}
      {status === 'failed' ? (
        <FailedReply message={reply} model={model} />
      ) : (
        <Button
          label={t('chat.compare.keep')}
          variant="outlined"
          isLoading={selectMessage.isPending}
          isDisabled={!isOnline}
          onPress={() => selectMessage.mutate(reply.id)}
          style={styles.keep}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  comparison: { gap: spacing.md, paddingBottom: spacing.md },
  // The cards scroll through the thread's padding.
  scroller: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: spacing.md },
  keep: { marginTop: 'auto' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.outlineVariant },
  currentDot: { backgroundColor: colors.primary },
}));
