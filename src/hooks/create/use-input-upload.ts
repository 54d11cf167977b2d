import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_SAMPLE_MEGABYTES, MAX_SAMPLE_SECONDS } from '@/constants/media';
import { getFailureCode } from '@/services/api/failure';
import type { LocalFile } from '@/services/files';
import type { PhotoSource } from '@/services/photo-picker';
import type { DraftInput } from '@/state/create/slice';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { usePickPhotos, useUploadFile } from '../use-photos';
import { useServices } from '../use-services';

const SAMPLE_LIMITS = { megabytes: MAX_SAMPLE_MEGABYTES, seconds: MAX_SAMPLE_SECONDS };

/** Picks and uploads the photo to edit. */
export function usePhotoUpload(onUploaded: (input: DraftInput) => void) {
  const pickPhotos = usePickPhotos();
  const uploadFile = useUploadFile();
  const upload = useMutation({ mutationFn: uploadFile, onSuccess: onUploaded, onError: useShowFailure() });

  async function pickPhoto(source: PhotoSource) {
    const [photo] = await pickPhotos(source);
    if (photo) upload.mutate(photo);
  }

  return { isUploading: upload.isPending, pickPhoto };
}

/** Uploads a music sample from a file or a recording. */
export function useSampleUpload(onUploaded: (input: DraftInput) => void) {
  const { t } = useTranslation();
  const { audioSamples } = useServices();
  const { showSnackbar } = useFeedback();
  const showFailure = useShowFailure();
  const uploadFile = useUploadFile();

  const upload = useMutation({
    mutationFn: async ({ file, name }: { file: LocalFile; name: string }) => ({ ...(await uploadFile(file)), name }),
    onSuccess: onUploaded,
    onError(error) {
      const code = getFailureCode(error);
      if (code === 'duration_exceeded' || code === 'payload_too_large' || code === 'unsupported_format') {
        showSnackbar({ message: t(`create.sample.errors.${code}`, SAMPLE_LIMITS) });
      } else {
        showFailure(error);
      }
    },
  });

  async function pickSample() {
    const file = await audioSamples.pickFile().catch(showFailure);
    if (!file) return;
    if ((file.byteCount ?? 0) > MAX_SAMPLE_MEGABYTES * 2 ** 20) {
      showSnackbar({ message: t('create.sample.errors.payload_too_large', SAMPLE_LIMITS) });
    } else {
      upload.mutate({ file, name: file.name });
    }
  }

  return {
    isUploading: upload.isPending,
    pickSample,
    uploadRecording: (file: LocalFile) => upload.mutate({ file, name: t('create.sample.recording') }),
  };
}
