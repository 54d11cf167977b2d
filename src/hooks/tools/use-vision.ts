import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { recognizeDocument, type Document } from '@/services/api/generated';
import { accountQuery } from '@/state/queries';
import { photoPricesQuery, VISION_TIMEOUT_MS } from '@/state/tools/queries';

import { useShowFailure } from '../use-failure';
import { useModel } from '../use-models';
import { useCheckAccess } from '../use-paywall';

/** Returns the prices of the vision model, and the check that precedes a paid use of it. */
export function useVision() {
  const checkAccess = useCheckAccess();
  const pricesQuery = useQuery(photoPricesQuery);
  const model = useModel(pricesQuery.data?.modelId);
  return {
    pricesQuery,
    prices: pricesQuery.data,
    checkVisionAccess: (cost = 0) => checkAccess(model ? [model] : [], cost),
  };
}

type ScannedDocument = Pick<Document, 'id' | 'recognition'>;

/** Transcribes the scanned pages of a document. recognizePages resolves to undefined if that did not happen. */
export function useRecognition() {
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const { checkVisionAccess } = useVision();
  const recognition = useMutation({
    mutationFn: async (id: string) => (await recognizeDocument({ path: { id }, timeout: VISION_TIMEOUT_MS })).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey }),
    onError: showFailure,
  });

  async function recognizePages({ id, recognition: offer }: ScannedDocument) {
    if (!checkVisionAccess(offer?.credits)) return undefined;
    return recognition.mutateAsync(id).catch(() => undefined);
  }

  return { recognizePages, isRecognizing: recognition.isPending };
}

const MAX_LISTED_PAGES = 8;

/** Returns a function that names the scanned pages of a document in a sentence. */
export function useDescribeScannedPages(): (pages: number[]) => string {
  const { t } = useTranslation();
  return (pages) =>
    t('tools.scanned.message', {
      count: pages.length,
      pages: pages.slice(0, MAX_LISTED_PAGES).join(', ') + (pages.length > MAX_LISTED_PAGES ? '…' : ''),
    });
}
