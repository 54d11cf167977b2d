import type { IconName } from './icons';

export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
/** A longer input shows as an excerpt, because a phone's text field becomes slow. */
export const MAX_EDITABLE_LENGTH = 20_000;
export const EXCERPT_LENGTH = 400;
export const MAX_QUERY_LENGTH = 500;
export const MAX_SCAN_PAGES = 10;
export const WORD_LIMIT_RANGE = { min: 10, max: 5000 };
export const AGE_LEVEL_RANGE = { min: 6, max: 18 };

export const OPERATIONS = ['rewrite', 'translate', 'grammar', 'summarize', 'find'] as const;

export const OPERATION_ICONS = {
  rewrite: 'pencil-outline',
  translate: 'translate',
  grammar: 'spellcheck',
  summarize: 'text-short',
  find: 'text-search',
} satisfies Record<(typeof OPERATIONS)[number], IconName>;

export const STYLES = ['plain', 'formal', 'friendly', 'academic', 'persuasive', 'playful'] as const;

/** Maps the English name, which the model is given, to the language's own name. */
export const LANGUAGES: Record<string, string> = {
  English: 'English',
  Spanish: 'Español',
  'Simplified Chinese': '简体中文',
  'Traditional Chinese': '繁體中文',
  French: 'Français',
  German: 'Deutsch',
  Portuguese: 'Português',
  Italian: 'Italiano',
  Dutch: 'Nederlands',
  Polish: 'Polski',
  Swedish: 'Svenska',
  Turkish: 'Türkçe',
  Russian: 'Русский',
  Ukrainian: 'Українська',
  Greek: 'Ελληνικά',
  Arabic: 'العربية',
  Hebrew: 'עברית',
  Hindi: 'हिन्दी',
  Bengali: 'বাংলা',
  Japanese: '日本語',
  Korean: '한국어',
  Indonesian: 'Bahasa Indonesia',
  Vietnamese: 'Tiếng Việt',
  Thai: 'ไทย',
};
