import { useTranslation } from 'react-i18next';

import { createFileRequest } from '@/services/api/file-request';
import { createUpload, type Upload } from '@/services/api/generated';
import type { LocalFile } from '@/services/files';
import type { Photo, PhotoSource } from '@/services/photo-picker';

import { useExplainDeniedPermission } from './use-denied-permission';
import { useFeedback } from './use-feedback';
import { useServices } from './use-services';

/** Returns a function that picks photos. It explains a denied camera or an unreadable photo, and then gives none. */
export function usePickPhotos(): (source: PhotoSource, maxCount?: number) => Promise<Photo[]> {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { showSnackbar } = useFeedback();
  const explainDeniedPermission = useExplainDeniedPermission();

  return async (source, maxCount = 1) => {
    const result = await photoPicker.pickPhotos(source, maxCount).catch(() => undefined);
    if (!result) showSnackbar({ message: t('common.photo.unreadable') });
    if (result?.status === 'denied') {
      await explainDeniedPermission({
        icon: 'camera-off-outline',
        title: t('common.photo.cameraDeniedTitle'),
        message: t('common.photo.cameraDeniedMessage'),
      });
    }
    return result?.status === 'picked' ? result.photos : [];
  };
}

export function useUploadFile(): (file: LocalFile) => Promise<Upload> {
  const { files } = useServices();
  return async (file) => (await createUpload(await createFileRequest(files, file))).data;
}
