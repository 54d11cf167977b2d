import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MediaJob } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { createJobQuery, jobsQuery } from '@/state/create/jobs';
import { creationActions, type CreateDraft } from '@/state/create/slice';
import { getMediaKind, getStoredFileName } from '@/utils/media';
import { createFileName } from '@/utils/text';

import { useDeleteJob } from '../create/use-job-actions';
import { useExplainDeniedPermission } from '../use-denied-permission';
import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useUploadFile } from '../use-photos';
import { useServices } from '../use-services';
import { useAppDispatch, useAppStore } from '../use-store';
import { openCreateTab } from './navigation';

/** The actions on a succeeded job, whose file is at url. */
export function useMediaActions(job: MediaJob, url: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { mediaFiles } = useServices();
  const { askConfirmation, showSnackbar } = useFeedback();
  const showFailure = useShowFailure();
  const explainDeniedPermission = useExplainDeniedPermission();
  const uploadFile = useUploadFile();
  const deletion = useDeleteJob();

  const kind = getMediaKind(job.type);
  const isAudio = kind === 'music' || kind === 'sfx';
  const file = { url, name: createFileName(job.prompt, getStoredFileName(url).replace(/.*\./, '')) };

  const saving = useMutation({
    mutationFn: () => (isAudio ? mediaFiles.saveToDirectory(file) : mediaFiles.saveToGallery(file)),
    onSuccess(result) {
      if (result === 'denied') void explainDeniedGallery();
      if (result !== 'saved') return;
      playHaptic('success');
      showSnackbar({ message: t(isAudio ? 'library.media.savedToFiles' : 'library.media.savedToPhotos') });
    },
    onError: () => showSnackbar({ message: t('library.media.saveFailed') }),
  });

  const sharing = useMutation({
    mutationFn: () => mediaFiles.shareFile(file),
    onError: () => showSnackbar({ message: t('library.media.shareFailed') }),
  });

  const editing = useMutation({
    mutationFn: async () =>
      uploadFile({ uri: await mediaFiles.cacheFile(url), name: 'image', mimeType: 'application/octet-stream' }),
    onSuccess: (input) => loadDraft({ values: { prompt: '', modelId: job.modelId, ...job.params }, input }),
    onError: showFailure,
  });

  function explainDeniedGallery() {
    return explainDeniedPermission({
      icon: 'image-off-outline',
      title: t('library.media.deniedTitle'),
      message: t('library.media.deniedMessage'),
    });
  }

  /** Opens Create with draft. It asks first if that would replace a prompt that no job has. */
  async function loadDraft(draft: CreateDraft) {
    const currentPrompt = store.getState().creation.drafts[kind].values.prompt.trim();
    const recentJobs = queryClient.getQueryData(jobsQuery.queryKey) ?? [];
    const isUnsent = currentPrompt !== '' && ![job, ...recentJobs].some(({ prompt }) => prompt === currentPrompt);
    const isConfirmed =
      !isUnsent ||
      (await askConfirmation({
        icon: 'pencil-outline',
        title: t('library.media.replaceDraftTitle'),
        message: t('library.media.replaceDraftMessage'),
        confirmLabel: t('library.media.replaceDraft'),
      }));
    if (!isConfirmed) return;
    dispatch(creationActions.draftLoaded({ kind, draft }));
    openCreateTab();
  }

  function reusePrompt() {
    const { prompt, modelId, params, uploadId, inputMediaUrl } = job;
    const input = uploadId && inputMediaUrl ? { id: uploadId, url: inputMediaUrl } : undefined;
    void loadDraft({ values: { prompt, modelId, ...params }, input });
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t(`library.media.deleteTitle.${kind}`),
      message: t('library.media.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(job.id, {
      onSuccess() {
        onDeleted();
        queryClient.removeQueries({ queryKey: createJobQuery(job.id).queryKey });
        for (const fileUrl of [url, job.thumbnailUrl]) {
          if (fileUrl) mediaFiles.deleteCachedFile(fileUrl).catch(showFailure);
        }
        showSnackbar({ message: t('library.media.deleted') });
      },
    });
  }

  return { saving, sharing, editing, reusePrompt, confirmDeletion, isDeleting: deletion.isPending };
}
