import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { advanceTime, changeAppState, pressButton, selectRadio } from './support/interactions';
import { createJob, createMediaApi, JOB_ID, MEDIA_MODELS } from './support/media-api';
import { renderApp } from './support/render-app';

async function typePrompt(text: string) {
  const field = await screen.findByLabelText(/^Describe/);
  await act(async () => fireEvent.changeText(field, text));
}

const renderCreate = (api = createMediaApi()) => renderApp({ api, initialUrl: '/create' });

it('keeps the draft of each kind', async () => {
  await renderCreate();
  await typePrompt('Mountains');
  await selectRadio('Video');
  await typePrompt('Waves');

  await selectRadio('Image');

  expect(screen.getByDisplayValue('Mountains')).toBeOnTheScreen();
});

it('shows the cost of the chosen length', async () => {
  await renderCreate();
  await selectRadio('Video');

  await selectRadio(/^8 seconds/);

  expect(await screen.findByRole('button', { name: 'Create · 30 credits' })).toBeOnTheScreen();
});

it('shows a kind without a model as unavailable', async () => {
  await renderCreate();

  await selectRadio('Sound');

  expect(screen.getByText('Not available yet')).toBeOnTheScreen();
});

it('refuses a prompt over 4,000 characters', async () => {
  const { api } = await renderCreate();
  await typePrompt('🍵'.repeat(4001));

  await pressButton(/^Create ·/);

  await screen.findByText('Use at most 4,000 characters.');
  expect(api.listRequests('POST /jobs')).toEqual([]);
});

it('refuses a prompt over the maxPromptLength of the model', async () => {
  const model = { ...MEDIA_MODELS[0], maxPromptLength: 450 };
  await renderCreate(createMediaApi().on('GET /models', () => ({ items: [model] })));

  await typePrompt('a'.repeat(451));

  expect(await screen.findByText('Use at most 450 characters.')).toBeOnTheScreen();
});

it('opens the Store when the balance is below the cost', async () => {
  const { getPathname } = await renderCreate(createMediaApi([], { creditBalance: 3 }));
  await typePrompt('Mountains');

  await pressButton(/^Create ·/);

  await waitFor(() => expect(getPathname()).toBe('/store'));
});

it('acknowledges a job that the server accepted', async () => {
  await renderCreate();
  await typePrompt('Mountains');

  await pressButton(/^Create ·/);

  expect(await screen.findByText('Started. Follow it under Recent.')).toBeOnTheScreen();
});

it('creates one job for a double tap', async () => {
  const { api } = await renderCreate();
  await typePrompt('Mountains');
  await pressButton(/^Create ·/);
  await advanceTime(200);

  await pressButton(/^Create ·/);

  await advanceTime(200);
  expect(api.listRequests('POST /jobs')).toHaveLength(1);
});

it('creates the same prompt again after a pause', async () => {
  const { api } = await renderCreate();
  await typePrompt('Mountains');
  await pressButton(/^Create ·/);
  await advanceTime(1000);

  await pressButton(/^Create ·/);

  await waitFor(() => expect(api.listRequests('POST /jobs')).toHaveLength(2));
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

describe('recording', () => {
  beforeEach(async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderCreate();
    await selectRadio('Music');
    await pressButton('Add a sample');
    await pressButton(/Record a sample/);
    await pressButton('Start recording');
    await screen.findByText('Recording…');
  });

  it('stops before the 60 s limit', async () => {
    await advanceTime(59_000);

    expect(await screen.findByRole('button', { name: 'Play the sample' })).toBeOnTheScreen();
  });

  it('is kept when the dialog is dismissed', async () => {
    await pressButton('Dismiss');

    expect(await screen.findByRole('button', { name: 'Play the sample' })).toBeOnTheScreen();
  });

  it('is kept when the app moves to the background', async () => {
    await changeAppState('background');
    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Play the sample' })).toBeOnTheScreen();
  });
});

it('explains a denied microphone', async () => {
  const { services } = await renderCreate();
  jest.mocked(services.audioSamples.requestMicrophone).mockResolvedValue(false);
  await selectRadio('Music');
  await pressButton('Add a sample');

  await pressButton(/Record a sample/);

  expect(await screen.findByText('Medley can’t use the microphone')).toBeOnTheScreen();
});

it('announces a polled result on another tab and marks Library', async () => {
  const { api } = await renderApp({ api: createMediaApi([createJob({ status: 'running' })]) });
  await screen.findByRole('button', { name: 'Start a conversation' });
  api.on('GET /jobs', () => ({ items: [createJob()] }));

  await advanceTime(3000);

  await screen.findByText('Your image is ready');
  expect(screen.getByRole('tab', { name: 'Library, new items' })).toBeOnTheScreen();
});
