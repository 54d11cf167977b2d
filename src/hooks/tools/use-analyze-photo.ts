import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { analyzePhoto } from '@/services/api/generated';
import type { Photo, PhotoSource } from '@/services/photo-picker';
import { createAnalysisQuery, refreshBalanceAndLibrary, VISION_TIMEOUT_MS } from '@/state/tools/queries';

import { useShowFailure } from '../use-failure';
import { usePickPhotos, useUploadFile } from '../use-photos';
import { useVision } from './use-vision';

interface Attempt {
  /** Stays the same across retries, so that a photo is charged once. */
  id: string;
  photo: Photo;
}

/** Picks a photo, analyzes it and replaces the current screen with the result. */
export function useAnalyzePhoto() {
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  const pickPhotos = usePickPhotos();
  const uploadFile = useUploadFile();
  const showFailure = useShowFailure();
  const { prices, checkVisionAccess } = useVision();

  const analysis = useMutation({
    async mutationFn({ id, photo }: Attempt) {
      const body = { id, uploadId: (await uploadFile(photo)).id, language: i18n.language };
      return (await analyzePhoto({ body, timeout: VISION_TIMEOUT_MS })).data;
    },
    onSuccess(result) {
      queryClient.setQueryData(createAnalysisQuery(result.id).queryKey, result);
      refreshBalanceAndLibrary(queryClient);
    },
    onError(error) {
      // The screen shows any other failure beside the photo.
      if (['insufficient_credits', 'plan_required'].includes(getFailureCode(error))) showFailure(error);
    },
  });

  function sendAttempt(attempt: Attempt) {
    analysis.mutate(attempt, { onSuccess: ({ id }) => router.replace({ pathname: '/analyses/[id]', params: { id } }) });
  }

  async function choosePhoto(source: PhotoSource) {
    if (!checkVisionAccess(prices?.analysisCredits)) return;
    const [photo] = await pickPhotos(source);
    if (photo) sendAttempt({ id: randomUUID(), photo });
  }

  return {
    photo: analysis.variables?.photo,
    error: analysis.error,
    choosePhoto,
    retryAnalysis: () => analysis.variables && sendAttempt(analysis.variables),
    discardPhoto: analysis.reset,
  };
}
