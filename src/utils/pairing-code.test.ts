import { extractPairingCode, formatPairingCode } from './pairing-code';

it.each([' bcdf-ghjk ', 'BCDF GHJKL', 'ｂｃｄｆｇｈｊｋ'])('extracts the code from %j', (text) => {
  expect(extractPairingCode(text)).toBe('BCDFGHJK');
});

it('adds the hyphen only before a fifth letter, so that backspace can remove it', () => {
  expect(['BCDF', 'BCDFG'].map(formatPairingCode)).toEqual(['BCDF', 'BCDF-G']);
});
