import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { Markdown } from '@/components/markdown/Markdown';
import { spacing } from '@/constants/tokens';
import { useReplyOutput } from '@/hooks/chat/use-reply-output';
import type { Message } from '@/services/api/generated';

import { LongPressArea } from './LongPressArea';
import { ReasoningCard } from './ReasoningCard';

interface ReplyContentProps {
  message: Message;
  bubbleStyle?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
}

/** The reasoning and text of a reply: the only component that renders on a delta. */
export function ReplyContent({ message, bubbleStyle, onLongPress }: ReplyContentProps) {
  const { t } = useTranslation();
  const { text, reasoning } = useReplyOutput(message);
  const isStreaming = message.status === 'streaming';
  return (
    <>
      {reasoning !== '' && (
        <ReasoningCard reasoning={reasoning} isThinking={isStreaming && text === ''} durationMs={message.reasoningMs} />
      )}
      {text !== '' && (
        <LongPressArea onLongPress={onLongPress} style={bubbleStyle}>
          <Markdown text={text} isStreaming={isStreaming} sources={message.sources} />
        </LongPressArea>
      )}
      {isStreaming && text === '' && reasoning === '' && (
        <View accessible role="progressbar" aria-label={t('chat.message.writing')} style={styles.placeholder}>
          <Skeleton width="80%" height={14} />
          <Skeleton width="50%" height={14} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: spacing.sm, paddingVertical: spacing.xs } });
