import { matchLanguage } from './language';

it.each([
  [['zh', 'en'], 'zh'],
  [['fr', 'es', 'en'], 'es'],
  [['fr', null], 'en'],
])('matches %j to %s', (languageCodes, expectedLanguage) => {
  expect(matchLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage);
});
