import type { Message } from '@/services/api/generated';

import { findContinuedReply } from './thread-updates';

function createComparison(firstStatus: Message['status']) {
  return [
    { id: 'second', status: 'done', isComparing: true },
    { id: 'first', status: firstStatus, isComparing: true },
    { id: 'prompt', status: 'done' },
  ] as Message[];
}

it('continues after the first reply of a comparison', () => {
  expect(findContinuedReply(createComparison('done'))?.id).toBe('first');
});

it('continues after the second reply of a comparison if the first failed', () => {
  expect(findContinuedReply(createComparison('failed'))?.id).toBe('second');
});
