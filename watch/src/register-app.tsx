import 'intl-pluralrules';

import { registerRootComponent } from 'expo';

import type { WatchServices } from './services/services';
import { createWatchRuntime } from './state/runtime';
import { WatchApp } from './WatchApp';

/** Starts the watch app with the services that an entry point passes in. */
export function registerWatchApp(services: WatchServices) {
  const runtime = createWatchRuntime(services);
  registerRootComponent(function Medley() {
    return <WatchApp runtime={runtime} />;
  });
}
