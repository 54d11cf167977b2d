import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { removeLibraryItem } from '@/state/library/queries';
import { refreshBalanceAndLibrary } from '@/state/tools/queries';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';

interface DeleteOptions {
  id: string;
  queryKey: QueryKey;
  sendRequest: () => Promise<unknown>;
  onDeleted: () => void;
}

/** Deletes a saved result once the user has confirmed it. */
export function useDeleteResult({ id, queryKey, sendRequest, onDeleted }: DeleteOptions) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const { askConfirmation, showSnackbar } = useFeedback();
  const deletion = useMutation({
    mutationFn: () =>
      sendRequest().catch((error: unknown) => {
        // Another device has already deleted the result.
        if (getFailureCode(error) !== 'not_found') throw error;
      }),
    onSuccess() {
      queryClient.removeQueries({ queryKey });
      removeLibraryItem(queryClient, id);
      refreshBalanceAndLibrary(queryClient);
      showSnackbar({ message: t('tools.result.deleted') });
    },
    onError: showFailure,
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('tools.result.deleteTitle'),
      message: t('tools.result.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}
