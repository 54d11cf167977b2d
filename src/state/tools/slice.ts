import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { EXCERPT_LENGTH, MAX_EDITABLE_LENGTH } from '@/constants/tools';
import type { Document, ToolOperation } from '@/services/api/generated';
import { countWords } from '@/utils/words';

import { sessionEnded } from '../session';

/** An empty string or 0 leaves an option unset. */
export interface ToolOptions {
  style: string;
  ageLevel: number;
  wordLimit: number;
  targetLanguage: string;
  modelId: string;
  query: string;
}

export interface InputDocument extends Omit<Document, 'text'> {
  /** Set when the input's text is only an excerpt of the document. */
  fullWordCount?: number;
  /** An edited document is sent as text, without its page numbers. */
  isEdited?: boolean;
}

export interface ToolInput {
  text: string;
  document?: InputDocument;
}

interface ToolsState {
  operation: ToolOperation;
  input: ToolInput;
  optionsByOperation: Partial<Record<ToolOperation, ToolOptions>>;
  /** The runs whose end the user has not seen, newest first. */
  unseenRunIds: string[];
  /** The segments of each grammar run that the user rejected. */
  rejectedIndexesByRunId: Record<string, number[]>;
}

export const EMPTY_INPUT: ToolInput = { text: '' };
const DEFAULT_OPTIONS: ToolOptions = {
  style: '',
  ageLevel: 0,
  wordLimit: 0,
  targetLanguage: '',
  modelId: '',
  query: '',
};
const NO_INDEXES: number[] = [];

const initialState: ToolsState = {
  operation: 'summarize',
  input: EMPTY_INPUT,
  optionsByOperation: {},
  unseenRunIds: [],
  rejectedIndexesByRunId: {},
};

export function createDocumentInput({ text, ...document }: Document): ToolInput {
  if (text.length <= MAX_EDITABLE_LENGTH) return { text, document };
  return { text: text.slice(0, EXCERPT_LENGTH), document: { ...document, fullWordCount: countWords(text) } };
}

export const toolsSlice = createSlice({
  name: 'tools',
  initialState,
  reducers: {
    operationSelected(state, { payload }: PayloadAction<ToolOperation>) {
      state.operation = payload;
    },
    optionsChanged(state, { payload }: PayloadAction<{ operation: ToolOperation; options: ToolOptions }>) {
      state.optionsByOperation[payload.operation] = { ...payload.options };
    },
    inputReplaced(state, { payload }: PayloadAction<ToolInput>) {
      state.input = payload;
    },
    textEdited(state, { payload: text }: PayloadAction<string>) {
      const { document } = state.input;
      state.input = document && text !== '' ? { text, document: { ...document, isEdited: true } } : { text };
    },
    documentRecognized(state, { payload }: PayloadAction<ToolInput>) {
      if (state.input.document?.id === payload.document?.id) state.input = payload;
    },
    runStarted(state, { payload: runId }: PayloadAction<string>) {
      state.unseenRunIds.unshift(runId);
    },
    runSeen(state, { payload: runId }: PayloadAction<string>) {
      state.unseenRunIds = state.unseenRunIds.filter((id) => id !== runId);
    },
    correctionsReviewed(state, { payload }: PayloadAction<{ runId: string; rejectedIndexes: number[] }>) {
      if (payload.rejectedIndexes.length > 0) state.rejectedIndexesByRunId[payload.runId] = payload.rejectedIndexes;
      else delete state.rejectedIndexesByRunId[payload.runId];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectOperation: (state) => state.operation,
    selectToolInput: (state) => state.input,
    selectToolOptions: (state, operation: ToolOperation) => state.optionsByOperation[operation] ?? DEFAULT_OPTIONS,
    selectUnseenRunIds: (state) => state.unseenRunIds,
    selectRejectedIndexes: (state, runId: string) => state.rejectedIndexesByRunId[runId] ?? NO_INDEXES,
  },
});

/** Android cannot read back a stored value above 2 MB, which a long paste would exceed. */
const MAX_PERSISTED_INPUT_LENGTH = 200_000;

export const omitLongToolInput = createTransform<ToolsState, ToolsState>(
  (state) => (state.input.text.length > MAX_PERSISTED_INPUT_LENGTH ? { ...state, input: EMPTY_INPUT } : state),
  (state) => state,
  { whitelist: [toolsSlice.name] },
);

export const toolActions = toolsSlice.actions;
export const { selectOperation, selectToolInput, selectToolOptions, selectUnseenRunIds, selectRejectedIndexes } =
  toolsSlice.selectors;
