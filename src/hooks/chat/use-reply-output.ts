import type { Message } from '@/services/api/generated';
import type { ReplyOutput } from '@/services/api/reply-stream';
import { selectReplyOutput } from '@/state/chat/streams';

import { useAppSelector } from '../use-store';

/** Returns a reply's live output while it streams, and its stored output afterwards. */
export function useReplyOutput({ id, status, text, reasoning = '' }: Message): ReplyOutput {
  const liveOutput = useAppSelector((state) => (status === 'streaming' ? selectReplyOutput(state, id) : undefined));
  return liveOutput ?? { text, reasoning };
}
