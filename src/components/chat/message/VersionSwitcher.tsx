import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { sizes, spacing } from '@/constants/tokens';
import { useSelectMessageMutation } from '@/hooks/chat/use-message-mutations';
import { useIsOnline } from '@/hooks/use-online';
import type { Message } from '@/services/api/generated';

export function VersionSwitcher({ message }: { message: Message }) {
  return message.versionIds.length > 1 ? <Switcher message={message} /> : null;
}

function Switcher({ message: { id, conversationId, versionIds } }: { message: Message }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useSelectMessageMutation(conversationId);
  const isOnline = useIsOnline();
  const index = versionIds.indexOf(id);

  function getButtonProps(versionId: string | undefined) {
    return {
      size: sizes.smallIcon,
      isDisabled: !versionId || isPending || !isOnline,
      onPress: () => versionId && mutate(versionId),
    };
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t('chat.message.previousVersion')}
        {...getButtonProps(versionIds[index - 1])}
      />
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4} style={styles.position}>
        {index + 1} / {versionIds.length}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('chat.message.nextVersion')}
        {...getButtonProps(versionIds[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  position: { marginHorizontal: -spacing.md, pointerEvents: 'none' },
});
