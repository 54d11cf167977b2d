import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReplyOutput } from '@/services/api/reply-stream';

import { sessionEnded } from '../session';

/** The output so far of each reply that this device is following, by reply id. */
export const streamsSlice = createSlice({
  name: 'streams',
  initialState: {} as Record<string, ReplyOutput>,
  reducers: {
    outputReceived(state, { payload }: PayloadAction<{ replyId: string; output: ReplyOutput }>) {
      state[payload.replyId] = payload.output;
    },
    streamEnded(state, { payload: replyId }: PayloadAction<string>) {
      delete state[replyId];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
  selectors: {
    selectReplyOutput: (state, replyId: string): ReplyOutput | undefined => state[replyId],
  },
});

export const { outputReceived, streamEnded } = streamsSlice.actions;
export const { selectReplyOutput } = streamsSlice.selectors;
