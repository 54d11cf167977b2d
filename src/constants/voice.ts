export const WAKE_PHRASE = 'Hey Medley';
/** The wake phrase in Chinese characters, which a Chinese recognizer prefers to Latin letters. */
export const CHINESE_WAKE_PHRASE = '嘿，梅德利';

export const HANDS_FREE_URL = 'medley://hands-free';
/** Opens the hands-free screen already listening. */
export const LISTEN_URL = `${HANDS_FREE_URL}?listen=1`;

export const SPEECH_RATE_RANGE = { minimum: 0.5, maximum: 2, step: 0.1 } as const;

/** Ends a command, counted from the last change of its transcript. */
export const SILENCE_TIMEOUT_MS = 1500;
/** Ends a dictation, which has longer pauses than a command. */
export const DICTATION_SILENCE_TIMEOUT_MS = 4000;
/** Ends a command, a follow-up or a dictation that has no words yet. */
export const NO_SPEECH_TIMEOUT_MS = 7000;

/** The language in which a translation is spoken, by the keys of the tools' LANGUAGES. */
export const LANGUAGE_CODES: Record<string, string> = {
  English: 'en',
  Spanish: 'es',
  'Simplified Chinese': 'zh',
  'Traditional Chinese': 'zh-TW',
  French: 'fr',
  German: 'de',
  Portuguese: 'pt',
  Italian: 'it',
  Dutch: 'nl',
  Polish: 'pl',
  Swedish: 'sv',
  Turkish: 'tr',
  Russian: 'ru',
  Ukrainian: 'uk',
  Greek: 'el',
  Arabic: 'ar',
  Hebrew: 'he',
  Hindi: 'hi',
  Bengali: 'bn',
  Japanese: 'ja',
  Korean: 'ko',
  Indonesian: 'id',
  Vietnamese: 'vi',
  Thai: 'th',
};
