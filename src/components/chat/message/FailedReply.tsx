import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { radius, spacing } from '@/constants/tokens';
import { useReplyRequests } from '@/hooks/chat/use-message-mutations';
import { useIsOnline } from '@/hooks/use-online';
import { createStyles } from '@/hooks/use-theme';
import type { Message, ModelInfo } from '@/services/api/generated';

import { RegenerateSheet } from './MessageMenu';

export function FailedReply({ message, model }: { message: Message; model: ModelInfo | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { regenerateWith } = useReplyRequests(message);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { errorCode, refusalReason } = message;
  const cause = errorCode === 'provider_timeout' || errorCode === 'provider_refusal' ? errorCode : 'provider_error';

  return (
    <View style={styles.card}>
      <View role="alert" style={styles.titleLine}>
        <Icon name="alert-circle-outline" size={20} color="error" />
        <AppText variant="bodyStrong" color="error" style={styles.title}>
          {t(`chat.failure.${cause}`, { model: model?.displayName ?? t('chat.message.assistant') })}
        </AppText>
      </View>
      {!!refusalReason && <AppText>{refusalReason}</AppText>}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('common.notCharged')}
      </AppText>
      <View style={styles.buttons}>
        {model && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            isCompact
            isDisabled={!isOnline}
            onPress={() => regenerateWith(model)}
          />
        )}
        <Button
          label={t('chat.message.tryAnotherModel')}
          variant="outlined"
          isCompact
          isDisabled={!isOnline}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && <RegenerateSheet message={message} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md + spacing.xxs,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.errorContainer,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
}));
