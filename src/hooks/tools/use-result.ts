import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_EDITABLE_LENGTH } from '@/constants/tools';
import {
  cancelToolRun,
  createToolAttachments,
  type DocumentFormat,
  type Quote,
  type ToolRun,
} from '@/services/api/generated';
import { storeEndedRun } from '@/state/tools/queries';
import { selectRejectedIndexes, toolActions } from '@/state/tools/slice';
import { applyCorrections, compareTexts } from '@/utils/corrections';
import { createFileName } from '@/utils/text';

import { useStartChat } from '../chat/use-start-chat';
import { useCopyText } from '../use-copy-text';
import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';
import { useAppDispatch, useAppSelector } from '../use-store';

export function getPageUnit(format: DocumentFormat | undefined) {
  if (format === 'pptx') return 'slide';
  return format === 'xlsx' ? 'sheet' : 'page';
}

/** Returns a function that names the page of a quote, or gives undefined for a source without pages. */
export function useDescribePage(run: ToolRun): (quote: Quote) => string | undefined {
  const { t } = useTranslation();
  return ({ page }) => (page ? t(`tools.location.${getPageUnit(run.sourceFormat)}`, { number: page }) : undefined);
}

export function useCancelRun(id: string) {
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  return useMutation({
    mutationFn: async () => (await cancelToolRun({ path: { id } })).data,
    onSuccess: (run) => storeEndedRun(queryClient, run),
    onError: showFailure,
  });
}

export type Review = ReturnType<typeof useReview>;

/** The corrections of a grammar run, and which of them the user rejected. Other runs have none. */
export function useReview({ id, operation, inputText = '', outputText }: ToolRun) {
  const dispatch = useAppDispatch();
  const rejectedIndexes = useAppSelector((state) => selectRejectedIndexes(state, id));
  const segments = operation === 'grammar' ? compareTexts(inputText, outputText) : [];
  return {
    segments,
    rejectedIndexes,
    setRejectedIndexes: (indexes: number[]) =>
      dispatch(toolActions.correctionsReviewed({ runId: id, rejectedIndexes: indexes })),
  };
}

/** Copy, share and "continue in chat", on the result as the user reviewed it. */
export function useResultActions(run: ToolRun, { segments, rejectedIndexes }: Review) {
  const { t } = useTranslation();
  const { files, system } = useServices();
  const copyText = useCopyText();
  const startChat = useStartChat();
  const { showSnackbar } = useFeedback();
  const showFailure = useShowFailure();
  const describePage = useDescribePage(run);
  const resultName = t(`tools.result.names.${run.operation}`);

  function formatResult(): string {
    if (run.operation === 'grammar') return applyCorrections(segments, rejectedIndexes);
    if (run.operation !== 'find') return run.outputText;
    const quotes = run.quotes.map((quote) => [`“${quote.text}”`, describePage(quote)].filter(Boolean).join(' — '));
    return [run.query, run.outputText || t('tools.find.nothingTitle'), ...quotes].join('\n\n');
  }

  function shareResult() {
    const text = formatResult();
    // Share targets drop or cut a long message, but accept a file.
    const sharing =
      text.length > MAX_EDITABLE_LENGTH
        ? files.shareTextFile({ name: createFileName(resultName, 'txt'), mimeType: 'text/plain', text })
        : system.shareText(text);
    sharing.catch(showFailure);
  }

  const continuation = useMutation({
    async mutationFn() {
      const sourceName = run.sourceFileName ?? t('tools.result.sourceName');
      const body = { sourceName, resultName, resultText: formatResult() };
      return (await createToolAttachments({ path: { id: run.id }, body })).data;
    },
    onError: showFailure,
  });

  function continueInChat() {
    // Unlike the mutation's own onSuccess, this runs only for the latest tap, and not after the screen has closed.
    continuation.mutate(undefined, {
      onSuccess({ items, isSourceOmitted }) {
        const attachments = items.map((item) => ({ ...item, kind: 'document' as const }));
        startChat({ prompt: { attachments }, modelId: run.modelId });
        if (isSourceOmitted) showSnackbar({ message: t('tools.result.sourceOmitted') });
      },
    });
  }

  return {
    resultText: formatResult(),
    copyResult: () => void copyText(formatResult()),
    shareResult,
    continueInChat,
    isContinuing: continuation.isPending,
  };
}
