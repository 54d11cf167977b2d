import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import type { Attachment, Message } from '@/services/api/generated';

import { LongPressArea } from './LongPressArea';
import { MessageAttachments } from './MessageAttachments';
import { PromptMenu } from './MessageMenu';
import { VersionSwitcher } from './VersionSwitcher';

export const PromptMessage = memo(function PromptMessage({
  message,
  isHistoryStart,
}: {
  message: Message;
  isHistoryStart: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View>
      {isHistoryStart && (
        <AppText variant="caption" color="onSurfaceVariant" align="center" style={styles.historyMarker}>
          {t('chat.message.historyStart')}
        </AppText>
      )}
      <PromptBubble text={message.text} attachments={message.attachments} onOpenMenu={() => setIsMenuOpen(true)} />
      <View style={styles.versions}>
        <VersionSwitcher message={message} />
      </View>
      {isMenuOpen && <PromptMenu message={message} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
});

interface PromptBubbleProps {
  text: string;
  attachments?: Attachment[];
  isSending?: boolean;
  onOpenMenu?: () => void;
}

export function PromptBubble({ text, attachments = [], isSending, onOpenMenu }: PromptBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <MessageAttachments attachments={attachments} onLongPress={onOpenMenu} />
      {text !== '' && (
        <LongPressArea onLongPress={onOpenMenu} style={styles.bubble}>
          <AppText
            color="onPrimaryContainer"
            accessibilityActions={[{ name: 'longpress', label: t('chat.message.options') }]}
            onAccessibilityAction={onOpenMenu}
          >
            {text}
          </AppText>
        </LongPressArea>
      )}
      {isSending && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('chat.message.sending')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prompt: { alignSelf: 'flex-end', alignItems: 'flex-end', maxWidth: '85%', gap: spacing.xs, marginTop: spacing.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
  versions: { alignItems: 'flex-end', minHeight: spacing.md },
  historyMarker: {
    marginVertical: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
