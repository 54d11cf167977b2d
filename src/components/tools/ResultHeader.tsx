import type { QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { spacing } from '@/constants/tokens';
import { useDeleteResult } from '@/hooks/tools/use-delete-result';
import { useModel } from '@/hooks/use-models';
import { useIsOnline } from '@/hooks/use-online';
import { formatDate } from '@/utils/dates';

interface ResultHeaderProps {
  title: string;
  creditsCharged: number;
  id: string;
  queryKey: QueryKey;
  deleteResult: () => Promise<unknown>;
  /** Further actions, before Delete. */
  children?: ReactNode;
}

/** The header of a saved result, with its cost and Delete. */
export function ResultHeader({ title, creditsCharged, id, queryKey, deleteResult, children }: ResultHeaderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteResult({ id, queryKey, sendRequest: deleteResult, onDeleted: navigateBack });
  return (
    <StackHeader title={title}>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
        {t('common.credits', { count: creditsCharged })}
      </AppText>
      {children}
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        isDisabled={!isOnline || deletion.isDeleting}
        onPress={() => void deletion.confirmDeletion()}
      />
    </StackHeader>
  );
}

/** Names the model that wrote a result, and when. */
export function ResultByline({ modelId, createdAt }: { modelId: string; createdAt: string }) {
  const { i18n } = useTranslation();
  const model = useModel(modelId);
  return (
    <View style={styles.byline}>
      {model && <ModelAvatar avatar={model.avatar} size={24} />}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {[model?.displayName, formatDate(createdAt, 'lll', i18n.language)].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
