import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MediaKind } from '@/constants/media';
import type { ImageSize, JobRequest, Upload } from '@/services/api/generated';

import { sessionEnded } from '../session';

export interface CreateFormValues {
  prompt: string;
  modelId?: string;
  size?: ImageSize;
  durationSeconds?: number;
}

/** The photo to edit, or the sample to imitate. */
export interface DraftInput extends Upload {
  name?: string;
}

export interface CreateDraft {
  values: CreateFormValues;
  input?: DraftInput;
}

interface CreateState {
  kind: MediaKind;
  drafts: Record<MediaKind, CreateDraft>;
  /** Counts the drafts that were loaded from outside the form, which then starts afresh. */
  loadCount: number;
  /** A request that may have reached the server. Sending it again cannot charge twice. */
  unconfirmedRequest?: JobRequest;
  hasUnseenResult: boolean;
}

const initialState: CreateState = {
  kind: 'image',
  drafts: {
    image: { values: { prompt: '', size: 'square' } },
    video: { values: { prompt: '', durationSeconds: 4 } },
    music: { values: { prompt: '', durationSeconds: 30 } },
    sfx: { values: { prompt: '', durationSeconds: 5 } },
  },
  loadCount: 0,
  hasUnseenResult: false,
};

export const creationSlice = createSlice({
  name: 'creation',
  initialState,
  reducers: {
    kindSelected(state, { payload }: PayloadAction<MediaKind>) {
      state.kind = payload;
    },
    valuesChanged(state, { payload }: PayloadAction<{ kind: MediaKind; values: CreateFormValues }>) {
      state.drafts[payload.kind].values = payload.values;
    },
    inputChanged(state, { payload }: PayloadAction<{ kind: MediaKind; input?: DraftInput }>) {
      state.drafts[payload.kind].input = payload.input;
    },
    draftLoaded(state, { payload }: PayloadAction<{ kind: MediaKind; draft: CreateDraft }>) {
      state.kind = payload.kind;
      state.drafts[payload.kind] = payload.draft;
      state.loadCount += 1;
    },
    requestSent(state, { payload }: PayloadAction<JobRequest>) {
      state.unconfirmedRequest = payload;
    },
    requestConfirmed(state) {
      state.unconfirmedRequest = undefined;
    },
    resultAdded(state) {
      state.hasUnseenResult = true;
    },
    libraryOpened(state) {
      state.hasUnseenResult = false;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const creationActions = creationSlice.actions;
