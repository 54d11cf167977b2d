import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as replyOutput from '@/hooks/chat/use-reply-output';
import type { Message } from '@/services/api/generated';
import * as dates from '@/utils/dates';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { CONVERSATION_ID, createConversation, createMessage, createTurn } from './support/sample-data';

const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', width: 800, height: 600 };

afterEach(() => jest.restoreAllMocks());

async function renderThread(messages: Message[] = createTurn({ text: 'Hi' }, { text: 'Hello!' }), api = createApi()) {
  api.on('GET /conversations/*/messages', () => ({ items: messages, conversation: createConversation() }));
  const app = await renderApp({ api, initialUrl: `/chat/${CONVERSATION_ID}` });
  await screen.findByRole('button', { name: /^Model: / });
  await waitFor(() => expect(screen.getByTestId('thread-list')).toBeOnTheScreen());
  return app;
}

function typePrompt(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ask anything'), text);
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Renders a thread of 20 turns whose newest reply is streaming. */
async function renderStreamingThread() {
  const olderMessages = Array.from({ length: 19 }, () => createTurn({ text: 'Question' }, { text: 'Answer' })).flat();
  const [reply, prompt] = createTurn({ text: 'Newest' }, { status: 'streaming' });
  const stream = new FakeEventStream().send('start', { id: reply.id, messages: [] }).send('delta', { text: 'First' });
  await renderThread(
    [reply, prompt, ...olderMessages],
    createApi().on('GET /messages/*/events', () => stream),
  );
  await screen.findByText(/First/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { stream, reply };
}

it('shows the cost and the new balance when a reply ends', async () => {
  const { stream, reply } = await renderStreamingThread();

  stream
    .send('done', { message: { ...reply, status: 'done', text: 'First', creditsCharged: 3 }, creditBalance: 47 })
    .close();

  expect(await screen.findByText('3 credits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Balance: 47 credits' })).toBeOnTheScreen();
});

it('renders only the streaming message on a delta', async () => {
  const { stream, reply } = await renderStreamingThread();
  const contentSpy = jest.spyOn(replyOutput, 'useReplyOutput');

  stream.send('delta', { text: ' second' });
  await screen.findByText(/First second/);

  expect(contentSpy.mock.calls.map(([message]) => message.id)).toEqual([reply.id]);
});

it('renders no message on a keystroke', async () => {
  await renderThread();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const spies = [jest.spyOn(replyOutput, 'useReplyOutput'), jest.spyOn(dates, 'formatDate')];

  typePrompt('a');

  expect(spies.flatMap((spy) => spy.mock.calls as unknown[])).toEqual([]);
});

it('sends one request when Send is tapped twice', async () => {
  const { api } = await renderThread(
    undefined,
    createApi().on('POST /chat', () => new FakeEventStream()),
  );
  typePrompt('again');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(api.listRequests('POST /chat')).toHaveLength(1);
});

it('repeats the messageId after a lost response', async () => {
  const { api } = await renderThread(
    undefined,
    createApi().on('POST /chat', () => new FakeEventStream().close()),
  );
  typePrompt('again');
  await pressButton('Send');
  await screen.findByText(/Can’t reach Medley/);

  await pressButton('Send');

  const [firstRequest, secondRequest] = api.listRequests('POST /chat');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('keeps the draft and opens the Store on insufficient_credits', async () => {
  const api = createApi().on('POST /chat', () => new ErrorResponse(402, 'insufficient_credits'));
  const { getPathname } = await renderThread(undefined, api);
  typePrompt('expensive');

  await pressButton('Send');

  await waitFor(() => expect(getPathname()).toBe('/store'));
  expect(screen.getByLabelText('Ask anything', { includeHiddenElements: true })).toHaveDisplayValue('expensive');
});

it('counts code points and disables Send above 4,000', async () => {
  await renderThread();

  typePrompt('🍵'.repeat(4001));

  expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('shows the estimate once it exceeds the minimum', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', inputTokens: 2000, outputTokens: 400 }));

  typePrompt('more');

  expect(screen.getByText('About 3 credits')).toBeOnTheScreen();
});

it('retries a failed reply with its model', async () => {
  const [reply, prompt] = createTurn(
    { text: 'Hi' },
    { status: 'failed', errorCode: 'provider_timeout', modelId: 'iris' },
  );
  const { api } = await renderThread(
    [reply, prompt],
    createApi().on('POST /messages/*/replies', () => new FakeEventStream()),
  );

  await pressButton('Retry');

  await waitFor(() => expect(api.listRequests(`POST /messages/${prompt.id}/replies`)[0]?.body.modelId).toBe('iris'));
});

it('stops the streaming reply when an earlier one is regenerated', async () => {
  const [reply, prompt] = createTurn({ text: 'Newest' }, { status: 'streaming' });
  const api = createApi()
    .on('GET /messages/*/events', () => new FakeEventStream())
    .on('POST /messages/*/stop', () => ({}))
    .on('POST /messages/*/replies', () => new FakeEventStream());
  await renderThread([reply, prompt, ...createTurn({ text: 'Hi' }, { text: 'Hello!' })], api);

  await pressButton('Regenerate');

  await waitFor(() => expect(api.listRequests('POST /messages/*/replies')).toHaveLength(1));
  expect(api.listRequests(`POST /messages/${reply.id}/stop`)).toHaveLength(1);
});

it('offers Retry instead of Keep on the failed reply of a comparison', async () => {
  const [reply, prompt] = createTurn({ text: 'Hi' }, { text: 'Hello!', isComparing: true });
  const failedReply = createMessage({ ...reply, id: randomUUID(), text: '', status: 'failed' });

  await renderThread([failedReply, reply, prompt]);

  expect(screen.getAllByRole('button', { name: 'Keep this answer' })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('does not compare a model with itself', async () => {
  const { api } = await renderThread(
    undefined,
    createApi().on('POST /chat', () => new FakeEventStream()),
  );
  await pressButton('Compare two models');
  fireEvent.press(screen.getByRole('radio', { name: /Iris/ }));
  await pressButton('Model: Swift');
  fireEvent.press(screen.getByRole('radio', { name: /Iris/ }));
  typePrompt('once');

  await pressButton('Send');

  expect(api.listRequests('POST /chat')[0]?.body).not.toHaveProperty('compareModelId');
});

it('opens the photo picker after the vision guard is dismissed', async () => {
  const { services } = await renderThread();
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'cancelled' });
  await pressButton('Attach');
  await act(async () => fireEvent.press(screen.getByText('Choose from your photos')));

  await pressButton('Switch to Iris');

  expect(services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
});

it('shows the reason for a refusal', async () => {
  await renderThread(
    createTurn(
      { text: 'Hi' },
      { status: 'failed', errorCode: 'provider_refusal', refusalReason: 'Against the policy.' },
    ),
  );

  expect(screen.getByText('Against the policy.')).toBeOnTheScreen();
});

it('offers a free model in a thread whose model the plan lacks', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'sage' }));

  await pressButton('Switch to Swift');

  expect(screen.getByRole('button', { name: 'Model: Swift' })).toBeOnTheScreen();
});

it('renders a Markdown image as a link', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: '![A chart](https://tracker.example/pixel.png)' }));

  expect(screen.getByRole('link', { name: 'A chart' })).toBeOnTheScreen();
});

it('puts a <br> in a table cell on a second line', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: '| Steps |\n| - |\n| wash<br>dry |' }));

  expect(screen.getByText('wash\ndry', { normalizer: (text) => text })).toBeOnTheScreen();
});

it('keeps single tildes as text', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: 'Steep 3~5 or 6~8 minutes, ~~never~~ boil.' }));

  expect(screen.getByText('Steep 3~5 or 6~8 minutes, never boil.')).toBeOnTheScreen();
});

it('sets the direction of each paragraph and keeps code left to right', async () => {
  await renderThread(createTurn({ text: 'Hi' }, { text: 'مرحبا\n\nGoodbye\n\n```\nمتغير = 1\n```' }));

  expect(screen.getByText('مرحبا').parent?.parent).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('متغير = 1')).toHaveStyle({ writingDirection: 'ltr' });
});

it('explains a denied camera', async () => {
  const { services } = await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'iris' }));
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'denied' });
  await pressButton('Attach');

  await pressButton('Take a photo');

  expect(await screen.findByText('Medley can’t use the camera')).toBeOnTheScreen();
});

it('disables Send while a photo is uploading', async () => {
  const api = createApi().on('POST /uploads', () => new Promise(() => undefined));
  const { services } = await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'iris' }), api);
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'picked', photos: [PHOTO] });
  typePrompt('What is this?');
  await pressButton('Attach');

  await pressButton('Choose from your photos');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('chat list', () => {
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

    expect(await screen.findByText('You’re offline. Saved chats are still here.')).toBeOnTheScreen();
  });
});
