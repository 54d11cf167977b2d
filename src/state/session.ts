import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  credentials?: Credentials;
  /** The server, not the user, ended the last session. */
  wasRevoked?: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {} as SessionState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Credentials>) => ({ credentials: action.payload }),
    /** Every slice that holds a user's data resets on this action. */
    sessionEnded: () => ({}),
    sessionRevoked: () => ({ wasRevoked: true }),
  },
  selectors: {
    selectIsSignedIn: (state) => state.credentials !== undefined,
    selectWasRevoked: (state) => state.wasRevoked ?? false,
  },
});

export const { sessionStarted, sessionEnded, sessionRevoked } = sessionSlice.actions;
export const { selectIsSignedIn, selectWasRevoked } = sessionSlice.selectors;
