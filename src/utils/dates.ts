import dayjs, { type ConfigType } from 'dayjs';

const DAYJS_LOCALES: Record<string, string> = { zh: 'zh-cn' };

/** Formats with a dayjs pattern. The locale is explicit because the chat library resets dayjs's global one. */
export function formatDate(date: ConfigType, pattern: string, language: string): string {
  return dayjs(date)
    .locale(DAYJS_LOCALES[language] ?? language)
    .format(pattern);
}

/** Counts calendar days in the device's time zone: 0 for today. */
export function countDaysAgo(date: ConfigType, now: ConfigType): number {
  return dayjs(now).startOf('day').diff(dayjs(date).startOf('day'), 'day');
}

/** Returns the time for today, the weekday within a week, and otherwise the date. */
export function formatListTime(date: ConfigType, now: ConfigType, language: string): string {
  const dayCount = countDaysAgo(date, now);
  if (dayCount <= 0) return formatDate(date, 'LT', language);
  return formatDate(date, dayCount < 7 ? 'ddd' : 'll', language);
}
