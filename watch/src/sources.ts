import type { Source } from '@/services/api/generated';
import { getDisplayHost } from '@/utils/links';

/** Returns one line for each source, numbered like the citation markers in the reply. */
export function formatSources(sources: Source[] = []): string[] {
  return sources.map(({ url }, index) => `[${index + 1}] ${getDisplayHost(url)}`);
}
