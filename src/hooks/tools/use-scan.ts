import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { scanPhoto } from '@/services/api/generated';
import type { Photo } from '@/services/photo-picker';
import { accountQuery } from '@/state/queries';
import { VISION_TIMEOUT_MS } from '@/state/tools/queries';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useUploadFile } from '../use-photos';
import { useVision } from './use-vision';

interface Page {
  /** Stays the same across retries, so that a page is charged once. */
  id: string;
  photo: Photo;
}

/** Reads the text of photos, in order. After a failure the unread pages wait for a retry. */
export function useScan(onPageRead: (text: string) => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const uploadFile = useUploadFile();
  const showFailure = useShowFailure();
  const { showSnackbar } = useFeedback();
  const { prices, checkVisionAccess } = useVision();
  const [unreadPages, setUnreadPages] = useState<Page[]>([]);

  async function readPage({ id, photo }: Page) {
    const upload = await uploadFile(photo);
    await scanPhoto({ body: { id, uploadId: upload.id }, timeout: VISION_TIMEOUT_MS }).then(
      ({ data }) => onPageRead(data.text),
      (error: unknown) => {
        if (getFailureCode(error) !== 'empty_document') throw error;
        showSnackbar({ message: t('tools.scan.noText') });
      },
    );
  }

  const scan = useMutation({
    async mutationFn(pages: Page[]) {
      for (const [index, page] of pages.entries()) {
        await readPage(page);
        setUnreadPages(pages.slice(index + 1));
      }
    },
    onError: showFailure,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey }),
  });

  function scanPages(pages: Page[]) {
    setUnreadPages(pages);
    if (pages.length > 0 && checkVisionAccess(prices?.scanCredits)) scan.mutate(pages);
  }

  return {
    unreadCount: unreadPages.length,
    /** Undefined unless pages are being read. */
    totalCount: scan.isPending ? scan.variables.length : undefined,
    scanPhotos: (photos: Photo[]) =>
      photos.length > 0 && scanPages([...unreadPages, ...photos.map((photo) => ({ id: randomUUID(), photo }))]),
    retryPages: () => scanPages(unreadPages),
    discardPages: () => setUnreadPages([]),
  };
}
