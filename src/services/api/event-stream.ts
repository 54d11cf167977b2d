import { createParser } from 'eventsource-parser';

import type { StreamResponse } from '../http-transport';
import { getAuthorization, getConnection, reportFailure, REQUEST_TIMEOUT_MS } from './connection';
import { ApiFailure, parseFailure } from './failure';

/** The server sends a keep-alive every 10 s, so this much silence means a dead connection. */
const IDLE_TIMEOUT_MS = 25_000;

export interface EventStreamRequest {
  path: string;
  /** A request with a body is a POST. */
  body?: object;
  signal?: AbortSignal;
}

export interface ServerEvent {
  name: string;
  data: unknown;
}

/**
 * Calls onEvent with each server-sent event, and resolves when the server closes the stream.
 * Rejects with an ApiFailure if the request is refused, or the connection fails or is aborted.
 */
export async function readEventStream(request: EventStreamRequest, onEvent: (event: ServerEvent) => void) {
  const { baseUrl, fetchStream } = getConnection().transport;
  const authorization = getAuthorization();
  const controller = new AbortController();
  const abort = () => controller.abort();
  request.signal?.addEventListener('abort', abort);
  if (request.signal?.aborted) abort();

  /** Awaits one network operation, and converts its failure. */
  async function awaitNetwork<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
    const timer = setTimeout(abort, timeoutMs);
    try {
      return await operation;
    } catch (error) {
      if (request.signal?.aborted) throw new ApiFailure('network', 'event stream was aborted');
      throw reportFailure(
        new ApiFailure(controller.signal.aborted ? 'timeout' : 'network', String(error)),
        authorization,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  try {
    const response = await awaitNetwork(
      fetchStream(baseUrl + request.path, {
        method: request.body ? 'POST' : 'GET',
        headers: { Authorization: authorization, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
        body: request.body && JSON.stringify(request.body),
        signal: controller.signal,
      }),
      REQUEST_TIMEOUT_MS,
    );
    if (!response.ok || !response.body) throw reportFailure(await readFailure(response), authorization);

    const parser = createParser({
      onEvent: ({ event = '', data }) => onEvent({ name: event, data: JSON.parse(data) }),
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      const chunk = await awaitNetwork(reader.read(), IDLE_TIMEOUT_MS);
      if (chunk.done) return;
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    request.signal?.removeEventListener('abort', abort);
    abort();
  }
}

async function readFailure(response: StreamResponse): Promise<ApiFailure> {
  const body: unknown = await response.json().catch(() => undefined);
  return parseFailure(response.status, body, response.headers.get('Retry-After'));
}
