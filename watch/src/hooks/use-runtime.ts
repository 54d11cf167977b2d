import { createContext, use, useEffect, useSyncExternalStore } from 'react';

import type { WatchRuntime } from '../state/runtime';
import type { Session } from '../state/session';

export const RuntimeContext = createContext<WatchRuntime | undefined>(undefined);

export function useRuntime(): WatchRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useSession(): Session | undefined {
  const { sessionStore } = useRuntime();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
}

export function useKeepScreenOn(isEnabled: boolean) {
  const { services } = useRuntime();
  useEffect(() => (isEnabled ? services.keepScreenOn() : undefined), [isEnabled, services]);
}
