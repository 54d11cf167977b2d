import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { useModel } from '@/hooks/use-models';
import type { Message } from '@/services/api/generated';
import { createThreadQuery } from '@/state/chat/queries';
import { convertToPlainText } from '@/utils/markdown/plain-text';

import { ModelsScreen } from './ModelsScreen';
import { ActionRow, BackButton, ButtonRow, ModelButton, RoundButton } from '../components/Buttons';
import { QueryFallback } from '../components/Notice';
import { RoundList } from '../components/RoundList';
import { WatchText } from '../components/WatchText';
import { useChatModel } from '../hooks/use-chat-model';
import type { Navigation } from '../hooks/use-navigation';
import { useReadAloud } from '../hooks/use-speech';
import { formatSources } from '../sources';
import { colors } from '../theme';

/** A prompt and its reply. The thread opens on the last pair, and reveals one more at a time. */
const MESSAGES_PER_STEP = 2;
const STREAMING_POLL_INTERVAL_MS = 1500;

interface ThreadScreenProps extends Pick<Navigation, 'openRoute' | 'goBack'> {
  conversationId: string;
}

export function ThreadScreen({ conversationId, openRoute, goBack }: ThreadScreenProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...createThreadQuery(conversationId),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items[0]?.status === 'streaming' && STREAMING_POLL_INTERVAL_MS,
  });
  const messages = query.data?.pages.flatMap((page) => page.items) ?? [];
  const [visibleCount, setVisibleCount] = useState(MESSAGES_PER_STEP);
  const [chosenModelId, setChosenModelId] = useState<string>();
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const model = useChatModel(chosenModelId ?? messages[0]?.modelId);
  const lastReplyText = messages.find(({ role }) => role === 'assistant')?.text ?? '';
  const { isReading, toggleReading } = useReadAloud(lastReplyText);

  function showEarlierMessages() {
    if (visibleCount >= messages.length) void query.fetchNextPage();
    setVisibleCount(visibleCount + MESSAGES_PER_STEP);
  }

  if (!query.data) return <QueryFallback query={query} onBack={goBack} />;
  if (isChoosingModel) {
    return (
      <ModelsScreen currentModelId={model?.id} onSelect={setChosenModelId} onClose={() => setIsChoosingModel(false)} />
    );
  }
  return (
    <RoundList>
      <ButtonRow>
        <BackButton onPress={goBack} />
        <RoundButton
          isPrimary
          icon="microphone"
          label={t('watch.talk.followUp')}
          onPress={() => openRoute({ name: 'talk', conversationId, modelId: model?.id })}
        />
      </ButtonRow>
      {(visibleCount < messages.length || query.hasNextPage) && (
        <ActionRow icon="history" label={t('watch.thread.earlier')} onPress={showEarlierMessages} />
      )}
      {messages
        .slice(0, visibleCount)
        .reverse()
        .map((message) =>
          message.role === 'user' ? (
            <PromptBubble key={message.id} prompt={message} />
          ) : (
            <ReplyText key={message.id} reply={message} />
          ),
        )}
      {lastReplyText !== '' && (
        <ActionRow
          icon={isReading ? 'stop' : 'volume-high'}
          label={t(isReading ? 'watch.talk.stop' : 'watch.thread.readAloud')}
          onPress={toggleReading}
        />
      )}
      {model && <ModelButton model={model} onPress={() => setIsChoosingModel(true)} />}
    </RoundList>
  );
}

function PromptBubble({ prompt }: { prompt: Message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <WatchText variant="caption" color="onPrimaryContainer">
        {prompt.text || t('watch.thread.attachment')}
      </WatchText>
    </View>
  );
}

function ReplyText({ reply }: { reply: Message }) {
  const { t } = useTranslation();
  const model = useModel(reply.modelId);
  return (
    <View style={styles.reply}>
      <WatchText variant="label" color="primary">
        {model?.displayName}
      </WatchText>
      {reply.text !== '' && <WatchText>{convertToPlainText(reply.text)}</WatchText>}
      {formatSources(reply.sources).map((source) => (
        <WatchText key={source} variant="detail" color="onSurfaceVariant">
          {source}
        </WatchText>
      ))}
      {reply.status !== 'done' && (
        <WatchText variant="caption" color={reply.status === 'failed' ? 'error' : 'onSurfaceVariant'}>
          {t(`watch.replyStatus.${reply.status}`)}
        </WatchText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  reply: { gap: spacing.xxs, paddingVertical: spacing.xs, paddingHorizontal: '6%' },
});
