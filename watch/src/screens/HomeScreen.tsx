import { useInfiniteQuery } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { useModel } from '@/hooks/use-models';
import { useNow } from '@/hooks/use-now';
import { useIsOnline } from '@/hooks/use-online';
import type { Conversation } from '@/services/api/generated';
import { createConversationsQuery } from '@/state/chat/queries';
import { formatListTime } from '@/utils/dates';

import { ActionRow, ModelButton, PillRow, RoundButton } from '../components/Buttons';
import { ModelAvatar } from '../components/Icon';
import { Spinner } from '../components/Notice';
import { RoundList, ScalingItem } from '../components/RoundList';
import { WatchText } from '../components/WatchText';
import { useChatModel } from '../hooks/use-chat-model';
import { createNewChatRoute, type Navigation } from '../hooks/use-navigation';

interface HomeScreenProps extends Pick<Navigation, 'openRoute'> {
  savedOffsetRef: RefObject<number>;
}

export function HomeScreen({ openRoute, savedOffsetRef }: HomeScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const model = useChatModel();
  const query = useInfiniteQuery(createConversationsQuery());
  const conversations = query.data?.pages.flatMap((page) => page.items);

  return (
    <RoundList savedOffsetRef={savedOffsetRef}>
      <View style={styles.header}>
        <RoundButton
          isPrimary
          size={sizes.button}
          icon="microphone"
          label={t('watch.home.newChat')}
          onPress={() => openRoute(createNewChatRoute())}
        />
        {model && <ModelButton model={model} onPress={() => openRoute({ name: 'models' })} />}
      </View>
      {!isOnline && <Hint text={t('watch.offline.title')} />}
      {query.isLoading && <Spinner />}
      {query.isError && isOnline && (
        <ScalingItem>
          <ActionRow icon="refresh" label={t('watch.home.retry')} onPress={() => void query.refetch()} />
        </ScalingItem>
      )}
      {isOnline && conversations?.length === 0 && <Hint text={t('watch.home.empty')} />}
      {conversations?.map((conversation) => (
        <ScalingItem key={conversation.id}>
          <ConversationRow
            conversation={conversation}
            onPress={() => openRoute({ name: 'thread', conversationId: conversation.id })}
          />
        </ScalingItem>
      ))}
      {query.hasNextPage && (
        <ScalingItem>
          {query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            <ActionRow icon="history" label={t('watch.home.older')} onPress={() => void query.fetchNextPage()} />
          )}
        </ScalingItem>
      )}
    </RoundList>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <WatchText variant="caption" color="onSurfaceVariant" style={styles.hint}>
      {text}
    </WatchText>
  );
}

function ConversationRow({ conversation, onPress }: { conversation: Conversation; onPress(): void }) {
  const { i18n } = useTranslation();
  const model = useModel(conversation.modelId);
  const time = formatListTime(conversation.updatedAt, useNow(), i18n.language);
  return (
    <PillRow
      title={conversation.title}
      detail={model ? `${model.displayName} · ${time}` : time}
      leading={<ModelAvatar avatar={model?.avatar} size={28} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The model button's touch target already leaves a gap below its label.
  header: { alignItems: 'center', marginBottom: -spacing.xs },
  hint: { paddingHorizontal: '10%' },
});
