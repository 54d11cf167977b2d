import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { SpeakButton } from '@/components/voice/VoiceButtons';
import { sizes, spacing } from '@/constants/tokens';
import { useReplyRequests } from '@/hooks/chat/use-message-mutations';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsOnline } from '@/hooks/use-online';
import type { Message, ModelInfo } from '@/services/api/generated';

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
  const hasVersions = message.versionIds.length > 1;

  return (
    <View style={styles.actions}>
      <IconButton
        icon="content-copy"
        size={size}
        label={t('common.copy')}
        onPress={() => void copyText(message.text)}
      />
      <IconButton
        icon="refresh"
        size={size}
        label={t('chat.message.regenerate')}
        isDisabled={!isOnline || !model}
        onPress={() => model && regenerateWith(model)}
      />
      {!hasVersions && <SpeakButton markdown={message.text} size={size} />}
      <IconButton icon="dots-horizontal" size={size} label={t('chat.message.options')} onPress={onOpenMenu} />
      <VersionSwitcher message={message} />
      <Touchable onPress={() => setIsCostOpen(true)} style={styles.cost}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.credits', { count: message.creditsCharged })}
        </AppText>
      </Touchable>
      {isCostOpen && <CostSheet message={message} onClose={() => setIsCostOpen(false)} />}
    </View>
  );
}

function CostSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation();
  const formatTokens = (count = 0) => t('chat.cost.tokens', { count });
  return (
    <Sheet title={t('chat.cost.title')} onClose={onClose}>
      <RowCard>
        <ListRow
          title={t('chat.cost.input')}
          description={t('chat.cost.inputNote')}
          value={formatTokens(message.inputTokens)}
        />
        <ListRow
          title={t('chat.cost.output')}
          description={t('chat.cost.outputNote')}
          value={formatTokens(message.outputTokens)}
        />
        <ListRow title={t('chat.cost.total')} value={t('common.credits', { count: message.creditsCharged })} />
      </RowCard>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('chat.cost.explanation')}
      </AppText>
    </Sheet>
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
