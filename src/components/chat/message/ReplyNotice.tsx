import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/tokens';
import { useReplyRequests } from '@/hooks/chat/use-message-mutations';
import { useIsOnline } from '@/hooks/use-online';
import type { Message, ModelInfo } from '@/services/api/generated';

interface ReplyNoticeProps {
  message: Message;
  model: ModelInfo | undefined;
  canContinue: boolean;
}

/** Says why a reply is incomplete, and offers to continue it. */
export function ReplyNotice({ message, model, canContinue }: ReplyNoticeProps) {
  const { t } = useTranslation();
  const reason = message.status === 'stopped' ? 'stopped' : message.cutoffReason;
  if (!reason) return null;
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t(`chat.message.cutoff.${reason}`)}
      </AppText>
      {canContinue && model && message.text !== '' && <ContinueButton message={message} model={model} />}
    </View>
  );
}

function ContinueButton({ message, model }: { message: Message; model: ModelInfo }) {
  const { t } = useTranslation();
  const { continueWith } = useReplyRequests(message);
  return (
    <Button
      label={t('common.continue')}
      variant="tonal"
      isCompact
      isDisabled={!useIsOnline()}
      onPress={() => continueWith(model)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
