import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  credentials?: Credentials;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {} as SessionState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Credentials>) {
      state.credentials = action.payload;
    },
    /** Every slice that holds a user's data resets on this action. */
    sessionEnded: () => ({}),
  },
  selectors: {
    selectIsSignedIn: (state) => state.credentials !== undefined,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
