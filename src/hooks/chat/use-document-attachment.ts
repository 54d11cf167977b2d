import { useTranslation } from 'react-i18next';

import type { Document } from '@/services/api/generated';
import { draftActions } from '@/state/chat/drafts';
import { countBytes } from '@/utils/text';

import { useImportDocument } from '../tools/use-import-document';
import { useDescribeScannedPages, useRecognition } from '../tools/use-vision';
import { useFeedback } from '../use-feedback';
import { useAppDispatch } from '../use-store';

/** Picks a document for a draft, and offers to recognize its scanned pages first. */
export function useDocumentAttachment(conversationId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation, showSnackbar } = useFeedback();
  const describeScannedPages = useDescribeScannedPages();
  const { recognizePages, isRecognizing } = useRecognition();

  async function offerRecognition(document: Document): Promise<Document> {
    if (!document.recognition) return document;
    const { pageCount, credits } = document.recognition;
    const isConfirmed = await askConfirmation({
      icon: 'text-recognition',
      title: document.fileName,
      message: describeScannedPages(document.scannedPages),
      confirmLabel: t('tools.scan.read', { count: pageCount, price: t('common.credits', { count: credits }) }),
      cancelLabel: t('common.notNow'),
    });
    return (isConfirmed && (await recognizePages(document))) || document;
  }

  async function attachDocument(imported: Document) {
    const { id, fileName, text, scannedPages } = await offerRecognition(imported);
    if (scannedPages.length > 0) showSnackbar({ message: describeScannedPages(scannedPages) });
    if (text === '') return;
    const attachment = { id, kind: 'document' as const, fileName, byteCount: countBytes(text) };
    dispatch(draftActions.attachmentAdded({ conversationId, attachment }));
  }

  const { pickDocument, importingFileName } = useImportDocument((document) => void attachDocument(document));
  return { pickDocument, isImporting: importingFileName !== undefined || isRecognizing };
}
