import { getFailureCode, type FailureCode } from '@/services/api/failure';
import { stopReply, type ChatRequest, type Source } from '@/services/api/generated';
import { streamReply } from '@/services/api/reply-stream';
import { waitUntilOnline } from '@/services/connectivity';
import { createSpeechQueue } from '@/services/speech/speech-queue';
import type { SpeechOptions, Synthesizer } from '@/services/speech/synthesizer';
import { closeInlineMarkup } from '@/utils/markdown/blocks';
import { convertToPlainText } from '@/utils/markdown/plain-text';
import { createSentenceReader } from '@/utils/speech/sentences';
import type { SpeechNotices } from '@/utils/speech/speech-text';

import { createSpeechCursor } from './speech-cursor';
import { formatSources } from '../sources';

export interface Prompt extends Pick<ChatRequest, 'conversationId' | 'messageId' | 'modelId' | 'text'> {
  /** Asks for another reply to a prompt that the server has stored. */
  replyId?: string;
}

export interface Speaker {
  synthesizer: Synthesizer;
  options: SpeechOptions;
  notices: SpeechNotices;
}

export interface ReplyFailure {
  code: FailureCode;
  /** The server stored a failed reply, so a retry needs a new replyId. */
  isStored: boolean;
}

export interface ReplyState {
  /** The reply so far, without markup or blank lines, and then its sources. */
  text: string;
  /** The reply is still streaming or being spoken. */
  isActive: boolean;
  /** The index in `text` that speech has reached. */
  spokenIndex: number;
  /** The generation was stopped, so `text` is incomplete. */
  isStopped?: boolean;
  failure?: ReplyFailure;
}

export interface SpokenReply {
  /** Ends the speech and the generation. */
  stop(): void;
  /** Ends the speech and disconnects. The server completes a reply that was not stopped. */
  close(): void;
}

export const INITIAL_REPLY_STATE: ReplyState = { text: '', isActive: true, spokenIndex: 0 };

function createRequest({ replyId, ...request }: Prompt) {
  if (!replyId) return { path: '/chat', body: { ...request, isSpoken: true } };
  return {
    path: `/messages/${request.messageId}/replies`,
    body: { replyId, modelId: request.modelId, isSpoken: true },
  };
}

/** Sends `prompt`, speaks each sentence of the reply as it completes, and calls onChange with every new state. */
export function startSpokenReply(prompt: Prompt, speaker: Speaker, onChange: (state: ReplyState) => void): SpokenReply {
  const controller = new AbortController();
  const reader = createSentenceReader(speaker.notices);
  let state = INITIAL_REPLY_STATE;
  let streamingReplyId: string | undefined;
  let hasStarted = false;
  let isStopRequested = false;
  let isClosed = false;

  function updateState(changes: Partial<ReplyState>) {
    state = { ...state, ...changes };
    if (!isClosed) onChange(state);
  }

  const cursor = createSpeechCursor(speaker.options, (spokenIndex) => updateState({ spokenIndex }));
  const queue = createSpeechQueue(speaker.synthesizer, speaker.options, (sentence) =>
    cursor.followSentence(sentence, state.text),
  );

  function stopSpeech() {
    queue.stop();
    cursor.stop();
  }

  function receiveText(markdown: string, isComplete: boolean, sources?: Source[]) {
    const plainText = convertToPlainText(closeInlineMarkup(markdown)).replace(/\s*\n/g, '\n');
    updateState({ text: [plainText, ...formatSources(sources)].join('\n') });
    queue.enqueue(reader.readSentences(markdown, isComplete));
  }

  function fail(failure: ReplyFailure) {
    stopSpeech();
    updateState({ failure, isActive: false });
  }

  function stopGeneration() {
    // If this request fails, the reply completes and stays silent.
    if (streamingReplyId) stopReply({ path: { id: streamingReplyId } }).catch(() => undefined);
  }

  async function readReply() {
    const outcome = await streamReply(
      { ...createRequest(prompt), signal: controller.signal },
      {
        onStart({ id }) {
          streamingReplyId = id;
          hasStarted = true;
          if (isStopRequested) stopGeneration();
          if (isClosed) controller.abort();
        },
        onOutput: ({ text }) => receiveText(text, false),
        waitBeforeReconnect: waitUntilOnline,
      },
    );
    streamingReplyId = undefined;
    if (outcome.status === 'failed') return fail({ code: outcome.error.code, isStored: true });
    const { text, sources, status } = outcome.message;
    receiveText(text, true, sources);
    updateState({ isStopped: status === 'stopped' });
    await queue.waitUntilEmpty();
    cursor.stop();
    updateState({ isActive: false });
  }

  readReply().catch((error: unknown) => fail({ code: getFailureCode(error), isStored: false }));

  return {
    stop() {
      isStopRequested = true;
      stopSpeech();
      stopGeneration();
      updateState({ isActive: false });
    },
    close() {
      isClosed = true;
      stopSpeech();
      // A stop request needs the reply's id, so the connection stays open until the start event.
      if (hasStarted || !isStopRequested) controller.abort();
    },
  };
}
