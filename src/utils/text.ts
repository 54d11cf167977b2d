/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

const MAX_FILE_NAME_LENGTH = 50;

/** Returns a file name that every file system accepts. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Medley'}.${extension}`;
}
