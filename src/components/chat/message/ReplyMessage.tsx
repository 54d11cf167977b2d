import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { useModel } from '@/hooks/use-models';
import { createStyles } from '@/hooks/use-theme';
import type { Message } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

import { FailedReply } from './FailedReply';
import { ReplyMenu } from './MessageMenu';
import { ReplyActions } from './ReplyActions';
import { ReplyContent } from './ReplyContent';
import { ReplyHeader } from './ReplyHeader';
import { ReplyNotice } from './ReplyNotice';
import { SourceCards } from './SourceCards';
import { VersionSwitcher } from './VersionSwitcher';

export const ReplyMessage = memo(function ReplyMessage({ message, isLast }: { message: Message; isLast: boolean }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const model = useModel(message.modelId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { status, sources } = message;
  const isFinished = status === 'done' || status === 'stopped';
  const openMenu = () => setIsMenuOpen(true);

  function getCaption() {
    if (status === 'streaming') return t('chat.message.writing');
    return sources ? t('chat.message.searched') : formatDate(message.createdAt, 'LT', i18n.language);
  }

  return (
    <View
      testID="reply"
      style={[styles.reply, status === 'streaming' && styles.streaming, status === 'failed' && styles.failed]}
    >
      <ReplyHeader model={model} caption={getCaption()} />
      <ReplyContent message={message} bubbleStyle={styles.bubble} onLongPress={isFinished ? openMenu : undefined} />
      {sources && <SourceCards sources={sources} />}
      {isFinished && <ReplyNotice message={message} model={model} canContinue={isLast} />}
      {isFinished && <ReplyActions message={message} model={model} onOpenMenu={openMenu} />}
      {status === 'failed' && <FailedReply message={message} model={model} />}
      {status === 'failed' && <VersionSwitcher message={message} />}
      {isMenuOpen && <ReplyMenu message={message} model={model} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  reply: { gap: spacing.sm },
  // The space of the action row, so that nothing moves when it appears.
  streaming: { paddingBottom: sizes.touchTarget },
  failed: { paddingBottom: spacing.md },
  bubble: {
    padding: spacing.md + spacing.xxs,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.replyBubble,
  },
}));
