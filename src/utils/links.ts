/** Reports whether a link in a model's output may be opened. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

/** Returns the host of `url` without "www.", or `url` itself if it cannot be parsed. */
export function getDisplayHost(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;
}
