import { applyCorrections, compareTexts, isCorrection, listCorrectionIndexes } from './corrections';

const ORIGINAL = 'She go to work and buy two apple.';
const CORRECTED = 'She goes to work and buys two apples.';

it('lists each corrected word as a separate change', () => {
  expect(compareTexts(ORIGINAL, CORRECTED).filter(isCorrection)).toEqual([
    { original: 'go', corrected: 'goes' },
    { original: 'buy', corrected: 'buys' },
    { original: 'apple', corrected: 'apples' },
  ]);
});

it.each([
  [ORIGINAL, CORRECTED],
  ['  two  spaces\r\n\r\nand 🎩 i\n', 'Two spaces\nand 🎩 I.'],
  ['', 'Added'],
  ['a '.repeat(3000), 'b '.repeat(3000)],
])('restores the input exactly when every change is rejected (%#)', (original, corrected) => {
  const segments = compareTexts(original, corrected);

  expect(applyCorrections(segments, listCorrectionIndexes(segments))).toBe(original);
  expect(applyCorrections(segments, [])).toBe(corrected);
});

it('compares Chinese by character', () => {
  expect(compareTexts('我在见到你', '我再见到你').filter(isCorrection)).toEqual([{ original: '在', corrected: '再' }]);
});

it('treats a replaced phrase as one change', () => {
  expect(compareTexts('We could of went home', 'We could have gone home').filter(isCorrection)).toEqual([
    { original: 'of went', corrected: 'have gone' },
  ]);
});
