const DEFAULT_LOCALES: Record<string, string> = { en: 'en-US', es: 'es-ES', zh: 'zh-CN' };

/** Kana precedes Han because Japanese uses both. */
const LOCALES_BY_SCRIPT: [RegExp, string][] = [
  [/[\u3040-\u30FF]/, 'ja-JP'],
  [/[\u4E00-\u9FFF]/, 'zh-CN'],
  [/[\uAC00-\uD7AF]/, 'ko-KR'],
  [/[\u0400-\u04FF]/, 'ru-RU'],
  [/[\u0600-\u06FF]/, 'ar-SA'],
  [/[\u0900-\u097F]/, 'hi-IN'],
];
const LATIN_LETTER = /[a-z]/gi;

/** Returns the BCP 47 tag for speech in `language`, in the device's region if the device uses that language. */
export function getSpeechLocale(
  language: string,
  deviceLocales: { languageCode: string | null; languageRegionCode: string | null }[],
): string {
  const region = deviceLocales.find(({ languageCode }) => languageCode === language)?.languageRegionCode;
  return region ? `${language}-${region}` : (DEFAULT_LOCALES[language] ?? language);
}

/** Returns the locale of the script that most of `sentence` uses, or defaultLocale for Latin text. */
export function detectLocale(sentence: string, defaultLocale: string): string {
  const latinCount = sentence.match(LATIN_LETTER)?.length ?? 0;
  if (latinCount > sentence.length / 2) return defaultLocale;
  const locale = LOCALES_BY_SCRIPT.find(([script]) => script.test(sentence))?.[1];
  return locale && getLanguageCode(locale) !== getLanguageCode(defaultLocale) ? locale : defaultLocale;
}

export function getLanguageCode(locale: string): string {
  return locale.replace(/[-_].*/, '').toLowerCase();
}
