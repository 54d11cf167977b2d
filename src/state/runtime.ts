import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { AppState, type NativeEventSubscription } from 'react-native';
import { persistStore } from 'redux-persist';

import { connectApi } from '@/services/api/connection';
import { startConnectivityMonitor } from '@/services/connectivity';
import type { Services } from '@/services/services';

import { draftActions } from './chat/drafts';
import { createQueryClient, createQueryPersister } from './query-client';
import { sessionEnded } from './session';
import { endRevokedSession, restoreSession } from './session-actions';
import { createStore, type AppStore, type ThunkDependencies } from './store';

/** Change this when a cached response no longer fits its type. */
const QUERY_CACHE_VERSION = '1';

/** The app's long-lived objects. They work without a mounted screen. */
export interface Runtime extends ThunkDependencies {
  store: AppStore;
  /** Resolves once the session, the drafts and the offline cache are loaded. */
  restored: Promise<void>;
  stop(): void;
}

export function createRuntime(services: Services): Runtime {
  const dependencies = { services, queryClient: createQueryClient(), queryPersister: createQueryPersister() };
  const store = createStore(dependencies);
  connectApi({
    transport: services.transport,
    getToken: () => store.getState().session.credentials?.token,
    onUnauthorized: () => store.dispatch(endRevokedSession()),
    onUnreachable: () => connectivity.checkServer(),
  });
  const connectivity = startConnectivityMonitor();

  const persistence = {
    queryClient: dependencies.queryClient,
    persister: dependencies.queryPersister,
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    // The default would drop a query's data from the cache once a refetch fails.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }: Query) => state.data !== undefined && !meta?.isTransient,
    },
  };
  let stopPersisting: (() => void) | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  function restoreStore(): Promise<void> {
    return new Promise((resolve) => {
      const persistor = persistStore(store, null, resolve);
      // redux-persist writes on a timer, which does not fire once the app is suspended.
      appStateSubscription = AppState.addEventListener('change', () => void persistor.flush());
    });
  }

  async function restoreState() {
    // An unreadable cache or keychain entry starts the app without it.
    await Promise.allSettled([
      store.dispatch(restoreSession()),
      restoreStore(),
      persistQueryClientRestore(persistence),
    ]);
    if (!store.getState().session.credentials) {
      store.dispatch(sessionEnded());
      dependencies.queryClient.clear();
    }
    store.dispatch(draftActions.draftsRestored());
    // Saving is throttled, so the stored cache can lack the last changes before the app was closed.
    await dependencies.queryClient.invalidateQueries({ refetchType: 'none' });
    stopPersisting = persistQueryClientSubscribe(persistence);
  }

  function stop() {
    connectivity.stop();
    appStateSubscription?.remove();
    stopPersisting?.();
  }

  return { ...dependencies, store, restored: restoreState(), stop };
}
