import { getFailureCode, type FailureCode } from '@/services/api/failure';
import { stopReply, type ChatRequest } from '@/services/api/generated';
import { streamReply } from '@/services/api/reply-stream';
import { waitUntilOnline } from '@/services/connectivity';
import { createSpeechQueue } from '@/services/speech/speech-queue';
import type { SpeechOptions, Synthesizer } from '@/services/speech/synthesizer';
import { createSentenceReader } from '@/utils/speech/sentences';
import type { SpeechNotices } from '@/utils/speech/speech-text';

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
  markdown: string;
  /** The reply is still streaming or being spoken. */
  isActive: boolean;
  /** The number of characters spoken before the current sentence. */
  spokenLength: number;
  failure?: ReplyFailure;
}

export interface SpokenReply {
  /** Ends the speech and the generation. */
  stop(): void;
  /** Ends the speech and disconnects. The server completes the reply. */
  close(): void;
}

export const INITIAL_REPLY_STATE: ReplyState = { markdown: '', isActive: true, spokenLength: 0 };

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
  let isStopped = false;
  let startedLength = 0;

  function updateState(changes: Partial<ReplyState>) {
    state = { ...state, ...changes };
    if (!controller.signal.aborted) onChange(state);
  }

  const queue = createSpeechQueue(speaker.synthesizer, speaker.options, (sentence) => {
    updateState({ spokenLength: startedLength });
    startedLength += sentence.length;
  });

  function receiveText(markdown: string, isComplete: boolean) {
    updateState({ markdown });
    queue.enqueue(reader.readSentences(markdown, isComplete));
  }

  function fail(failure: ReplyFailure) {
    queue.stop();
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
          if (isStopped) stopGeneration();
        },
        onOutput: ({ text }) => receiveText(text, false),
        waitBeforeReconnect: waitUntilOnline,
      },
    );
    streamingReplyId = undefined;
    if (outcome.status === 'failed') return fail({ code: outcome.error.code, isStored: true });
    receiveText(outcome.message.text, true);
    await queue.waitUntilEmpty();
    updateState({ isActive: false });
  }

  readReply().catch((error: unknown) => fail({ code: getFailureCode(error), isStored: false }));

  return {
    stop() {
      isStopped = true;
      queue.stop();
      stopGeneration();
      updateState({ isActive: false });
    },
    close() {
      controller.abort();
      queue.stop();
    },
  };
}
