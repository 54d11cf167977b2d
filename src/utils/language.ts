/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', zh: '简体中文' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the first of the device's languages that the app has, or English. */
export function matchLanguage(deviceLocales: { languageCode: string | null }[]): Language {
  const matches = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return matches[0] ?? 'en';
}
