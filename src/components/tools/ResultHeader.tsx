import type { QueryKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { useDeleteResult } from '@/hooks/tools/use-delete-result';
import { useIsOnline } from '@/hooks/use-online';

interface ResultHeaderProps {
  title: string;
  creditsCharged: number;
  id: string;
  queryKey: QueryKey;
  deleteResult: () => Promise<unknown>;
}

/** The header of a saved result, with its cost and Delete. */
export function ResultHeader({ title, creditsCharged, id, queryKey, deleteResult }: ResultHeaderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteResult({ id, queryKey, sendRequest: deleteResult, onDeleted: navigateBack });
  return (
    <StackHeader title={title}>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
        {t('common.credits', { count: creditsCharged })}
      </AppText>
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        color="onSurface"
        isDisabled={!isOnline || deletion.isDeleting}
        onPress={() => void deletion.confirmDeletion()}
      />
    </StackHeader>
  );
}
