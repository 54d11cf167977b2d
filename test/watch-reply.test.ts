import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { connectApi } from '@/services/api/connection';
import type { Message } from '@/services/api/generated';

import { ErrorResponse, FakeApi, FakeEventStream } from './support/fake-api';
import { createTurn } from './support/sample-data';
import { startSpokenReply, type Prompt, type ReplyState } from '../watch/src/state/spoken-reply';

const REPLY_ID = randomUUID();
const PROMPT: Prompt = { conversationId: randomUUID(), messageId: randomUUID(), modelId: 'swift', text: 'Hello' };

function startReply(response: FakeEventStream | ErrorResponse, prompt = PROMPT) {
  const api = new FakeApi()
    .on('POST /chat', () => response)
    .on('POST /messages/*/replies', () => response)
    .on('POST /messages/*/stop', () => ({}));
  connectApi({ transport: api.transport, getToken: () => 'token', onUnauthorized() {}, onUnreachable() {} });
  const synthesizer = { speak: jest.fn(async (_text: string) => undefined), stop: jest.fn() };
  const options = { voice: undefined, rate: 1, locale: 'en-US' };
  const states: ReplyState[] = [];
  const reply = startSpokenReply(prompt, { synthesizer, options, notices: { code: '', formula: '' } }, (state) =>
    states.push(state),
  );
  return { api, reply, synthesizer, states };
}

function createStartedStream() {
  return new FakeEventStream().send('start', { id: REPLY_ID, messages: [] });
}

function createCompletedStream(overrides: Partial<Message>) {
  const [message] = createTurn({ text: PROMPT.text }, overrides);
  return createStartedStream().send('done', { message, creditBalance: 49 }).close();
}

// The streams stay open, and their idle timeouts must not outlive the tests.
beforeEach(() => jest.useFakeTimers());

it('asks for a reply that suits speech', async () => {
  const { api } = startReply(createStartedStream());

  await waitFor(() => expect(api.listRequests('POST /chat')[0]?.body).toEqual({ ...PROMPT, isSpoken: true }));
});

it('speaks a complete sentence while the reply still streams', async () => {
  const { synthesizer } = startReply(createStartedStream().send('delta', { text: 'First **one**. Second' }));

  await waitFor(() => expect(synthesizer.speak.mock.calls.map(([text]) => text)).toEqual(['First one.']));
});

it('stops a reply that the server accepts after Stop was pressed', async () => {
  const stream = new FakeEventStream();
  const { api, reply } = startReply(stream);

  reply.stop();
  stream.send('start', { id: REPLY_ID, messages: [] });

  await waitFor(() => expect(api.listRequests(`POST /messages/${REPLY_ID}/stop`)).toHaveLength(1));
});

it('stops a reply that the server accepts after the screen was left with Stop', async () => {
  const stream = new FakeEventStream();
  const { api, reply } = startReply(stream);

  reply.stop();
  reply.close();
  stream.send('start', { id: REPLY_ID, messages: [] });

  await waitFor(() => expect(api.listRequests(`POST /messages/${REPLY_ID}/stop`)).toHaveLength(1));
});

it('marks a reply whose generation was stopped', async () => {
  const { states } = startReply(createCompletedStream({ status: 'stopped', text: 'First' }));

  await waitFor(() => expect(states.at(-1)?.isStopped).toBe(true));
});

it('lists the sources under the text', async () => {
  const sources = [{ url: 'https://www.example.com/trains', title: 'Night trains' }];

  const { states } = startReply(createCompletedStream({ text: 'It leaves at ten [1].', sources }));

  await waitFor(() => expect(states.at(-1)?.text).toBe('It leaves at ten [1].\n[1] example.com'));
});

it('reports a refused prompt as not stored', async () => {
  const { states } = startReply(new ErrorResponse(402, 'insufficient_credits'));

  await waitFor(() => expect(states.at(-1)?.failure).toEqual({ code: 'insufficient_credits', isStored: false }));
});

it('reports a reply that failed after its start as stored', async () => {
  const stream = createStartedStream().send('error', { code: 'provider_error', message: '' }).close();

  const { states } = startReply(stream);

  await waitFor(() => expect(states.at(-1)?.failure).toEqual({ code: 'provider_error', isStored: true }));
});

it('retries a stored prompt without sending it again', async () => {
  const { api } = startReply(createStartedStream(), { ...PROMPT, replyId: REPLY_ID });

  await waitFor(() =>
    expect(api.requests.map(({ route }) => route)).toEqual([`POST /messages/${PROMPT.messageId}/replies`]),
  );
});
