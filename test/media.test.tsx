import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LibraryItem, MediaJob, User } from '@/services/api/generated';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { createModel, MODELS } from './support/sample-data';

const JOB_ID = '0b9c7c1e-52f4-4a53-8d0a-6f1f3a7d2c44';
const FILE_URL = 'https://medley.test/files/output.jpg?expires=1';
const UPLOAD = { id: randomUUID(), url: 'https://medley.test/files/upload.m4a' };

const MEDIA_MODELS = [
  createModel('Sketch', { kind: 'image', costPerJob: 4 }),
  createModel('Canvas', { kind: 'image', costPerJob: 12, tier: 'paid' }),
  createModel('Reel', { kind: 'video', costPerJob: 15, costPeriodSeconds: 4 }),
  createModel('Chord', { kind: 'music', costPerJob: 2, costPeriodSeconds: 10, maxSampleSeconds: 30 }),
];

function createJob(overrides: Partial<MediaJob> = {}): MediaJob {
  return {
    id: JOB_ID,
    userId: randomUUID(),
    type: 'image',
    modelId: 'sketch',
    modelName: 'Sketch',
    prompt: 'Mountains at dusk',
    params: { size: 'portrait' },
    status: 'succeeded',
    outputUrl: FILE_URL,
    creditsReserved: 4,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function createLibraryItem(overrides: Partial<LibraryItem>): LibraryItem {
  return { id: randomUUID(), type: 'image', title: 'Hills', createdAt: new Date().toISOString(), ...overrides };
}

function createMediaApi(jobs: MediaJob[] = [], user: Partial<User> = {}) {
  return createApi(user)
    .on('GET /models', () => ({ items: [...MODELS, ...MEDIA_MODELS] }))
    .on('GET /library', () => ({ items: [] }))
    .on('GET /jobs', () => ({ items: jobs }))
    .on('GET /jobs/*', () => jobs[0])
    .on('GET /jobs/*/events', () => new FakeEventStream())
    .on('DELETE /jobs/*', () => '')
    .on('POST /jobs', ({ body }) => createJob({ ...body, status: 'queued' }))
    .on('POST /uploads', () => UPLOAD);
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function typePrompt(text: string) {
  const field = await screen.findByLabelText(/^Describe/);
  await act(async () => fireEvent.changeText(field, text));
}

describe('Create', () => {
  const renderCreate = (api = createMediaApi()) => renderApp({ api, initialUrl: '/create' });

  it('keeps the draft of each kind', async () => {
    await renderCreate();
    await typePrompt('Mountains');
    await selectOption('Video');
    await typePrompt('Waves');

    await selectOption('Image');

    expect(screen.getByDisplayValue('Mountains')).toBeOnTheScreen();
  });

  it('shows the cost of the chosen length', async () => {
    await renderCreate();
    await selectOption('Video');

    await selectOption(/^8 seconds/);

    expect(await screen.findByRole('button', { name: 'Create · 30 credits' })).toBeOnTheScreen();
  });

  it('shows a kind without a model as unavailable', async () => {
    await renderCreate();

    await selectOption('Sound');

    expect(screen.getByText('Not available yet')).toBeOnTheScreen();
  });

  it('refuses a prompt over 4,000 characters', async () => {
    const { api } = await renderCreate();
    await typePrompt('🍵'.repeat(4001));

    await pressButton(/^Create ·/);

    await screen.findByText('Use at most 4,000 characters.');
    expect(api.listRequests('POST /jobs')).toEqual([]);
  });

  it('opens the Store when the balance is below the cost', async () => {
    const { getPathname } = await renderCreate(createMediaApi([], { creditBalance: 3 }));
    await typePrompt('Mountains');

    await pressButton(/^Create ·/);

    await waitFor(() => expect(getPathname()).toBe('/store'));
  });

  it('repeats the id of a request whose response was lost', async () => {
    const api = createMediaApi().on('POST /jobs', () => new ErrorResponse(500, 'internal_error'));
    await renderCreate(api);
    await typePrompt('Mountains');
    await pressButton(/^Create ·/);
    await screen.findByText('Something went wrong. Try again.');

    await pressButton(/^Create ·/);

    await waitFor(() => expect(api.listRequests('POST /jobs')).toHaveLength(2));
    const [first, second] = api.listRequests('POST /jobs');
    expect(second?.body.id).toBe(first?.body.id);
  });

  it('finishes a card from its event stream', async () => {
    const stream = new FakeEventStream();
    await renderCreate(createMediaApi([createJob({ status: 'running' })]).on('GET /jobs/*/events', () => stream));
    await screen.findByText(/^Creating/);

    stream.send('status', createJob());

    expect(await screen.findByText('Ready · 4 credits')).toBeOnTheScreen();
  });

  it('shows the reason of a refusal', async () => {
    const job = createJob({ status: 'failed', errorCode: 'provider_refusal', errorMessage: 'Against the policy.' });
    await renderCreate(createMediaApi([job]));

    expect(await screen.findByText('Against the policy.')).toBeOnTheScreen();
  });

  it('replaces a failed job on Retry', async () => {
    const { api } = await renderCreate(createMediaApi([createJob({ status: 'failed' })]));

    await pressButton('Retry');

    await waitFor(() => expect(api.listRequests(`DELETE /jobs/${JOB_ID}`)).toHaveLength(1));
    expect(api.listRequests('POST /jobs')[0]?.body).toMatchObject({
      prompt: 'Mountains at dusk',
      params: { size: 'portrait' },
    });
  });

  it('explains a cancellation that came after the start', async () => {
    const api = createMediaApi([createJob({ status: 'queued' })]);
    await renderCreate(api.on('POST /jobs/*/cancel', () => new ErrorResponse(409, 'conflict')));

    await pressButton('Cancel');

    expect(await screen.findByText(/already started/)).toBeOnTheScreen();
  });

  it('stops a recording before the 60 s limit', async () => {
    await renderCreate();
    await selectOption('Music');
    await pressButton('Add a sample');
    await pressButton(/Record a sample/);
    await pressButton('Start recording');
    await screen.findByText('Recording…');

    await act(() => jest.advanceTimersByTimeAsync(59_000));

    expect(await screen.findByRole('button', { name: 'Play the sample' })).toBeOnTheScreen();
  });

  it('explains a denied microphone', async () => {
    const { services } = await renderCreate();
    jest.mocked(services.audioSamples.requestMicrophone).mockResolvedValue(false);
    await selectOption('Music');
    await pressButton('Add a sample');

    await pressButton(/Record a sample/);

    expect(await screen.findByText('Medley can’t use the microphone')).toBeOnTheScreen();
  });

  it('announces a polled result on another tab and marks Library', async () => {
    const { api } = await renderApp({ api: createMediaApi([createJob({ status: 'running' })]) });
    await screen.findByRole('button', { name: 'Start a conversation' });
    api.on('GET /jobs', () => ({ items: [createJob()] }));

    await act(() => jest.advanceTimersByTimeAsync(3000));

    await screen.findByText('Your image is ready');
    expect(screen.getByRole('tab', { name: 'Library, new items' })).toBeOnTheScreen();
  });
});

describe('Library', () => {
  const renderDetail = (job = createJob()) => renderApp({ api: createMediaApi([job]), initialUrl: `/media/${JOB_ID}` });

  it('sends the filter and the search text', async () => {
    const { api } = await renderApp({ api: createMediaApi(), initialUrl: '/library' });

    await selectOption('Audio');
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
});
