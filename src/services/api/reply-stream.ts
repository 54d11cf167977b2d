import { readEventStream, type EventStreamRequest } from './event-stream';
import { ApiFailure, isTransientFailure } from './failure';
import type { ApiError, ReplyDoneEvent, ReplyStartEvent } from './generated';
import { zApiError, zReplyDoneEvent, zReplyStartEvent, zTextEvent } from './generated/zod.gen';

const RECONNECT_DELAY_MS = 1000;

export interface ReplyOutput {
  text: string;
  reasoning: string;
}

export type ReplyOutcome = ({ status: 'done' } & ReplyDoneEvent) | { status: 'failed'; error: ApiError };

export interface ReplyListener {
  /** Called once, when the server has accepted the request. */
  onStart?(event: ReplyStartEvent): void;
  /** Called with the whole output each time it grows, also across reconnections. */
  onOutput(output: ReplyOutput): void;
  /** Delays a reconnection, for example until the network is back. */
  waitBeforeReconnect?(): Promise<void>;
}

export function getReplyEventsPath(replyId: string): string {
  return `/messages/${replyId}/events`;
}

/**
 * Reads a reply to its end, reconnecting whenever the connection drops after the start event.
 * Rejects if the request is refused or fails before that event, or when request.signal aborts.
 */
export async function streamReply(request: EventStreamRequest, listener: ReplyListener): Promise<ReplyOutcome> {
  let replyId: string | undefined;
  let reportedLength = 0;

  async function readOnce(): Promise<ReplyOutcome> {
    const output = { text: '', reasoning: '' };
    let outcome: ReplyOutcome | undefined;
    const connectionRequest = replyId ? { path: getReplyEventsPath(replyId), signal: request.signal } : request;

    await readEventStream(connectionRequest, ({ name, data }) => {
      if (name === 'start' && !replyId) {
        const start = zReplyStartEvent.parse(data);
        replyId = start.id;
        listener.onStart?.(start);
      } else if (name === 'delta' || name === 'reasoning') {
        output[name === 'delta' ? 'text' : 'reasoning'] += zTextEvent.parse(data).text;
        // A reconnection replays from the start, and may lag behind what was already shown.
        const length = output.text.length + output.reasoning.length;
        if (length > reportedLength) listener.onOutput({ ...output });
        reportedLength = Math.max(length, reportedLength);
      } else if (name === 'done') {
        outcome = { status: 'done', ...zReplyDoneEvent.parse(data) };
      } else if (name === 'error') {
        const error = zApiError.parse(data);
        // An internal_error is a failure of this connection; the reply itself may still finish.
        if (error.code !== 'internal_error') outcome = { status: 'failed', error };
      }
    });
    if (!outcome) throw new ApiFailure('network', 'reply stream ended without a done or error event');
    return outcome;
  }

  for (;;) {
    try {
      return await readOnce();
    } catch (error) {
      if (!replyId || request.signal?.aborted || !isTransientFailure(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
      await listener.waitBeforeReconnect?.();
    }
  }
}
