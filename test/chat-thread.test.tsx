import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as replyOutput from '@/hooks/chat/use-reply-output';
import { createThreadQuery } from '@/state/chat/queries';
import * as dates from '@/utils/dates';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { pressButton } from './support/interactions';
import { createApi } from './support/render-app';
import { renderThread, typePrompt } from './support/render-thread';
import { CONVERSATION_ID, createConversation, createMessage, createTurn, createUser } from './support/sample-data';

afterEach(() => jest.restoreAllMocks());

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

function createStreamingApi() {
  return createApi()
    .on('GET /messages/*/events', () => new FakeEventStream())
    .on('POST /messages/*/stop', () => '')
    .on('POST /messages/*/replies', () => new FakeEventStream())
    .on('POST /messages/*/select', () => ({ items: [], conversation: createConversation() }));
}

/** Returns a turn whose reply is the second of two versions, and the first version. */
function createVersionedTurn() {
  const [reply, prompt] = createTurn({ text: 'Hi' }, { text: 'Second version' });
  const firstVersion = { ...reply, id: randomUUID(), text: 'First version' };
  const versionIds = [firstVersion.id, reply.id];
  return { turn: [{ ...reply, versionIds }, prompt], firstTurn: [{ ...firstVersion, versionIds }, prompt] };
}

describe('streaming', () => {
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
});

describe('a comparison', () => {
  function createComparison() {
    const [first, prompt] = createTurn({ text: 'Hi' }, { status: 'streaming', isComparing: true });
    const second = { ...first, id: randomUUID() };
    return { first, second, messages: [second, first, prompt] };
  }

  it('follows its second reply although the user left before it started', async () => {
    const stream = new FakeEventStream();
    const { api } = await renderThread(
      undefined,
      createStreamingApi().on('POST /chat', () => stream),
    );
    const { first, second, messages } = createComparison();
    typePrompt('Hi');
    await pressButton('Send');
    await pressButton('Back');

    stream.send('start', { id: first.id, messages });

    await waitFor(() => expect(api.listRequests(`GET /messages/${second.id}/events`)).toHaveLength(1));
  });

  it('shows the server’s balance when a reply reports an outdated one', async () => {
    const { first, messages } = createComparison();
    const stream = new FakeEventStream().send('start', { id: first.id, messages: [] });
    const { api } = await renderThread(
      messages,
      createStreamingApi().on(`GET /messages/${first.id}/events`, () => stream),
    );
    api.on('GET /account', () => createUser({ creditBalance: 47 }));

    stream.send('done', { message: { ...first, status: 'done' }, creditBalance: 48 }).close();

    expect(await screen.findByRole('button', { name: 'Balance: 47 credits' })).toBeOnTheScreen();
  });
});

it('says that the chat is gone when Regenerate finds it deleted', async () => {
  const { api } = await renderThread();
  const respondNotFound = () => new ErrorResponse(404, 'not_found');
  api.on('POST /messages/*/replies', respondNotFound).on('GET /conversations/*/messages', respondNotFound);

  await pressButton('Regenerate');

  expect(await screen.findByText('This chat is gone')).toBeOnTheScreen();
});

describe('a failed reply', () => {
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

  it('shows the reason for a refusal', async () => {
    await renderThread(
      createTurn(
        { text: 'Hi' },
        { status: 'failed', errorCode: 'provider_refusal', refusalReason: 'Against the policy.' },
      ),
    );

    expect(screen.getByText('Against the policy.')).toBeOnTheScreen();
  });

  it('offers Retry instead of Keep on the failed reply of a comparison', async () => {
    const [reply, prompt] = createTurn({ text: 'Hi' }, { text: 'Hello!', isComparing: true });
    const failedReply = createMessage({ ...reply, id: randomUUID(), text: '', status: 'failed' });

    await renderThread([failedReply, reply, prompt]);

    expect(screen.getAllByRole('button', { name: 'Keep this answer' })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('versions', () => {
  it('stops the streaming reply when an earlier one is regenerated', async () => {
    const [reply, prompt] = createTurn({ text: 'Newest' }, { status: 'streaming' });
    const api = createStreamingApi();
    await renderThread([reply, prompt, ...createTurn({ text: 'Hi' }, { text: 'Hello!' })], api);

    await pressButton('Regenerate');

    await waitFor(() => expect(api.listRequests('POST /messages/*/replies')).toHaveLength(1));
    expect(api.listRequests(`POST /messages/${reply.id}/stop`)).toHaveLength(1);
  });

  it('stops the streaming reply when another version of an earlier message is selected', async () => {
    const [reply, prompt] = createTurn({ text: 'Newest' }, { status: 'streaming' });
    const { api } = await renderThread([reply, prompt, ...createVersionedTurn().turn], createStreamingApi());

    await pressButton('Previous version');

    await waitFor(() => expect(api.listRequests(`POST /messages/${reply.id}/stop`)).toHaveLength(1));
  });

  it('does not stop the kept reply of a comparison', async () => {
    const [reply, prompt] = createTurn({ text: 'Hi' }, { status: 'streaming', isComparing: true });
    const failedReply = createMessage({ ...reply, id: randomUUID(), status: 'failed' });
    const { api } = await renderThread([failedReply, reply, prompt], createStreamingApi());

    await pressButton('Keep this answer');

    await waitFor(() => expect(api.listRequests('POST /messages/*/select')).toHaveLength(1));
    expect(api.listRequests('POST /messages/*/stop')).toEqual([]);
  });

  it('loads a long branch back to the selected version, and no further', async () => {
    const { turn, firstTurn } = createVersionedTurn();
    const { api, runtime } = await renderThread(turn);
    const conversation = createConversation();
    const newestPage = { items: createTurn({ text: 'Later' }, { text: 'Latest' }), nextCursor: 'second', conversation };
    const secondPage = { items: firstTurn, nextCursor: 'third', conversation };
    api.on('POST /messages/*/select', () => newestPage).on('GET /conversations/*/messages', () => secondPage);

    await pressButton('Previous version');

    await screen.findByText('First version');
    expect(runtime.queryClient.getQueryData(createThreadQuery(CONVERSATION_ID).queryKey)?.pages).toEqual([
      newestPage,
      secondPage,
    ]);
  });
});

it('opens the menu of a photo by its accessibility action', async () => {
  const attachments = [{ id: randomUUID(), kind: 'image' as const, url: 'https://medley.test/photo.jpg' }];
  await renderThread(createTurn({ attachments }, { text: 'A hill.' }));

  fireEvent(screen.getByRole('button', { name: 'View photo' }), 'accessibilityAction');

  expect(await screen.findByText('Edit and resend')).toBeOnTheScreen();
});
