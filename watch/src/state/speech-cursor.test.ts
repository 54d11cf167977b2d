import { createSpeechCursor } from './speech-cursor';

const LONG_SENTENCE = 'Bring the water to a boil, lower the egg into it and wait for seven minutes.';

function createCursor(rate = 1) {
  const onMove = jest.fn();
  return { cursor: createSpeechCursor({ rate, locale: 'en-US' }, onMove), onMove };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('skips displayed text that is not spoken', () => {
  const { cursor, onMove } = createCursor();
  const text = 'npm install\nThen start it.';
  cursor.followSentence('There’s some code here.', text);
  cursor.followSentence('Then start it.', text);
  expect(onMove.mock.calls).toEqual([[text.indexOf('Then')]]);
});

test('finds the next occurrence of a repeated sentence', () => {
  const { cursor, onMove } = createCursor();
  cursor.followSentence('Stir.', 'Stir. Stir.');
  cursor.followSentence('Stir.', 'Stir. Stir.');
  expect(onMove).toHaveBeenLastCalledWith(6);
});

test('advances within a sentence at the speech rate', () => {
  const { cursor, onMove } = createCursor(2);
  cursor.followSentence(LONG_SENTENCE, LONG_SENTENCE);
  jest.advanceTimersByTime(1000);
  expect(onMove).toHaveBeenLastCalledWith(28);
});

test('does not pass the end of the sentence', () => {
  const { cursor, onMove } = createCursor();
  cursor.followSentence(LONG_SENTENCE, `${LONG_SENTENCE} Then peel it.`);
  jest.advanceTimersByTime(60_000);
  expect(onMove).toHaveBeenLastCalledWith(LONG_SENTENCE.length - 1);
});
