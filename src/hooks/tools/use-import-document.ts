import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_DOCUMENT_BYTES } from '@/constants/tools';
import { ApiFailure, getFailureCode } from '@/services/api/failure';
import { createFileRequest } from '@/services/api/file-request';
import { importDocument, type Document } from '@/services/api/generated';
import type { PickedDocument } from '@/services/document-picker';
import { playHaptic } from '@/services/haptics';

import { useDescribeFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';

/** Picks and imports a document, and explains a refusal. */
export function useImportDocument(onImported: (document: Document) => void) {
  const { t } = useTranslation();
  const { documentPicker, files } = useServices();
  const { askConfirmation, showSnackbar } = useFeedback();
  const describeFailure = useDescribeFailure();

  const upload = useMutation({
    async mutationFn(file: PickedDocument) {
      if (file.byteCount !== undefined && file.byteCount > MAX_DOCUMENT_BYTES) {
        throw new ApiFailure('payload_too_large', `byteCount must be at most ${MAX_DOCUMENT_BYTES}`);
      }
      return (await importDocument(await createFileRequest(files, file))).data;
    },
    onSuccess: (document) => onImported(document),
  });

  async function pickDocument() {
    const file = await documentPicker
      .pickDocument()
      .catch(() => showSnackbar({ message: t('tools.import.unreadable') }));
    if (file) upload.mutate(file, { onError: (error) => void explainRefusal(error, file.name) });
  }

  async function explainRefusal(error: unknown, fileName: string) {
    playHaptic('error');
    const cause = findRefusalCause(error, fileName);
    if (!cause) return showSnackbar({ message: describeFailure(error) });
    const isConfirmed = await askConfirmation({
      icon: 'file-alert-outline',
      title: t('tools.import.refusedTitle', { name: fileName }),
      message: t(`tools.import.causes.${cause}`),
      confirmLabel: t('tools.import.chooseAnother'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) await pickDocument();
  }

  return { pickDocument, importingFileName: upload.isPending ? upload.variables.name : undefined };
}

function findRefusalCause(error: unknown, fileName: string) {
  switch (getFailureCode(error)) {
    case 'unsupported_format':
      if (/\.(doc|xls|ppt)$/i.test(fileName)) return 'legacy';
      if (/\.(txt|md|csv)$/i.test(fileName)) return 'encoding';
      return /\.(pdf|docx|xlsx|pptx)$/i.test(fileName) ? 'corrupt' : 'unsupported';
    case 'password_protected':
      return 'password';
    case 'empty_document':
      return 'empty';
    case 'payload_too_large':
      return 'tooLarge';
    case 'character_limit_exceeded':
      return 'tooLong';
    default:
      return undefined;
  }
}
