import { calculateJobCost, findNearestSize, formatDuration, getStoredFileName } from './media';

it('charges costPerJob for each started period', () => {
  expect(calculateJobCost({ costPerJob: 2, costPeriodSeconds: 10 }, 41)).toBe(10);
});

it('charges costPerJob once when the model has no period', () => {
  expect(calculateJobCost({ costPerJob: 3 }, 20)).toBe(3);
});

it.each([
  [0, '0:00'],
  [59.7, '1:00'],
  [65, '1:05'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [1568, 1176, 'landscape'],
  [1176, 1568, 'portrait'],
  [1000, 1100, 'square'],
])('maps a photo of %d by %d to %s', (width, height, expectedSize) => {
  expect(findNearestSize({ width, height })).toBe(expectedSize);
});

it('names a stored file without its signature', () => {
  expect(getStoredFileName('https://medley.test/files/a.mp4?expires=1&signature=x/y')).toBe('a.mp4');
});
