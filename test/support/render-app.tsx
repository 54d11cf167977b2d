import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import type { User } from '@/services/api/generated';
import type { Services } from '@/services/services';
import { createRuntime, type Runtime } from '@/state/runtime';

import { FakeApi } from './fake-api';
import { createFakeServices } from './fake-services';
import { createUser, MODELS, SETTINGS } from './sample-data';

interface RenderOptions {
  initialUrl?: string;
  api?: FakeApi;
  isSignedIn?: boolean;
  services?: Partial<Services>;
  /** Called with the render time of each React commit. */
  onCommit?: (durationMs: number) => void;
}

// Loads every route now, so that transpiling them does not count against the first test's timeout.
const routes = getMockContext('./src/app');
for (const routeFile of routes.keys()) routes(routeFile);

let currentRuntime: Runtime | undefined;

afterEach(async () => {
  currentRuntime?.stop();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** Returns an API with one user, the sample models and no conversations. */
export function createApi(userOverrides: Partial<User> = {}): FakeApi {
  const user = createUser(userOverrides);
  return new FakeApi()
    .on('GET /healthz', () => '')
    .on('GET /account', () => user)
    .on('GET /settings', () => SETTINGS)
    .on('GET /models', () => ({ items: MODELS }))
    .on('GET /conversations', () => ({ items: [] }));
}

/** Renders the whole app, with jest's fake timers, at initialUrl. */
export async function renderApp({
  initialUrl = '/',
  api = createApi(),
  isSignedIn = true,
  ...options
}: RenderOptions = {}) {
  jest.useFakeTimers();
  const services = { ...createFakeServices(api.transport), ...options.services };
  if (isSignedIn) await services.secureStorage.setItem('session', JSON.stringify({ token: 'token', userId: 'user' }));
  const runtime = createRuntime(services);
  currentRuntime = runtime;

  const router = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={(_id, _phase, durationMs) => options.onCommit?.(durationMs)}>
        <AppProviders runtime={runtime}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await act(() => runtime.restored);
  return { api, services, runtime, getPathname: () => router.getPathname() };
}
