import type { SignInResult } from '@/services/api/generated';

import { accountQuery } from './queries';
import { selectIsSignedIn, sessionEnded, sessionRevoked, sessionStarted, type Credentials } from './session';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const stored = await services.secureStorage.getItem('session');
    if (!stored) return;
    const credentials = JSON.parse(stored) as Credentials;
    services.crashReporter.setUserId(credentials.userId);
    dispatch(sessionStarted(credentials));
  };
}

export function startSession({ token, user }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, queryClient }) => {
    const credentials = { token, userId: user.id };
    const previousUserId = getState().session.credentials?.userId;
    await services.secureStorage.setItem('session', JSON.stringify(credentials));
    services.crashReporter.setUserId(user.id);
    queryClient.setQueryData(accountQuery.queryKey, user);
    dispatch(sessionStarted(credentials));
    // A guest that joins an existing account gains that account's data.
    if (previousUserId && previousUserId !== user.id) await queryClient.invalidateQueries();
  };
}

/** Ends a session that the server rejected, and records that for the sign-in screen. */
export function endRevokedSession(): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    void dispatch(endSession());
    dispatch(sessionRevoked());
  };
}

/** Signs out on this device and deletes everything that it holds of the user. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, queryClient, queryPersister }) => {
    dispatch(sessionEnded());
    services.crashReporter.setUserId(undefined);
    queryClient.clear();
    await Promise.all([
      services.secureStorage.removeItem('session'),
      services.files.deleteCachedFiles(),
      queryPersister.removeClient(),
    ]);
  };
}
