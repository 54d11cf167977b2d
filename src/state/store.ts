import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { Services } from '@/services/services';

import { appearanceSlice } from './appearance';
import { draftsSlice } from './chat/drafts';
import { streamsSlice } from './chat/streams';
import { creationSlice } from './create/slice';
import { sessionSlice } from './session';
import { omitLongToolInput, toolsSlice } from './tools/slice';
import { voiceConsentSlice, voiceSlice } from './voice/slice';

export interface ThunkDependencies {
  services: Services;
  queryClient: QueryClient;
  queryPersister: Persister;
}

const rootReducer = combineReducers({
  appearance: appearanceSlice.reducer,
  session: sessionSlice.reducer,
  drafts: draftsSlice.reducer,
  streams: streamsSlice.reducer,
  tools: toolsSlice.reducer,
  creation: creationSlice.reducer,
  voice: voiceSlice.reducer,
  voiceConsent: voiceConsentSlice.reducer,
});

/** The slices that survive a restart. The session has its own, secure storage. */
const PERSISTED_SLICES: (keyof RootState)[] = ['appearance', 'drafts', 'creation', 'tools', 'voiceConsent'];

export function createStore(dependencies: ThunkDependencies) {
  const persistConfig = {
    key: 'state',
    version: 1,
    storage: AsyncStorage,
    whitelist: PERSISTED_SLICES,
    transforms: [omitLongToolInput],
    // A field that the stored slice lacks keeps its initial value.
    stateReconciler: autoMergeLevel2,
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies }, serializableCheck: false, immutableCheck: false }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
