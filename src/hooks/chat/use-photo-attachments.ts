import { useState } from 'react';

import { MAX_ATTACHMENT_COUNT } from '@/constants/limits';
import type { Photo, PhotoSource } from '@/services/photo-picker';
import { draftActions } from '@/state/chat/drafts';

import { useShowFailure } from '../use-failure';
import { usePickPhotos, useUploadFile } from '../use-photos';
import { useAppDispatch } from '../use-store';

/** Picks photos for a draft. Each joins the draft once it is uploaded. */
export function usePhotoAttachments(conversationId: string, attachmentCount: number) {
  const dispatch = useAppDispatch();
  const pickPhotos = usePickPhotos();
  const uploadFile = useUploadFile();
  const showFailure = useShowFailure();
  const [uploadingPhotos, setUploadingPhotos] = useState<Photo[]>([]);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachmentCount - uploadingPhotos.length;

  async function attachPhotos(source: PhotoSource) {
    const photos = await pickPhotos(source, remainingCount);
    setUploadingPhotos((current) => [...current, ...photos]);
    // One at a time, so that the attachments keep the order in which they were chosen.
    for (const photo of photos) {
      await uploadFile(photo).then(
        (upload) =>
          dispatch(draftActions.attachmentAdded({ conversationId, attachment: { ...upload, kind: 'image' } })),
        showFailure,
      );
      setUploadingPhotos((current) => current.filter((other) => other !== photo));
    }
  }

  return { uploadingPhotos, remainingCount, attachPhotos };
}
