import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { spacing } from '@/constants/tokens';
import type { ModelInfo } from '@/services/api/generated';

export function ReplyHeader({ model, caption }: { model: ModelInfo | undefined; caption: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <ModelAvatar avatar={model?.avatar} size={28} />
      <AppText variant="bodyStrong">{model?.displayName ?? t('chat.message.assistant')}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
