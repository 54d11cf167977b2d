import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { MAX_EDITABLE_LENGTH } from '@/constants/tools';
import { createDocumentInput, EMPTY_INPUT, selectToolInput, toolActions, type ToolInput } from '@/state/tools/slice';
import { countWords } from '@/utils/words';

import { useFeedback } from '../use-feedback';
import { useAppSelector, useAppStore } from '../use-store';
import { useImportDocument } from './use-import-document';

/** The input of the Tools tab, and the ways to fill it. */
export function useToolInput() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showSnackbar } = useFeedback();
  const { text, document } = useAppSelector(selectToolInput);

  function replaceInput(input: ToolInput) {
    const previous = selectToolInput(store.getState());
    store.dispatch(toolActions.inputReplaced(input));
    if (previous.text.trim() === '') return;
    showSnackbar({
      message: t(input === EMPTY_INPUT ? 'tools.input.cleared' : 'tools.input.replaced'),
      action: { label: t('tools.input.undo'), onPress: () => store.dispatch(toolActions.inputReplaced(previous)) },
    });
  }

  const { pickDocument, importingFileName } = useImportDocument((imported) =>
    replaceInput(createDocumentInput(imported)),
  );

  /** A scanned page follows the text so far, and replaces an unedited document. */
  function addScannedPage(pageText: string) {
    const current = selectToolInput(store.getState());
    if (current.text.trim() === '' || (current.document && !current.document.isEdited))
      replaceInput({ text: pageText });
    else store.dispatch(toolActions.inputReplaced({ text: `${current.text.trimEnd()}\n\n${pageText}` }));
  }

  async function pasteText() {
    const pastedText = await Clipboard.getStringAsync().catch(() => '');
    if (pastedText.trim() === '') showSnackbar({ message: t('tools.input.emptyClipboard') });
    else replaceInput({ text: pastedText });
  }

  return {
    text,
    document,
    wordCount: document?.fullWordCount ?? countWords(text),
    isEditable: document?.fullWordCount === undefined && text.length <= MAX_EDITABLE_LENGTH,
    importingFileName,
    editText: (editedText: string) => store.dispatch(toolActions.textEdited(editedText)),
    clearInput: () => replaceInput(EMPTY_INPUT),
    addScannedPage,
    pasteText,
    pickDocument,
  };
}
