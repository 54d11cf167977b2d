import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attachment } from '@/services/api/generated';

import { sessionEnded } from '../session';

export interface DraftAttachment extends Attachment {
  /** A document's size in UTF-8, for the price estimate. */
  byteCount?: number;
}

export interface Prompt {
  text: string;
  attachments: DraftAttachment[];
  /** Set while this prompt is a new version of an earlier one. */
  editedMessage?: { id: string; parentId: string | null };
  /** The id of an attempt that may have reached the server. Sending it again cannot charge twice. */
  messageId?: string;
}

export interface Draft {
  prompt: Prompt;
  /** The prompt that waits for the server's acceptance. */
  sendingPrompt?: Prompt & { messageId: string };
  /** What was typed before an edit began. */
  stashedPrompt?: Prompt;
  modelId?: string;
  compareModelId?: string;
  /** The server has not confirmed that the conversation exists. */
  isNew?: boolean;
  /** A send ended without a confirmation, so the server may have stored its prompt. */
  hasFailedSend?: boolean;
}

type DraftsState = Record<string, Draft>;
type DraftAction<Payload = object> = PayloadAction<{ conversationId: string } & Payload>;

const EMPTY_PROMPT: Prompt = { text: '', attachments: [] };
const EMPTY_DRAFT: Draft = { prompt: EMPTY_PROMPT };

export function isPromptEmpty({ text, attachments }: Prompt): boolean {
  return text.trim() === '' && attachments.length === 0;
}

function getDraft(state: DraftsState, conversationId: string): Draft {
  state[conversationId] ??= { prompt: EMPTY_PROMPT };
  return state[conversationId];
}

function restoreStashedPrompt(draft: Draft) {
  draft.prompt = draft.stashedPrompt ?? EMPTY_PROMPT;
  delete draft.stashedPrompt;
}

/** Moves the unsent prompt back into the composer, ahead of anything typed since. */
function restoreSendingPrompt(draft: Draft) {
  const { sendingPrompt, prompt } = draft;
  if (!sendingPrompt) return;
  draft.prompt = isPromptEmpty(prompt)
    ? sendingPrompt
    : {
        text: `${sendingPrompt.text}\n${prompt.text}`,
        attachments: [...sendingPrompt.attachments, ...prompt.attachments],
        editedMessage: sendingPrompt.editedMessage,
      };
  draft.hasFailedSend = true;
  delete draft.sendingPrompt;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    draftCreated(state, { payload }: DraftAction<{ prompt?: Partial<Prompt>; modelId?: string }>) {
      const prompt = { ...EMPTY_PROMPT, ...payload.prompt };
      state[payload.conversationId] = { prompt, modelId: payload.modelId, isNew: true };
    },
    draftDeleted(state, { payload }: DraftAction) {
      delete state[payload.conversationId];
    },
    promptChanged(state, { payload }: DraftAction<{ changes: Partial<Prompt> }>) {
      const draft = getDraft(state, payload.conversationId);
      draft.prompt = { ...draft.prompt, ...payload.changes, messageId: undefined };
    },
    attachmentAdded(state, { payload }: DraftAction<{ attachment: DraftAttachment }>) {
      const draft = getDraft(state, payload.conversationId);
      draft.prompt = {
        ...draft.prompt,
        attachments: [...draft.prompt.attachments, payload.attachment],
        messageId: undefined,
      };
    },
    modelsChanged(state, { payload }: DraftAction<{ changes: Pick<Draft, 'modelId' | 'compareModelId'> }>) {
      Object.assign(getDraft(state, payload.conversationId), payload.changes);
    },
    editStarted(state, { payload }: DraftAction<{ prompt: Prompt }>) {
      const draft = getDraft(state, payload.conversationId);
      draft.stashedPrompt ??= draft.prompt;
      draft.prompt = payload.prompt;
    },
    editCancelled(state, { payload }: DraftAction) {
      restoreStashedPrompt(getDraft(state, payload.conversationId));
    },
    sendStarted(state, { payload }: DraftAction<{ messageId: string }>) {
      const draft = getDraft(state, payload.conversationId);
      draft.sendingPrompt = { ...draft.prompt, messageId: payload.messageId };
      draft.prompt = EMPTY_PROMPT;
    },
    /** From here on the conversation on the server remembers the model. */
    sendAccepted(state, { payload }: DraftAction) {
      const { prompt, stashedPrompt } = getDraft(state, payload.conversationId);
      const remainingPrompt = isPromptEmpty(prompt) ? stashedPrompt : prompt;
      if (remainingPrompt) state[payload.conversationId] = { prompt: remainingPrompt };
      else delete state[payload.conversationId];
    },
    sendFailed(state, { payload }: DraftAction) {
      const draft = state[payload.conversationId];
      if (draft) restoreSendingPrompt(draft);
    },
    /** The conversation exists. A restored prompt leaves the composer if messageIds shows that it was stored. */
    threadLoaded(state, { payload }: DraftAction<{ messageIds: string[] }>) {
      const draft = state[payload.conversationId];
      if (!draft) return;
      delete draft.isNew;
      if (draft.prompt.messageId && payload.messageIds.includes(draft.prompt.messageId)) restoreStashedPrompt(draft);
    },
    /** At launch, recovers the prompts that were being sent when the app was killed. */
    draftsRestored(state) {
      Object.values(state).forEach(restoreSendingPrompt);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
  selectors: {
    selectDraft: (state, conversationId: string) => state[conversationId] ?? EMPTY_DRAFT,
    selectNewConversationId: (state) =>
      Object.keys(state).findLast((id) => state[id]?.isNew && !state[id].sendingPrompt),
  },
});

export const draftActions = draftsSlice.actions;
export const { selectDraft, selectNewConversationId } = draftsSlice.selectors;
