import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createConversationsQuery, createThreadQuery } from '@/state/chat/queries';

import { ErrorResponse, FakeEventStream, type FakeApi } from './support/fake-api';
import { advanceTime, pressButton } from './support/interactions';
import { createApi, renderApp } from './support/render-app';
import { renderThread, typePrompt } from './support/render-thread';
import { CONVERSATION_ID, createConversation, createTurn } from './support/sample-data';

afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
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

  it('names the newest reply as the parent', async () => {
    const [reply, prompt] = createTurn({ text: 'Hi' }, { text: 'Hello!' });
    const { api } = await renderThread(
      [reply, prompt],
      createApi().on('POST /chat', () => new FakeEventStream()),
    );
    typePrompt('more');

    await pressButton('Send');

    expect(api.listRequests('POST /chat')[0]?.body.parentId).toBe(reply.id);
  });

  it('reports a missing attachment without leaving the chat', async () => {
    const api = createApi().on('POST /chat', () => new ErrorResponse(404, 'not_found'));
    const { getPathname } = await renderThread(undefined, api);
    typePrompt('more');

    await pressButton('Send');

    await screen.findByText('That’s no longer available.');
    expect(getPathname()).toBe(`/chat/${CONVERSATION_ID}`);
  });
});

describe('Stop', () => {
  async function startReply() {
    const stream = new FakeEventStream();
    const api = createApi()
      .on('POST /chat', () => stream)
      .on('POST /messages/*/stop', () => '');
    await renderThread(undefined, api);
    typePrompt('more');
    await pressButton('Send');
    const messages = createTurn({ text: 'more' }, { status: 'streaming' });
    stream.send('start', { id: messages[0].id, messages });
    return api;
  }

  it('is disabled for the second tap of a double tap on Send', async () => {
    await startReply();

    expect(await screen.findByRole('button', { name: 'Stop' })).toBeDisabled();
  });

  it('stops the reply a second after Send', async () => {
    const api = await startReply();
    await advanceTime(1000);

    await pressButton('Stop');

    expect(api.listRequests('POST /messages/*/stop')).toHaveLength(1);
  });
});

describe('a send whose response is lost', () => {
  /** Makes the server store the next prompt, and close the stream before its start event. */
  function dropChatResponse(api: FakeApi) {
    api.on('POST /chat', ({ body }) => {
      const items = createTurn({ id: body.messageId, text: body.text }, { text: 'Stored answer' });
      api.on('GET /conversations/*/messages', () => ({ items, conversation: createConversation() }));
      return new FakeEventStream().close();
    });
  }

  async function sendInNewChat(api: FakeApi) {
    await renderApp({ api });
    await pressButton('Start a conversation');
    typePrompt('First question');
    await pressButton('Send');
  }

  it('shows the stored reply in a new chat', async () => {
    const api = createApi();
    dropChatResponse(api);

    await sendInNewChat(api);

    expect(await screen.findByText('Stored answer')).toBeOnTheScreen();
  });

  it('removes the stored prompt from the composer', async () => {
    const { api } = await renderThread();
    dropChatResponse(api);
    typePrompt('more');

    await pressButton('Send');

    await screen.findByText('Stored answer');
    expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('');
  });

  it('keeps a new chat and its draft if the server stored nothing', async () => {
    const api = createApi().on('POST /chat', () => new FakeEventStream().close());

    await sendInNewChat(api);
    await advanceTime(1000);

    expect(screen.getByText(/Can’t reach Medley/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('First question');
  });
});

it('moves the draft of a chat that is deleted while the Store is above it', async () => {
  const { api, runtime } = await renderThread();
  typePrompt('Still there?');
  await pressButton(/^Balance/);
  api.on('GET /conversations/*/messages', () => new ErrorResponse(404, 'not_found'));
  await act(() => runtime.queryClient.invalidateQueries({ queryKey: createThreadQuery(CONVERSATION_ID).queryKey }));
  await screen.findByText(/^That chat was deleted on another device/);

  act(() => router.back());

  expect(await screen.findByLabelText('Ask anything')).toHaveDisplayValue('Still there?');
});

describe('sending to a chat that another device deleted', () => {
  async function sendToDeletedChat() {
    const app = await renderThread(
      undefined,
      createApi().on('GET /conversations', () => ({ items: [createConversation()] })),
    );
    await act(() => app.runtime.queryClient.fetchInfiniteQuery(createConversationsQuery()));
    const respondNotFound = () => new ErrorResponse(404, 'not_found');
    app.api.on('POST /chat', respondNotFound).on('GET /conversations/*/messages', respondNotFound);
    typePrompt('Still there?');
    await pressButton('Send');
    await screen.findByText(/^That chat was deleted on another device/);
    return app;
  }

  it('moves the text to a new chat', async () => {
    await sendToDeletedChat();

    await screen.findByText('What can I help with?');
    expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Still there?');
  });

  it('removes the chat from the cached list', async () => {
    const { runtime } = await sendToDeletedChat();

    expect(runtime.queryClient.getQueryData(createConversationsQuery().queryKey)?.pages[0]?.items).toEqual([]);
  });
});
