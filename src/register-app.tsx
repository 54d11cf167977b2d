import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/providers/AppProviders';
import type { Services } from '@/services/services';
import { createRuntime } from '@/state/runtime';

/** Starts the app with the services that an entry point passes in. */
export function registerApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  const routes = require.context('./app');

  registerRootComponent(function Medley() {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
