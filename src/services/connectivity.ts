import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getHealth } from './api/generated';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

export interface ConnectivityMonitor {
  /** Probes the server now, and keeps probing for as long as it is unreachable. */
  checkServer(): void;
  stop(): void;
}

/** Keeps React Query's online state equal to whether the server answers, and its focus state to the app's. */
export function startConnectivityMonitor(): ConnectivityMonitor {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isProbing = false;
  let isStopped = false;

  async function probeServer() {
    if (isProbing || isStopped) return;
    isProbing = true;
    clearTimeout(probeTimer);
    const isReachable = await getHealth({ timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    isProbing = false;
    if (isStopped) return;
    onlineManager.setOnline(isReachable);
    if (!isReachable) probeTimer = setTimeout(checkServer, PROBE_INTERVAL_MS);
  }

  function checkServer() {
    void probeServer();
  }

  // NetInfo's own reachability test would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(checkServer);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return {
    checkServer,
    stop() {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    },
  };
}

/** Resolves once the server is reachable. */
export function waitUntilOnline(): Promise<void> {
  if (onlineManager.isOnline()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}
