import { Chat, defaultTheme, type MessageType } from '@flyerhq/react-native-chat-ui';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/tokens';
import { RevealMessageContext, useRevealMessage } from '@/hooks/chat/use-reveal-message';
import { createStyles, useAppTheme } from '@/hooks/use-theme';
import type { Message } from '@/services/api/generated';
import type { Draft } from '@/state/chat/drafts';

import { buildThreadRows, type ThreadRow } from './thread-rows';
import { Comparison } from '../message/Comparison';
import { PromptBubble, PromptMessage } from '../message/PromptMessage';
import { ReplyMessage } from '../message/ReplyMessage';

/** How far from the newest message the list stops following it. */
const FOLLOW_THRESHOLD = 48;
const USER = { id: 'user' };
const ASSISTANT = { id: 'assistant' };
/** Anchors on the message before the newest, which is the one that moves when the newest grows. */
const HELD_POSITION = { minIndexForVisible: 1 };

interface ThreadListProps {
  messages: Message[];
  sendingPrompt: Draft['sendingPrompt'];
  onEndReached: () => void;
}

export function ThreadList({ messages, sendingPrompt, onEndReached }: ThreadListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const listRef = useRef<FlatList>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const rows = buildThreadRows(messages, sendingPrompt);
  const reveal = useRevealMessage(
    listRef,
    rows.map(({ id }) => id),
  );
  // A regenerated reply replaces the end of the thread without a prompt being sent.
  const pendingMessageId = sendingPrompt?.messageId ?? getStreamingReplyId(messages);

  useEffect(() => {
    if (pendingMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingMessageId]);

  const listProps = {
    ...reveal.listProps,
    ref: listRef,
    onEndReached,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtLatest(nativeEvent.contentOffset.y < FOLLOW_THRESHOLD),
    scrollEventThrottle: 32,
    windowSize: 7,
    maintainVisibleContentPosition: isAtLatest ? undefined : HELD_POSITION,
    keyboardDismissMode: Platform.OS === 'ios' ? ('interactive' as const) : ('on-drag' as const),
    keyboardShouldPersistTaps: 'handled' as const,
    showsVerticalScrollIndicator: true,
    ListHeaderComponent: null,
    ListFooterComponent: null,
    style: styles.list,
    contentContainerStyle: styles.content,
    testID: 'thread-list',
  };

  return (
    <View style={styles.list}>
      <RevealMessageContext value={reveal.revealMessage}>
        <Chat
          user={USER}
          messages={rows.map(createChatMessage)}
          theme={{ ...defaultTheme, colors: { ...defaultTheme.colors, background: colors.background } }}
          flatListProps={listProps}
          renderBubble={renderChild}
          renderCustomMessage={renderRow}
          customBottomComponent={renderNothing}
          onSendPress={renderNothing}
          usePreviewData={false}
          disableImageGallery
        />
      </RevealMessageContext>
      {!isAtLatest && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label={t('chat.jumpToLatest')}
            color="inverseOnSurface"
            background="inverseSurface"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

function getStreamingReplyId([newestMessage]: Message[]): string | undefined {
  return newestMessage?.status === 'streaming' ? newestMessage.id : undefined;
}

/** The library gets no text, so that a delta renders only the row that selects it from the store. */
function createChatMessage(row: ThreadRow): MessageType.Custom {
  const author = row.kind === 'sending' || row.kind === 'prompt' ? USER : ASSISTANT;
  return { type: 'custom', id: row.id, author, metadata: row };
}

function renderRow({ metadata }: MessageType.Custom) {
  const row = metadata as ThreadRow;
  switch (row.kind) {
    case 'sending':
      return <PromptBubble text={row.prompt.text} attachments={row.prompt.attachments} isSending />;
    case 'prompt':
      return <PromptMessage message={row.message} isHistoryStart={row.isHistoryStart} />;
    case 'reply':
      return <ReplyMessage message={row.message} isLast={row.isLast} />;
    case 'comparison':
      return <Comparison replies={row.replies} />;
  }
}

function renderChild({ child }: { child: ReactNode }) {
  return child;
}

/** The composer is a sibling of the list, so that typing does not render it. */
function renderNothing() {
  return null;
}

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  // The list is inverted, so flex-end puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  jumpButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
