import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { connectApi } from '@/services/api/connection';
import { startConnectivityMonitor } from '@/services/connectivity';
import { createQueryClient, createQueryPersister } from '@/state/query-client';

import { createSessionStore, type SessionStore } from './session';
import type { WatchServices } from '../services/services';

/** Change this when a cached response no longer fits its type. */
const QUERY_CACHE_VERSION = '1';

export interface WatchRuntime {
  services: WatchServices;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  /** Resolves once the session and the offline cache are loaded. */
  restored: Promise<void>;
}

export function createWatchRuntime(services: WatchServices): WatchRuntime {
  const queryClient = createQueryClient();
  const sessionStore = createSessionStore(services.secureStorage);

  function unpair() {
    queryClient.clear();
    sessionStore.setSession(undefined);
  }

  connectApi({
    transport: services.transport,
    getToken: () => sessionStore.getSession()?.token,
    onUnauthorized: unpair,
    onUnreachable: () => connectivity.checkServer(),
  });
  const connectivity = startConnectivityMonitor();

  async function restoreState() {
    const [, cacheRestored] = persistQueryClient({
      queryClient,
      persister: createQueryPersister(),
      buster: QUERY_CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }: Query) => state.data !== undefined && !meta?.isTransient,
      },
    });
    // An unreadable cache or keystore entry starts the app without it.
    await Promise.allSettled([sessionStore.restoreSession(), cacheRestored]);
    if (!sessionStore.getSession()) queryClient.clear();
  }

  return { services, queryClient, sessionStore, restored: restoreState() };
}
