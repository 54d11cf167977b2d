/** Reports whether a link in a model's output may be opened. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
