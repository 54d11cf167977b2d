import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ErrorResponse } from './support/fake-api';
import { pressButton } from './support/interactions';
import { createApi, renderApp } from './support/render-app';
import { createConversation } from './support/sample-data';

it('puts pinned conversations under their own label', async () => {
  await renderApp({
    api: createApi().on('GET /conversations', () => ({ items: [createConversation({ isPinned: true })] })),
  });

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

it('loads after Retry', async () => {
  const api = createApi().on('GET /conversations', () => new ErrorResponse(500, 'internal_error'));
  await renderApp({ api });
  await screen.findByText('That didn’t load');
  api.on('GET /conversations', () => ({ items: [createConversation()] }));

  await pressButton('Retry');

  expect(await screen.findByText('Night trains')).toBeOnTheScreen();
});

it('shows the offline banner while the server is unreachable', async () => {
  const api = createApi();
  api.isReachable = false;

  await renderApp({ api });

  expect(await screen.findByText('You’re offline. What’s saved is still here.')).toBeOnTheScreen();
});

it('ends a pull to refresh when the server is unreachable', async () => {
  const { api } = await renderApp({
    api: createApi().on('GET /conversations', () => ({ items: [createConversation()] })),
  });
  await screen.findByText('Night trains');
  api.isReachable = false;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await screen.findByText(/^You’re offline/);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
