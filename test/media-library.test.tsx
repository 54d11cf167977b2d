import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';

import type { LibraryItem } from '@/services/api/generated';

import { pressButton, pressButtonTwice, selectRadio } from './support/interactions';
import { createJob, createMediaApi, FILE_URL, JOB_ID, UPLOAD } from './support/media-api';
import { simulateAndroid } from './support/platform';
import { renderApp } from './support/render-app';
import { SETTINGS } from './support/sample-data';

function createLibraryItem(overrides: Partial<LibraryItem>): LibraryItem {
  return { id: randomUUID(), type: 'image', title: 'Hills', createdAt: new Date().toISOString(), ...overrides };
}

const renderDetail = (job = createJob()) => renderApp({ api: createMediaApi([job]), initialUrl: `/media/${JOB_ID}` });

it('sends the filter and the search text', async () => {
  const { api } = await renderApp({ api: createMediaApi(), initialUrl: '/library' });

  await selectRadio('Audio');
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search your library'), 'rain');

  await screen.findByText('Nothing found');
  expect(String(api.listRequests('GET /library').at(-1)?.query)).toBe('filter=audio&query=rain');
});

it('loads the next page at the end of the grid', async () => {
  const api = createMediaApi().on('GET /library', ({ query }) =>
    query.has('cursor')
      ? { items: [createLibraryItem({ type: 'summarize', excerpt: 'The lease runs twelve months.' })] }
      : { items: [createLibraryItem({})], nextCursor: 'next' },
  );

  await renderApp({ api, initialUrl: '/library' });

  expect(await screen.findByText('The lease runs twelve months.')).toBeOnTheScreen();
});

it('opens one screen for a double tap on a tile', async () => {
  const api = createMediaApi([createJob()]).on('GET /library', () => ({ items: [createLibraryItem({ id: JOB_ID })] }));
  const { getPathname } = await renderApp({ api, initialUrl: '/library' });
  await pressButtonTwice(/^Hills/);

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe('/library'));
});

it('downloads with a new signature when the cached one has expired', async () => {
  const { api, runtime, services } = await renderApp({ api: createMediaApi([createJob()]), initialUrl: '/create' });
  runtime.queryClient.setQueryData(['job', JOB_ID], createJob(), { updatedAt: Date.now() - 30 * 24 * 3_600_000 });
  api.on('GET /jobs/*', () => createJob({ outputUrl: `${FILE_URL}2` }));
  jest.mocked(services.mediaFiles.cacheFile).mockImplementation(async (url) => {
    if (url === FILE_URL) throw new Error('HTTP 404');
    return 'file:///output.jpg';
  });

  await pressButton(/Ready/);

  expect(await screen.findByLabelText('Mountains at dusk')).toBeOnTheScreen();
});

it('ends a pull to refresh while offline', async () => {
  const api = createMediaApi().on('GET /library', () => ({ items: [createLibraryItem({})] }));
  await renderApp({ api, initialUrl: '/library' });
  await screen.findByText('Hills');
  act(() => onlineManager.setOnline(false));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('shares the file under the name of its prompt, also offline', async () => {
  const { services } = await renderDetail();
  await screen.findByText('Mountains at dusk');
  act(() => onlineManager.setOnline(false));

  await pressButton('Share');

  await waitFor(() =>
    expect(services.mediaFiles.shareFile).toHaveBeenCalledWith({ url: FILE_URL, name: 'Mountains at dusk.jpg' }),
  );
});

it('explains a denied photo library', async () => {
  const { services } = await renderDetail();
  jest.mocked(services.mediaFiles.saveToGallery).mockResolvedValue('denied');

  await pressButton('Save');

  expect(await screen.findByText('Medley can’t save to your photos')).toBeOnTheScreen();
});

it('seeks in audio', async () => {
  const { services } = await renderDetail(createJob({ type: 'music', params: { durationSeconds: 30 } }));

  fireEvent(await screen.findByLabelText('Position'), 'slidingComplete', 12);

  expect(jest.mocked(services.playback.createAudioPlayer).mock.results[0]?.value.seekTo).toHaveBeenCalledWith(12);
});

it('fills the form on Reuse prompt', async () => {
  await renderDetail();

  await pressButton('Reuse prompt');

  await screen.findByDisplayValue('Mountains at dusk');
  expect(screen.getByRole('radio', { name: 'Portrait' })).toBeChecked();
});

it('attaches the image on Edit this image', async () => {
  await renderDetail();

  await pressButton('Edit this image');

  expect(await screen.findByText('Photo to edit')).toBeOnTheScreen();
});

it('keeps the photo to edit on the device', async () => {
  const { services } = await renderDetail();

  await pressButton('Edit this image');

  await waitFor(() => expect(services.mediaFiles.cacheFile).toHaveBeenCalledWith(UPLOAD.url));
});

it('pauses the wake phrase while audio plays', async () => {
  const job = createJob({ type: 'music', params: { durationSeconds: 30 } });
  const api = createMediaApi([job]).on('GET /settings', () => ({ ...SETTINGS, wakeWordEnabled: true }));
  await renderApp({ api, initialUrl: `/media/${JOB_ID}` });
  await screen.findByText('Listening for “Hey Medley”');

  await pressButton('Play');

  expect(screen.getByText('“Hey Medley” is paused')).toBeOnTheScreen();
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it('closes the search on the back button', async () => {
    await renderApp({ api: createMediaApi(), initialUrl: '/library' });
    await screen.findByText('Your library is empty');
    simulateAndroid(34);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Search');

    act(() => void (addListener.mock.lastCall?.[1] as () => boolean)());

    expect(screen.queryByLabelText('Search your library')).toBeNull();
  });
});
