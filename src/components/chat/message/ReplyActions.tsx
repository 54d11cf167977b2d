import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { SpeakButton } from '@/components/voice/VoiceButtons';
import { sizes, spacing } from '@/constants/tokens';
import { useReplyRequests } from '@/hooks/chat/use-message-mutations';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { useIsOnline } from '@/hooks/use-online';
import type { Message, ModelInfo } from '@/services/api/generated';

import { CostSheet } from './CostSheet';
import { VersionSwitcher } from './VersionSwitcher';

interface ReplyActionsProps {
  message: Message;
  model: ModelInfo | undefined;
  onOpenMenu: () => void;
}

export function ReplyActions({ message, model, onOpenMenu }: ReplyActionsProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isOnline = useIsOnline();
  const { regenerateWith } = useReplyRequests(message);
  const [isCostOpen, setIsCostOpen] = useState(false);
  const size = sizes.smallIcon;
  // The version switcher takes the width of Speak, and in a narrow window also of Copy. The menu has both.
  const hasVersions = message.versionIds.length > 1;
  const showsCopy = !useIsNarrowWindow() || !hasVersions;

  return (
    <View style={styles.actions}>
      {showsCopy && (
        <IconButton
          icon="content-copy"
          size={size}
          label={t('common.copy')}
          onPress={() => void copyText(message.text)}
        />
      )}
      <IconButton
        icon="refresh"
        size={size}
        label={t('chat.message.regenerate')}
        isDisabled={!isOnline || !model}
        onPress={() => model && regenerateWith(model)}
      />
      {!hasVersions && <SpeakButton markdown={message.text} sourceId={message.id} size={size} />}
      <IconButton icon="dots-horizontal" size={size} label={t('chat.message.options')} onPress={onOpenMenu} />
      <VersionSwitcher message={message} />
      <Touchable onPress={() => setIsCostOpen(true)} style={styles.cost}>
        <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
          {t('common.credits', { count: message.creditsCharged })}
        </AppText>
      </Touchable>
      {isCostOpen && <CostSheet message={message} onClose={() => setIsCostOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginLeft: -spacing.sm,
  },
  cost: { minHeight: sizes.touchTarget, justifyContent: 'center', marginLeft: 'auto', paddingHorizontal: spacing.xs },
});
