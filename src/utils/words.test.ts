import { countWords } from './words';

it.each([
  ['', 0],
  [' one  two\nthree ', 3],
  ['don’t re-enter, e.g.', 3],
  ['你好，世界。', 4],
  ['用 Go 写code', 4],
])('counts the words of %j', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
